package account_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/dev/demo"
	"sijil/server/internal/apitypes"
	"sijil/server/internal/testserver"
)

// countUserRows returns the row count of every table in the schema, except those that belong to no user.
func countUserRows(t *testing.T, server *testserver.Server) map[string]int {
	t.Helper()
	rows, err := server.Pool.Query(t.Context(), `
		SELECT tablename FROM pg_tables
		WHERE schemaname = 'public' AND tablename NOT IN ('goose_db_version', 'sync_epoch', 'photo_deletions', 'deleted_users')`)
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	rowCounts := map[string]int{}
	for _, table := range tables {
		rowCounts[table] = countRows(t, server, table)
	}
	return rowCounts
}

// newUserInEveryTable registers a user with a subscription, records, a photo and an undelivered mail.
func newUserInEveryTable(t *testing.T, server mailServer) testserver.User {
	t.Helper()
	server.inbox.RejectionStatus.Store(451)
	previousRejectionCount := server.inbox.RejectionCount.Load()
	user := server.NewUser()
	waitUntil(t, func() bool { return server.inbox.RejectionCount.Load() > previousRejectionCount })

	user.StartPro()
	user.Post("/sync/push", map[string]any{"operations": demo.NewOperations(time.Now())})
	vehicle := testserver.NewVehicle()
	attachment := testserver.NewAttachment(vehicle, vehicle)
	user.Save(vehicle, attachment)
	photo := testserver.EncodeJPEG(t, 8, 8)
	user.Send(http.MethodPut, "/attachments/"+attachment.RecordID()+"/content", http.Header{"Content-Type": {"image/jpeg"}}, photo)
	return user
}

func deleteAccount(t *testing.T, user testserver.User) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, user.Send(http.MethodDelete, "/account", nil, nil).Status)
}

func TestDeleteAccountEmptiesEveryTable(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	user := newUserInEveryTable(t, server)
	for table, rowCount := range countUserRows(t, server.Server) {
		require.Positive(t, rowCount, "newUserInEveryTable must add a row to %s", table)
	}

	deleteAccount(t, user)

	for table, rowCount := range countUserRows(t, server.Server) {
		assert.Zero(t, rowCount, "rows left in %s", table)
	}
}

func TestDeleteAccountKeepsRowsOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	newUserInEveryTable(t, server)
	expectedRowCounts := countUserRows(t, server.Server)

	deleteAccount(t, newUserInEveryTable(t, server))

	assert.Equal(t, expectedRowCounts, countUserRows(t, server.Server))
}

func TestTokenOfDeletedAccountGetsAccountDeleted(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).NewUser()

	deleteAccount(t, user)

	user.Get("/sync/status").RequireError(http.StatusUnauthorized, apitypes.ErrorCodeAccountDeleted)
}

func TestTokenOfAccountThatARestoredBackupLacksGetsUnauthorized(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).NewUser()

	restoredServer := testserver.New(t)

	requireSignedOut(user.On(restoredServer.BaseURL))
}

func TestIDOfDeletedAccountIsKeptUntilItsTokensExpire(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	deleteAccount(t, server.NewUser())
	countAfter := func(duration time.Duration) int {
		server.Clock.Advance(duration)
		require.NoError(t, server.App.Accounts.DeleteExpiredRows(t.Context()))
		return countRows(t, server, "deleted_users")
	}

	assert.Equal(t, 1, countAfter(89*day))
	assert.Equal(t, 0, countAfter(2*day))
}

func TestEmailOfDeletedAccountCanRegisterAgain(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()

	deleteAccount(t, user)

	assert.NotEqual(t, user.ID, decodeSession(register(server.Client, user.Email, newPassword)).User.ID)
}

func TestDeletionPageDeletesGoogleOnlyAccountThroughMailedLink(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	decodeSession(loginWithGoogle(server.Client, gmailAddress, nil))
	requirePage(t, server.Get("/delete-account"), http.StatusOK, "Delete your Sijil account")
	requirePage(t, server.submitForm("/delete-account", url.Values{"email": {gmailAddress}}), http.StatusOK, "Check your email")
	link := server.receiveLink().RequestURI()
	requirePage(t, server.Get(link), http.StatusOK, "Delete this account?")
	require.Equal(t, 1, countRows(t, server.Server, "users"))

	requirePage(t, server.submitForm(link, nil), http.StatusOK, "Account deleted")

	assert.Zero(t, countRows(t, server.Server, "users"))
}

func TestDeletionPageShowsErrorForInvalidEmail(t *testing.T) {
	t.Parallel()

	response := newMailServer(t).submitForm("/delete-account", url.Values{"email": {"owner"}})

	requirePage(t, response, http.StatusBadRequest, "Enter an email like name@example.com")
}
