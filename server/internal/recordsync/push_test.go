package recordsync_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/testserver"
)

func TestNewerEditReplacesTheRecord(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	edit := vehicle.Edit("nickname", "Weekend car")

	outcomes := user.Push(edit)

	assert.Equal(t, []string{"applied"}, outcomes)
	assert.Equal(t, listRecords(edit), user.Pull(vehicles))
}

func TestOlderEditIsSuperseded(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	newerEdit := vehicle.Later().Edit("nickname", "Newer")
	user.Save(newerEdit)

	outcomes := user.Push(vehicle.Edit("nickname", "Older"))

	assert.Equal(t, []string{"superseded"}, outcomes)
	assert.Equal(t, listRecords(newerEdit), user.Pull(vehicles))
}

func TestStoredRecordWinsATie(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)

	outcomes := user.Push(vehicle.With("nickname", "Same instant"))

	assert.Equal(t, []string{"superseded"}, outcomes)
	assert.Equal(t, listRecords(vehicle), user.Pull(vehicles))
}

func TestTimestampsCompareAsInstantsAcrossOffsets(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)

	outcomes := user.Push(vehicle.With("updatedAt", "2026-01-01T02:59:59+03:00"), vehicle.With("updatedAt", "2025-12-31T16:00:00.5-08:00"))

	assert.Equal(t, []string{"superseded", "applied"}, outcomes)
	assert.Equal(t, "2026-01-01T00:00:00.500Z", user.Pull(vehicles)[0]["updatedAt"])
}

func TestReplayedBatchChangesNothing(t *testing.T) {
	t.Parallel()
	user, vehicle := newUser(t), testserver.NewVehicle()
	batch := []testserver.Operation{vehicle, testserver.NewFuelEntry(vehicle), vehicle.Delete()}
	user.Save(batch...)
	cursors := user.SyncStatus().Cursors

	outcomes := user.Push(batch...)

	assert.Equal(t, []string{"superseded", "superseded", "superseded"}, outcomes)
	assert.Equal(t, cursors, user.SyncStatus().Cursors)
}

func TestLastWriteWinsIsCheckedBeforeValidation(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)

	assert.Equal(t, []string{"superseded"}, user.Push(vehicle.With("year", 1800)))
}

func TestOperationsApplyInOrder(t *testing.T) {
	t.Parallel()
	user, vehicle := newUser(t), testserver.NewVehicle()
	entry := testserver.NewFuelEntry(vehicle)
	edit := entry.Edit("station", "Airport")

	outcomes := user.Push(testserver.NewFuelEntry(vehicle), vehicle, entry, edit)

	assert.Equal(t, []string{"VEHICLE_NOT_FOUND", "applied", "applied", "applied"}, outcomes)
	assert.Equal(t, listRecords(edit), user.Pull(fuelEntries))
}

func TestInvalidOperationIsRejectedAlone(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	first, last := testserver.NewFuelEntry(vehicle), testserver.NewFuelEntry(vehicle)

	outcomes := user.Push(first, testserver.NewFuelEntry(vehicle).With("notes", "a\x00b"), last)

	assert.Equal(t, []string{"applied", "VALIDATION_FAILED", "applied"}, outcomes)
	assert.Equal(t, listRecords(first, last), user.Pull(fuelEntries))
}

func TestMalformedOperationsAreRejectedOneByOne(t *testing.T) {
	t.Parallel()
	user, record := newUser(t), testserver.NewVehicle().Record
	operations := []any{
		nil,
		"text",
		map[string]any{"id": 7, "table": vehicles, "record": record},
		map[string]any{"id": strings.Repeat("a", 101), "table": vehicles, "record": record},
		map[string]any{"id": "unknown table", "table": "users", "record": record},
		map[string]any{"id": "no record", "table": vehicles},
		map[string]any{"id": "array record", "table": vehicles, "record": []any{record}},
	}

	response := testserver.Decode[apitypes.PushResponse](user.Post("/sync/push", map[string]any{"operations": operations}))

	require.Len(t, response.Results, len(operations))
	for _, result := range response.Results {
		assert.Equal(t, new(apitypes.RejectionCodeValidationFailed), result.Code)
	}
}

