package recordsync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sijil/server/internal/app"
	"sijil/server/internal/testserver"
)

func withRecordQuota(recordQuota int) testserver.Option {
	return func(dependencies *app.Dependencies) { dependencies.RecordQuota = recordQuota }
}

// newUserAtQuota returns a user whose settings, vehicle and entry fill a quota of 3.
func newUserAtQuota(t *testing.T) (server *testserver.Server, user testserver.User, vehicle, entry testserver.Operation) {
	t.Helper()
	server = testserver.New(t, withRecordQuota(3))
	user, vehicle = server.NewUser(), testserver.NewVehicle()
	entry = testserver.NewFuelEntry(vehicle)
	user.Save(vehicle, entry)
	return server, user, vehicle, entry
}

func TestOnlyTheNewRecordsBeyondTheQuotaAreRejected(t *testing.T) {
	t.Parallel()
	user, vehicle := testserver.New(t, withRecordQuota(3)).NewUser(), testserver.NewVehicle()

	outcomes := user.Push(vehicle, vehicle.Edit("nickname", "Renamed"), testserver.NewFuelEntry(vehicle), testserver.NewFuelEntry(vehicle))

	assert.Equal(t, []string{"applied", "applied", "applied", "QUOTA_EXCEEDED"}, outcomes)
}

func TestStoredRecordCanBeEditedAndDeletedAtTheQuota(t *testing.T) {
	t.Parallel()
	_, user, vehicle, entry := newUserAtQuota(t)

	assert.Equal(t, []string{"applied", "applied"}, user.Push(entry.Edit("total", "1.00"), vehicle.Delete()))
}

func TestTombstonesCountTowardTheQuota(t *testing.T) {
	t.Parallel()
	_, user, vehicle, entry := newUserAtQuota(t)
	user.Save(entry.Delete())

	outcomes := user.Push(testserver.NewFuelEntry(vehicle), testserver.NewFuelEntry(vehicle).Delete())

	assert.Equal(t, []string{"QUOTA_EXCEEDED", "QUOTA_EXCEEDED"}, outcomes)
}

func TestRejectedRecordAppliesOnceTheQuotaIsRaised(t *testing.T) {
	t.Parallel()
	server, user, vehicle, _ := newUserAtQuota(t)
	entry := testserver.NewFuelEntry(vehicle)
	user.Push(entry)

	outcomes := user.On(server.NewInstance(withRecordQuota(4)).BaseURL).Push(entry)

	assert.Equal(t, []string{"applied"}, outcomes)
}
