package recordsync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sijil/server/internal/testserver"
)

// newLapsedUser returns a former Pro user with three vehicles, of which newest is read-only.
func newLapsedUser(t *testing.T) (user testserver.User, oldest, newest testserver.Operation) {
	t.Helper()
	user = newUser(t)
	oldest = testserver.NewVehicle().With("createdAt", "2023-01-01T00:00:00.000Z")
	newest = testserver.NewVehicle().With("createdAt", "2025-01-01T00:00:00.000Z")
	user.StartPro()
	user.Save(newest, testserver.NewVehicle().With("createdAt", "2024-01-01T00:00:00.000Z"), oldest)
	user.EndPro()
	return user, oldest, newest
}

func TestThirdVehicleOnTheFreeTierGetsLimitReached(t *testing.T) {
	t.Parallel()
	user, _ := newUserWithVehicle(t)

	outcomes := user.Push(testserver.NewVehicle(), testserver.NewVehicle())

	assert.Equal(t, []string{"applied", "LIMIT_REACHED"}, outcomes)
	assert.Len(t, user.Pull(vehicles), 2)
}

func TestArchivedVehicleCountsTowardTheLimit(t *testing.T) {
	t.Parallel()
	user, _ := newUserWithVehicle(t)
	user.Save(testserver.NewVehicle().With("archivedAt", "2026-01-01T00:00:00.000Z"))

	assert.Equal(t, []string{"LIMIT_REACHED"}, user.Push(testserver.NewVehicle()))
}

func TestDeletedVehicleDoesNotCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	user.Save(testserver.NewVehicle())

	assert.Equal(t, []string{"applied", "applied"}, user.Push(vehicle.Delete(), testserver.NewVehicle()))
}

func TestProHasNoVehicleLimit(t *testing.T) {
	t.Parallel()
	user, _ := newUserWithVehicle(t)
	user.StartPro()

	assert.Equal(t, []string{"applied", "applied"}, user.Push(testserver.NewVehicle(), testserver.NewVehicle()))
}

func TestLapseKeepsOnlyTheTwoOldestVehiclesEditable(t *testing.T) {
	t.Parallel()
	user, oldest, newest := newLapsedUser(t)

	outcomes := user.Push(
		oldest.Edit("nickname", "Renamed"), testserver.NewFuelEntry(oldest),
		newest.Edit("nickname", "Renamed"), testserver.NewFuelEntry(newest),
	)

	assert.Equal(t, []string{"applied", "applied", "VEHICLE_READ_ONLY", "VEHICLE_READ_ONLY"}, outcomes)
}

func TestVehiclesOfEqualAgeRankById(t *testing.T) {
	t.Parallel()
	user := newUser(t)
	last := testserver.NewVehicle().With("id", "f0000000-0000-4000-8000-000000000000")
	second := testserver.NewVehicle().With("id", "a0000000-0000-4000-8000-000000000000")
	user.StartPro()
	user.Save(last, second, testserver.NewVehicle().With("id", "90000000-0000-4000-8000-000000000000"))
	user.EndPro()

	assert.Equal(t, []string{"applied", "VEHICLE_READ_ONLY"}, user.Push(testserver.NewFuelEntry(second), testserver.NewFuelEntry(last)))
}

func TestArchivingAVehicleMakesTheNextOneEditable(t *testing.T) {
	t.Parallel()
	user, oldest, newest := newLapsedUser(t)

	outcomes := user.Push(oldest.Edit("archivedAt", "2026-01-01T00:00:01.000Z"), testserver.NewFuelEntry(newest), testserver.NewFuelEntry(oldest))

	assert.Equal(t, []string{"applied", "applied", "VEHICLE_READ_ONLY"}, outcomes)
}

func TestReadOnlyVehicleCanBeArchivedAndUnarchived(t *testing.T) {
	t.Parallel()
	user, _, newest := newLapsedUser(t)

	assert.Equal(t, []string{"applied", "applied"}, user.Push(newest.Edit("archivedAt", "2026-01-01T00:00:01.000Z"), newest.Later().Later()))
}

func TestArchivingAReadOnlyVehicleCannotCarryAnEdit(t *testing.T) {
	t.Parallel()
	user, _, newest := newLapsedUser(t)

	outcomes := user.Push(newest.Edit("archivedAt", "2026-01-01T00:00:01.000Z").With("createdAt", "2000-01-01T00:00:00.000Z"))

	assert.Equal(t, []string{"VEHICLE_READ_ONLY"}, outcomes)
}

func TestReadOnlyVehicleAndItsEntriesCanBeDeleted(t *testing.T) {
	t.Parallel()
	user, _, newest := newLapsedUser(t)

	assert.Equal(t, []string{"applied", "applied"}, user.Push(testserver.NewFuelEntry(newest).Delete(), newest.Delete()))
}

func TestNewAttachmentOnTheFreeTierGetsProRequired(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)

	assert.Equal(t, []string{"PRO_REQUIRED"}, user.Push(testserver.NewAttachment(vehicle, vehicle)))
}

func TestLapseKeepsExistingAttachments(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	photo := testserver.NewAttachment(vehicle, vehicle)
	user.StartPro()
	user.Save(photo)
	user.EndPro()

	outcomes := user.Push(photo)

	assert.Equal(t, []string{"superseded"}, outcomes)
	assert.Equal(t, listRecords(photo), user.Pull(attachments))
}