func TestMalformedBodyIsRefusedWhole(t *testing.T) {
	t.Parallel()
	user := newUser(t)
	operation, err := json.Marshal(testserver.NewVehicle())
	require.NoError(t, err)

	for _, body := range []string{
		"", "[]", "{}", `{"operations":null}`, `{"operations":{}}`, `{"operations":[]} {}`, `{"operations":[]} x`,
		`{"operations":[` + string(operation) + `,{"id":`,
		`{"operations":[` + strings.Repeat("[", 100_000),
	} {
		user.Send(http.MethodPost, "/sync/push", nil, []byte(body)).RequireError(http.StatusBadRequest, apitypes.ErrorCodeValidationFailed)
	}

	assert.Empty(t, user.Pull(vehicles))
}

func TestEmptyBatchHasNoResults(t *testing.T) {
	t.Parallel()

	assert.JSONEq(t, `{"results":[]}`, string(newUser(t).Post("/sync/push", testserver.NewPushRequest()).Body))
}

func TestBatchOfMoreThan1000OperationsIsRefused(t *testing.T) {
	t.Parallel()
	user := newUser(t)
	batch := slices.Repeat([]testserver.Operation{testserver.NewVehicle()}, 1001)

	user.Post("/sync/push", testserver.NewPushRequest(batch...)).RequireError(http.StatusBadRequest, apitypes.ErrorCodeValidationFailed)

	assert.Empty(t, user.Pull(vehicles))
}

func TestUpdatedAtOver5MinutesAheadRefusesTheBatch(t *testing.T) {
	t.Parallel()
	user := newUser(t)
	request := testserver.NewPushRequest(testserver.NewVehicle(), testserver.NewVehicle().At(time.Now().Add(6*time.Minute)))

	body := user.Post("/sync/push", request).RequireError(http.StatusConflict, apitypes.ErrorCodeClockSkew)

	require.NotNil(t, body.ServerTime)
	assert.WithinDuration(t, time.Now(), body.ServerTime.Time, time.Minute)
	assert.Empty(t, user.Pull(vehicles))
}

func TestUpdatedAtUnder5MinutesAheadIsKept(t *testing.T) {
	t.Parallel()
	user, vehicle := newUser(t), testserver.NewVehicle().At(time.Now().Add(5*time.Minute-time.Second))

	user.Save(vehicle)

	assert.Equal(t, listRecords(vehicle), user.Pull(vehicles))
}

func TestRecordCannotMoveToAnotherVehicle(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	otherVehicle, entry := testserver.NewVehicle(), testserver.NewFuelEntry(vehicle)
	user.Save(otherVehicle, entry)

	assert.Equal(t, []string{"VALIDATION_FAILED"}, user.Push(entry.Edit("vehicleId", otherVehicle.RecordID())))
}

func TestSettingsAcceptAnEdit(t *testing.T) {
	t.Parallel()
	user := newUser(t)
	edit := newSettingsEdit(user).With("locale", "ar")

	user.Save(edit)

	assert.Equal(t, listRecords(edit), user.Pull(settings))
}

func TestSettingsRejectASecondRecord(t *testing.T) {
	t.Parallel()
	user := newUser(t)

	assert.Equal(t, []string{"VALIDATION_FAILED"}, user.Push(newSettingsEdit(user).With("id", uuid.NewString())))
}

func TestSettingsRejectDeletion(t *testing.T) {
	t.Parallel()
	user := newUser(t)

	assert.Equal(t, []string{"VALIDATION_FAILED"}, user.Push(newSettingsEdit(user).Delete()))
}
