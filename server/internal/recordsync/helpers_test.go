package recordsync_test

import (
	"testing"
	"time"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/testserver"
)

const (
	settings    = apitypes.TableNameSettings
	vehicles    = apitypes.TableNameVehicles
	fuelEntries = apitypes.TableNameFuelEntries
	attachments = apitypes.TableNameAttachments
	reminders   = apitypes.TableNameReminders
)

var childTables = []apitypes.TableName{
	apitypes.TableNameOdometerReadings, apitypes.TableNameServiceEntries, fuelEntries,
	apitypes.TableNameExpenseEntries, apitypes.TableNameModifications, reminders, attachments,
}

func newUser(t *testing.T) testserver.User {
	t.Helper()
	return testserver.New(t).NewUser()
}

func newUserWithVehicle(t *testing.T) (testserver.User, testserver.Operation) {
	t.Helper()
	user, vehicle := newUser(t), testserver.NewVehicle()
	user.Save(vehicle)
	return user, vehicle
}

// newSettingsEdit returns the user's settings with a newer updatedAt.
func newSettingsEdit(user testserver.User) testserver.Operation {
	return testserver.Operation{Table: settings, Record: user.Pull(settings)[0]}.At(time.Now().Add(time.Second))
}

func listRecords(operations ...testserver.Operation) []testserver.Record {
	records := make([]testserver.Record, len(operations))
	for index, operation := range operations {
		records[index] = operation.Record
	}
	return records
}
