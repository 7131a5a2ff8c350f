package account_test

import (
	"fmt"
	"net/http"
	"net/netip"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/app"
	"sijil/server/internal/testserver"
)

func requireRateLimited(t *testing.T, response testserver.Response) {
	t.Helper()
	response.RequireError(http.StatusTooManyRequests, apitypes.ErrorCodeRateLimited)
	retryAfterSeconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.Positive(t, retryAfterSeconds)
}

func allowOneAttemptPerAddress(dependencies *app.Dependencies) {
	dependencies.Accounts.Config.AttemptsPerAddress = 1
}

func failLogins(client testserver.Client, email string, count int) {
	for range count {
		requireInvalidCredentials(login(client, email, "wrong password"))
	}
}

func requestResetForwardedFor(client testserver.Client, clientIP string) testserver.Response {
	body := fmt.Appendf(nil, `{"email": %q}`, ownerEmail)
	return client.Send(http.MethodPost, "/auth/reset", http.Header{"X-Forwarded-For": {clientIP}}, body)
}

func TestTenFailedLoginsLimitTheAccountOnEveryInstance(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()

	failLogins(server.Client, user.Email, 10)

	requireRateLimited(t, login(server.NewInstance().Client, user.Email, testserver.Password))
}

func TestGoogleLinkingSharesThePasswordLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()

	failLogins(server.Client, user.Email, 10)

	requireRateLimited(t, loginWithGoogle(server.Client, user.Email, new(testserver.Password)))
}

func TestSuccessfulLoginClearsFailures(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()
	failLogins(server.Client, user.Email, 9)

	decodeSession(login(server.Client, user.Email, testserver.Password))

	failLogins(server.Client, user.Email, 10)
}

func TestResetClearsThePasswordLimit(t *testing.T) {
	t.Parallel()
	server, _, link := startReset(t)
	failLogins(server.Client, ownerEmail, 10)

	confirmReset(server.Client, link)

	assert.Equal(t, http.StatusOK, login(server.Client, ownerEmail, newPassword).Status)
}

func TestFourthResetRequestIsLimitedEvenForUnknownEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for range 3 {
		require.Equal(t, http.StatusNoContent, requestReset(server.Client, "unknown@example.com").Status)
	}

	requireRateLimited(t, requestReset(server.Client, "UNKNOWN@example.com"))
}

func TestSixthRegistrationOfAnEmailIsLimited(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for range 5 {
		register(server.Client, ownerEmail, testserver.Password)
	}

	requireRateLimited(t, register(server.Client, ownerEmail, testserver.Password))
}

func TestAddressIsLimitedOnEachPublicRoute(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, allowOneAttemptPerAddress)
	for _, path := range []string{"/auth/register", "/auth/login", "/auth/google", "/auth/reset", "/auth/reset/confirm"} {
		server.Post(path, nil)

		requireRateLimited(t, server.Post(path, nil))
	}
}

func TestLimitedPageAnswersInHTML(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, allowOneAttemptPerAddress)
	server.Send(http.MethodPost, "/delete-account", nil, nil)

	requirePage(t, server.Send(http.MethodPost, "/delete-account", nil, nil), http.StatusTooManyRequests, "Too many attempts")
}

func TestForwardedAddressFromUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, allowOneAttemptPerAddress)
	requestResetForwardedFor(server.Client, "192.0.2.1")

	requireRateLimited(t, requestResetForwardedFor(server.Client, "192.0.2.2"))
}

func TestForwardedAddressFromTrustedProxyHasItsOwnLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, allowOneAttemptPerAddress, func(dependencies *app.Dependencies) {
		dependencies.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	})
	requestResetForwardedFor(server.Client, "192.0.2.1")

	assert.Equal(t, http.StatusNoContent, requestResetForwardedFor(server.Client, "192.0.2.2").Status)
}
