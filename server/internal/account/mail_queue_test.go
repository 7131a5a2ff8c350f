package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/testserver"
)

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, 30*time.Second, 10*time.Millisecond)
}

// registerWhileSMTPRefuses returns once the confirmation mail has been refused with status.
func registerWhileSMTPRefuses(t *testing.T, status int32) mailServer {
	t.Helper()
	server := newMailServer(t)
	server.inbox.RejectionStatus.Store(status)
	server.NewUser()
	waitUntil(t, func() bool { return server.inbox.RejectionCount.Load() == 1 })
	return server
}

func TestMailAndItsPageUseTheAccountLanguage(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	server.Post("/auth/register", map[string]string{"email": ownerEmail, "password": testserver.Password, "locale": "ar"})

	assert.Equal(t, "أكّد بريدك الإلكتروني في سجلّ", server.inbox.Receive().Subject)
	requirePage(t, server.Get(server.requestResetLink(ownerEmail).RequestURI()), http.StatusOK, `<html lang="ar" dir="rtl">`)
}

func TestMailIsRetriedAfterTemporarySMTPFailure(t *testing.T) {
	t.Parallel()
	server := registerWhileSMTPRefuses(t, 451)
	server.inbox.RejectionStatus.Store(0)
	server.Clock.Advance(time.Minute)

	require.NoError(t, server.App.Accounts.DeliverPendingMail(t.Context()))

	requirePage(t, server.Get(server.receiveLink().RequestURI()), http.StatusOK, "Confirm your email")
}

func TestDeferredRecipientDoesNotDelayOtherMail(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	server.Redis.Close() // No background run takes a request.
	server.inbox.RejectionStatus.Store(450)
	server.NewUser()
	server.NewUser()

	require.NoError(t, server.App.Accounts.DeliverPendingMail(t.Context()))

	assert.EqualValues(t, 2, server.inbox.RejectionCount.Load())
	assert.Equal(t, 2, countRows(t, server.Server, "mail_requests"))
}

func TestMailIsDroppedAfterPermanentRejection(t *testing.T) {
	t.Parallel()

	server := registerWhileSMTPRefuses(t, 550)

	waitUntil(t, func() bool { return countRows(t, server.Server, "mail_requests") == 0 })
}

func TestMailIsDroppedAfterThreeDaysOfFailures(t *testing.T) {
	t.Parallel()
	server := registerWhileSMTPRefuses(t, 451)
	server.Clock.Advance(3*day + time.Minute)

	require.NoError(t, server.App.Accounts.DeliverPendingMail(t.Context()))

	waitUntil(t, func() bool { return countRows(t, server.Server, "mail_requests") == 0 })
}

func TestRegistrationAndLoginWorkWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Redis.Close()

	user := server.NewUser()

	assert.Equal(t, http.StatusOK, login(server.Client, user.Email, testserver.Password).Status)
}

func TestMailRequestedWhileRedisIsDownIsDeliveredByNextRun(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	server.Redis.Close()
	user := server.NewUser()

	require.NoError(t, server.App.Accounts.DeliverPendingMail(t.Context()))

	assert.Equal(t, user.Email, server.inbox.Receive().Recipient)
}
