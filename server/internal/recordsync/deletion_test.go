package recordsync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/testserver"
)

func TestDeletionLeavesOnlyATombstone(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	entry := testserver.NewFuelEntry(vehicle).With("notes", "Private note")
	user.Save(entry)

	user.Save(entry.Delete().With("notes", "Sent along with the deletion"))

	assert.Equal(t, listRecords(entry.Delete()), user.Pull(fuelEntries))
}

func TestDeletionOfAnUnknownIdSupersedesItsLateCreation(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	entry := testserver.NewFuelEntry(vehicle)
	user.Save(entry.Delete())

	assert.Equal(t, []string{"superseded"}, user.Push(entry))
}

func TestOlderDeletionIsSuperseded(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	entry := testserver.NewFuelEntry(vehicle)
	user.Save(entry, vehicle.Later().Later())

	outcomes := user.Push(vehicle.Delete())

	assert.Equal(t, []string{"superseded"}, outcomes)
	assert.Equal(t, listRecords(entry), user.Pull(fuelEntries))
}

func TestLaterEditRestoresADeletedEntry(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	entry := testserver.NewFuelEntry(vehicle)
	user.Save(entry, entry.Delete())
	edit := entry.Later().Edit("station", "Airport")

	user.Save(edit)

	assert.Equal(t, listRecords(edit), user.Pull(fuelEntries))
}

func TestDeletingAVehicleTombstonesItsChildrenInEveryTable(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	user.StartPro()
	otherVehicle := testserver.NewVehicle()
	user.Save(otherVehicle)
	expected := map[apitypes.TableName][]testserver.Record{}
	for _, table := range childTables {
		child, otherChild := testserver.NewChild(table, vehicle), testserver.NewChild(table, otherVehicle)
		user.Save(child, otherChild)
		expected[table] = listRecords(otherChild, child.Delete())
	}

	user.Save(vehicle.Delete())

	for _, table := range childTables {
		assert.Equal(t, expected[table], user.Pull(table))
	}
}

func TestDeletingAVehicleTombstonesAChildOfTheSameBatch(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	entry := testserver.NewFuelEntry(vehicle)

	user.Save(entry, vehicle.Delete())

	assert.Equal(t, listRecords(entry.Delete()), user.Pull(fuelEntries))
}

func TestTombstoneOfAChildIsNeverOlderThanTheChild(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	entry := testserver.NewFuelEntry(vehicle).With("updatedAt", "2026-02-01T00:00:00.000Z")
	user.Save(entry)

	user.Save(vehicle.Delete())

	assert.Equal(t, []testserver.Record{
		{"id": entry.RecordID(), "updatedAt": "2026-02-01T00:00:00.000Z", "deletedAt": "2026-01-01T00:00:01.000Z"},
	}, user.Pull(fuelEntries))
}

func TestDeletedVehicleRejectsLaterWritesToItAndUnderIt(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	entry := testserver.NewFuelEntry(vehicle)
	user.Save(entry, vehicle.Delete())

	outcomes := user.Push(vehicle.Later().Later(), entry.Later().Later(), testserver.NewFuelEntry(vehicle))

	assert.Equal(t, []string{"VEHICLE_DELETED", "VEHICLE_DELETED", "VEHICLE_DELETED"}, outcomes)
}

func TestDeletingAnEntryTombstonesOnlyItsAttachments(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	user.StartPro()
	entry := testserver.NewFuelEntry(vehicle)
	receipt, vehiclePhoto := testserver.NewAttachment(vehicle, entry), testserver.NewAttachment(vehicle, vehicle)
	user.Save(entry, receipt, vehiclePhoto)

	user.Save(entry.Delete())

	assert.Equal(t, listRecords(vehiclePhoto, receipt.Delete()), user.Pull(attachments))
}

func TestAttachmentOfADeletedEntryBecomesATombstone(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	user.StartPro()
	entry := testserver.NewFuelEntry(vehicle)
	user.Save(entry, entry.Delete())
	receipt := testserver.NewAttachment(vehicle, entry)

	outcomes := user.Push(receipt)

	assert.Equal(t, []string{"superseded"}, outcomes)
	assert.Equal(t, listRecords(receipt.Delete()), user.Pull(attachments))
}

func TestAttachmentCannotHaveAnOwnerOfAnotherVehicle(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	user.StartPro()
	otherVehicle := testserver.NewVehicle()
	otherEntry := testserver.NewFuelEntry(otherVehicle)
	user.Save(otherVehicle, otherEntry)

	outcomes := user.Push(testserver.NewAttachment(vehicle, otherEntry), testserver.NewAttachment(vehicle, otherVehicle))

	assert.Equal(t, []string{"VALIDATION_FAILED", "VALIDATION_FAILED"}, outcomes)
}
