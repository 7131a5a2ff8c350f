package recordsync_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/recordsync"
	"sijil/server/internal/testserver"
)

// saveFuelEntries pushes count entries with the given notes, in full batches.
func saveFuelEntries(user testserver.User, vehicle testserver.Operation, count int, notes string) {
	entries := make([]testserver.Operation, count)
	for index := range entries {
		entries[index] = testserver.NewFuelEntry(vehicle).With("notes", notes)
	}
	for batch := range slices.Chunk(entries, 1000) {
		user.Save(batch...)
	}
}

func TestNewAccountHasOnlyItsSettings(t *testing.T) {
	t.Parallel()
	user := newUser(t)

	for _, table := range append([]apitypes.TableName{vehicles}, childTables...) {
		assert.Empty(t, user.Pull(table), table)
	}
	assert.Equal(t, user.ID.String(), user.Pull(settings)[0]["id"])
}

func TestPullReturnsOnlyChangesAfterTheCursor(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	unchanged, edited := testserver.NewFuelEntry(vehicle), testserver.NewFuelEntry(vehicle)
	user.Save(edited, unchanged)
	cursor := user.PullPage(fuelEntries, "").Cursor
	edit := edited.Edit("station", "Airport")
	user.Save(edit)

	assert.Equal(t, listRecords(edit), user.PullPage(fuelEntries, cursor).Records)
}

func TestOldEditThatIsPushedLateIsStillPulled(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	user.Save(testserver.NewFuelEntry(vehicle).At(time.Now()))
	cursor := user.PullPage(fuelEntries, "").Cursor
	offlineEntry := testserver.NewFuelEntry(vehicle).At(time.Now().AddDate(0, 0, -4))
	user.Save(offlineEntry)

	assert.Equal(t, listRecords(offlineEntry), user.PullPage(fuelEntries, cursor).Records)
}

func TestPullWithNothingNewKeepsTheCursor(t *testing.T) {
	t.Parallel()
	user, _ := newUserWithVehicle(t)
	cursor := user.PullPage(vehicles, "").Cursor

	assert.Equal(t, testserver.Page{Records: []testserver.Record{}, Cursor: cursor}, user.PullPage(vehicles, cursor))
}

func TestStatusHasTheCursorOfEachTablesLastPage(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	user.Save(testserver.NewFuelEntry(vehicle), testserver.NewChild(reminders, vehicle))

	cursors := user.SyncStatus().Cursors

	require.Len(t, cursors, 9)
	for table, cursor := range cursors {
		assert.Equal(t, user.PullPage(apitypes.TableName(table), "").Cursor, cursor, table)
	}
}

func TestPageEndsAt10000Records(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	saveFuelEntries(user, vehicle, 10_000, "")
	lastEntry := testserver.NewFuelEntry(vehicle)
	user.Save(lastEntry)

	first := user.PullPage(fuelEntries, "")
	second := user.PullPage(fuelEntries, first.Cursor)

	assert.Len(t, first.Records, 10_000)
	assert.True(t, first.HasMore)
	assert.Equal(t, listRecords(lastEntry), second.Records)
	assert.False(t, second.HasMore)
}

func TestPageOfLongRecordsEndsNear4MiB(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	saveFuelEntries(user, vehicle, 1000, strings.Repeat("⛽", 2000))

	response := user.RequestPage(fuelEntries, "")
	first := testserver.Decode[testserver.Page](response)
	second := user.PullPage(fuelEntries, first.Cursor)

	assert.InDelta(t, 4<<20, len(response.Body), 10_000)
	assert.True(t, first.HasMore)
	assert.Len(t, second.Records, 1000-len(first.Records))
}

func TestCursorExpiresWhenTheEpochRotates(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()
	cursor := user.PullPage(settings, "").Cursor

	require.NoError(t, recordsync.RotateEpoch(t.Context(), server.Pool))

	user.RequestPage(settings, cursor).RequireError(http.StatusGone, apitypes.ErrorCodeCursorExpired)
	assert.NotEqual(t, cursor, user.SyncStatus().Cursors["settings"])
}

func TestCursorBeyondTheNewestVersionIsExpired(t *testing.T) {
	t.Parallel()
	user := newUser(t)

	user.RequestPage(settings, user.PullPage(settings, "").Cursor+"0").RequireError(http.StatusGone, apitypes.ErrorCodeCursorExpired)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	user, epoch := newUser(t), uuid.NewString()

	for _, since := range []string{"2026-01-01T00:00:00.000Z", "1", epoch, epoch + ".-1", epoch + ".01", epoch + ".99999999999999999999", "\x00"} {
		user.RequestPage(settings, since).RequireError(http.StatusBadRequest, apitypes.ErrorCodeValidationFailed)
	}
}

func TestUnknownTableIsRefused(t *testing.T) {
	t.Parallel()
	user := newUser(t)

	for _, table := range []apitypes.TableName{"", "users", "fuel_entries"} {
		user.RequestPage(table, "").RequireError(http.StatusBadRequest, apitypes.ErrorCodeValidationFailed)
	}
}
