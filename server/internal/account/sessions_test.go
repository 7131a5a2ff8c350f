package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/app"
	"sijil/server/internal/testserver"
)

func refreshToken(client testserver.Client) testserver.Client {
	return client.WithToken(testserver.Decode[apitypes.TokenResponse](client.Post("/auth/refresh", nil)).Token)
}

func TestRequestWithoutTokenIsUnauthorized(t *testing.T) {
	t.Parallel()

	requireSignedOut(testserver.New(t).Client)
}

func TestTokenSignedWithAnotherSecretIsUnauthorized(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	otherInstance := server.NewInstance(func(dependencies *app.Dependencies) {
		dependencies.Accounts.Config.TokenSecret = strings.Repeat("x", 32)
	})

	requireSignedOut(server.WithToken(otherInstance.NewUser().Token))
}

func TestUnsignedTokenIsUnauthorized(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).NewUser()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(user.Token, claims)
	require.NoError(t, err)

	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)

	require.NoError(t, err)
	requireSignedOut(user.WithToken(unsigned))
}

func TestTokenExpiresAfter90Days(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()

	server.Clock.Advance(89 * day)
	assert.Equal(t, user.ID, getAccount(user.Client).ID)

	server.Clock.Advance(2 * day)
	requireSignedOut(user.Client)
}

func TestMonthlyRefreshKeepsSessionForAYear(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()
	client := user.Client

	for range 12 {
		server.Clock.Advance(31 * day)
		require.NoError(t, server.App.Accounts.DeleteExpiredRows(t.Context()))
		client = refreshToken(client)
	}

	assert.Equal(t, user.ID, getAccount(client).ID)
}

func TestPreviousTokenStaysValidAfterRefresh(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()
	server.Clock.Advance(day)

	refreshToken(user.Client)

	assert.Equal(t, user.ID, getAccount(user.Client).ID)
}

func TestLogoutRevokesEveryTokenOfTheSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()
	server.Clock.Advance(day)
	refreshed := refreshToken(user.Client)

	require.Equal(t, http.StatusNoContent, refreshed.Post("/auth/logout", nil).Status)

	requireSignedOut(refreshed)
	requireSignedOut(user.Client)
}

func TestLogoutKeepsOtherDevicesSignedIn(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()
	secondDevice := server.WithToken(decodeSession(login(server.Client, user.Email, testserver.Password)).Token)

	user.Post("/auth/logout", nil)

	assert.Equal(t, user.ID, getAccount(secondDevice).ID)
}

func TestDeleteExpiredRowsRemovesExpiredSessions(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.NewUser()
	server.Clock.Advance(91 * day)
	server.NewUser()

	require.NoError(t, server.App.Accounts.DeleteExpiredRows(t.Context()))

	assert.Equal(t, 1, countRows(t, server, "sessions"))
}
