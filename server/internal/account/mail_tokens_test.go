package account_test

import (
	"net/http"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/testserver"
)

func requireInvalidToken(response testserver.Response) {
	response.RequireError(http.StatusBadRequest, apitypes.ErrorCodeResetTokenInvalid)
}

// startReset registers ownerEmail and returns its signed-in client and a reset link.
func startReset(t *testing.T) (mailServer, testserver.Client, *url.URL) {
	t.Helper()
	server := newMailServer(t)
	owner, _ := server.registerOwner(ownerEmail)
	return server, owner, server.requestResetLink(ownerEmail)
}

func TestResetPageReplacesPassword(t *testing.T) {
	t.Parallel()
	server, _, link := startReset(t)

	response := server.submitForm(link.RequestURI(), url.Values{"password": {newPassword}, "repeatedPassword": {newPassword}})

	requirePage(t, response, http.StatusOK, "Password changed")
	assert.Equal(t, http.StatusOK, login(server.Client, ownerEmail, newPassword).Status)
	requireInvalidCredentials(login(server.Client, ownerEmail, testserver.Password))
}

func TestOpeningResetPageKeepsToken(t *testing.T) {
	t.Parallel()
	server, _, link := startReset(t)

	requirePage(t, server.Get(link.RequestURI()), http.StatusOK, "Choose a new password")

	assert.Equal(t, http.StatusNoContent, confirmReset(server.Client, link).Status)
}

func TestResetPageSendsNoReferrerAndForbidsFraming(t *testing.T) {
	t.Parallel()
	server, _, link := startReset(t)

	header := server.Get(link.RequestURI()).Header

	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	assert.Contains(t, header.Get("Content-Security-Policy"), "frame-ancestors 'none'")
}

func TestResetPageShowsFieldErrorAndKeepsToken(t *testing.T) {
	t.Parallel()
	server, _, link := startReset(t)
	for expectedText, form := range map[string]url.Values{
		"Use 8 to 72 characters": {"password": {"short"}, "repeatedPassword": {"short"}},
		"don’t match":            {"password": {newPassword}, "repeatedPassword": {"another password"}},
	} {
		requirePage(t, server.submitForm(link.RequestURI(), form), http.StatusBadRequest, expectedText)
	}

	assert.Equal(t, http.StatusNoContent, confirmReset(server.Client, link).Status)
}

func TestResetRevokesSessionsAndOtherLinks(t *testing.T) {
	t.Parallel()
	server, owner, firstLink := startReset(t)
	secondLink := server.requestResetLink(ownerEmail)

	confirmReset(server.Client, firstLink)

	requireSignedOut(owner)
	requireInvalidToken(confirmReset(server.Client, secondLink))
}

func TestResetTokenTakesEffectOnceUnderConcurrentUse(t *testing.T) {
	t.Parallel()
	server, _, link := startReset(t)
	statuses := make([]int, 3)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = confirmReset(server.Client, link).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusBadRequest, http.StatusBadRequest}, statuses)
}

func TestResetTokenExpiresAfterOneHour(t *testing.T) {
	t.Parallel()
	server, _, link := startReset(t)

	server.Clock.Advance(time.Hour)

	requirePage(t, server.Get(link.RequestURI()), http.StatusBadRequest, "This link no longer works")
	requireInvalidToken(confirmReset(server.Client, link))
}

func TestMailTokenIsStoredAsHash(t *testing.T) {
	t.Parallel()
	server, _, link := startReset(t)

	var isHash bool
	require.NoError(t, server.Pool.QueryRow(t.Context(),
		"SELECT token_hash = sha256($1) FROM mail_tokens WHERE purpose = 'reset'", []byte(link.Query().Get("token"))).Scan(&isHash))

	assert.True(t, isHash)
}

func TestConfirmationTokenServesNoOtherPurpose(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	_, link := server.registerOwner(ownerEmail)

	requireInvalidToken(confirmReset(server.Client, link))
	requirePage(t, server.submitForm("/account/deletion?"+link.RawQuery, nil), http.StatusBadRequest, "no longer works")
}

func TestResetOfUnknownEmailSucceedsWithoutMail(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)

	assert.Equal(t, http.StatusNoContent, requestReset(server.Client, "unknown@example.com").Status)

	assert.Zero(t, countRows(t, server.Server, "mail_requests")+server.inbox.CountUnread())
}

func TestOpeningConfirmationPageConfirmsNothing(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	owner, link := server.registerOwner(ownerEmail)

	requirePage(t, server.Get(link.RequestURI()), http.StatusOK, "Confirm your email")

	assert.False(t, getAccount(owner).IsEmailConfirmed)
}

func TestResentConfirmationLinkConfirmsEmail(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	owner, _ := server.registerOwner(ownerEmail)
	require.Equal(t, http.StatusNoContent, owner.Post("/auth/confirmation", nil).Status)

	requirePage(t, server.submitForm(server.receiveLink().RequestURI(), nil), http.StatusOK, "Email confirmed")

	assert.True(t, getAccount(owner).IsEmailConfirmed)
}
