package account_test

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/testserver"
)

var decodeSession = testserver.Decode[apitypes.SessionResponse]

func register(client testserver.Client, email, password string) testserver.Response {
	return client.Post("/auth/register", apitypes.RegisterRequest{Email: email, Password: password})
}

func login(client testserver.Client, email, password string) testserver.Response {
	return client.Post("/auth/login", apitypes.LoginRequest{Email: email, Password: password})
}

func requestReset(client testserver.Client, email string) testserver.Response {
	return client.Post("/auth/reset", apitypes.PasswordResetRequest{Email: email})
}

func confirmReset(client testserver.Client, token, password string) testserver.Response {
	return client.Post("/auth/reset/confirm", apitypes.PasswordResetConfirmation{Token: token, Password: password})
}

func getAccount(client testserver.Client) apitypes.User {
	return testserver.Decode[apitypes.User](client.Get("/account"))
}

func requireSignedOut(client testserver.Client) {
	client.Get("/account").RequireError(http.StatusUnauthorized, apitypes.ErrorCodeUnauthorized)
}

func requireInvalidCredentials(response testserver.Response) {
	response.RequireError(http.StatusUnauthorized, apitypes.ErrorCodeInvalidCredentials)
}

func countRows(t *testing.T, server *testserver.Server, table string) int {
	t.Helper()
	var rowCount int
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+pgx.Identifier{table}.Sanitize()).Scan(&rowCount))
	return rowCount
}
