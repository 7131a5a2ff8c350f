package account_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/app"
	"sijil/server/internal/googleauth"
	"sijil/server/internal/testserver"
)

// The fake verifier reports OwnsMailbox for gmailAddress and not for ownerEmail.
const gmailAddress = "owner@gmail.com"

type verifierFunc func() (googleauth.Identity, error)

func (f verifierFunc) VerifyToken(context.Context, string) (googleauth.Identity, error) { return f() }

func withGoogleResult(identity googleauth.Identity, err error) testserver.Option {
	return func(dependencies *app.Dependencies) {
		dependencies.Accounts.GoogleVerifier = verifierFunc(func() (googleauth.Identity, error) { return identity, err })
	}
}

func requirePasswordRequired(response testserver.Response) {
	response.RequireError(http.StatusConflict, apitypes.ErrorCodePasswordRequired)
}

func TestGoogleLoginCreatesConfirmedAccountWithDeviceDefaults(t *testing.T) {
	t.Parallel()
	request := map[string]string{"idToken": "fake-google:" + gmailAddress, "currency": "AED"}

	user := decodeSession(testserver.New(t).Post("/auth/google", request)).User

	assert.Equal(t, []any{gmailAddress, true, "AED"}, []any{user.Email, user.IsEmailConfirmed, user.Currency})
}

func TestGoogleLoginSendsConfirmationForMailboxAtAnotherProvider(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)

	user := decodeSession(loginWithGoogle(server.Client, ownerEmail, nil)).User

	assert.False(t, user.IsEmailConfirmed)
	assert.Equal(t, "Confirm your email for Sijil", server.inbox.Receive().Subject)
}

func TestGoogleLoginFindsAccountBySubjectAfterEmailChange(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, withGoogleResult(googleauth.Identity{Subject: "1", Email: gmailAddress, OwnsMailbox: true}, nil))
	userID := decodeSession(loginWithGoogle(server.Client, "", nil)).User.ID
	changedIdentity := googleauth.Identity{Subject: "1", Email: server.NewUser().Email, OwnsMailbox: true}

	response := loginWithGoogle(server.NewInstance(withGoogleResult(changedIdentity, nil)).Client, "", nil)

	assert.Equal(t, userID, decodeSession(response).User.ID)
}

func TestGoogleOnlyAccountAcceptsNoPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	decodeSession(loginWithGoogle(server.Client, gmailAddress, nil))

	requireInvalidCredentials(login(server.Client, gmailAddress, ""))
}

func TestGoogleLoginRequiresPasswordOfConfirmedAccount(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	server.registerConfirmed(gmailAddress)

	requirePasswordRequired(loginWithGoogle(server.Client, gmailAddress, nil))
}

func TestOwnerWhoConfirmedAnotherPersonsRegistrationTakesTheAccountByReset(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	registrant := server.registerConfirmed(gmailAddress)

	confirmReset(server.Client, server.requestResetLink(gmailAddress))
	decodeSession(loginWithGoogle(server.Client, gmailAddress, new(newPassword)))

	requireSignedOut(registrant)
	requireInvalidCredentials(login(server.Client, gmailAddress, testserver.Password))
}

func TestLinkingConfirmedAccountKeepsItsPasswordAndSessions(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	owner := server.registerConfirmed(gmailAddress)

	googleUser := decodeSession(loginWithGoogle(server.Client, gmailAddress, new(testserver.Password))).User

	assert.Equal(t, getAccount(owner).ID, googleUser.ID)
	assert.Equal(t, http.StatusOK, login(server.Client, gmailAddress, testserver.Password).Status)
}

func TestGoogleLoginRevokesCredentialsOfUnconfirmedRegistration(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	registrant, _ := server.registerOwner(gmailAddress)
	resetLink := server.requestResetLink(gmailAddress)

	decodeSession(loginWithGoogle(server.Client, gmailAddress, nil))

	requireSignedOut(registrant)
	requireInvalidCredentials(login(server.Client, gmailAddress, testserver.Password))
	requireInvalidToken(confirmReset(server.Client, resetLink))
}

func TestGoogleLoginRequiresPasswordWithoutProofOfMailbox(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	requirePasswordRequired(loginWithGoogle(server.Client, server.NewUser().Email, nil))
}

func TestGoogleLoginRequiresPasswordToReplaceAnotherSubject(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	decodeSession(loginWithGoogle(server.Client, gmailAddress, nil))
	otherIdentity := googleauth.Identity{Subject: "other", Email: gmailAddress, OwnsMailbox: true}

	requirePasswordRequired(loginWithGoogle(server.NewInstance(withGoogleResult(otherIdentity, nil)).Client, "", nil))
}

func TestGoogleLoginWithPasswordLinksIdentity(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()

	decodeSession(loginWithGoogle(server.Client, user.Email, new(testserver.Password)))

	assert.Equal(t, user.ID, decodeSession(loginWithGoogle(server.Client, user.Email, nil)).User.ID)
}

func TestGoogleLoginWithWrongPasswordLinksNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()

	requireInvalidCredentials(loginWithGoogle(server.Client, user.Email, new("wrong password")))

	requirePasswordRequired(loginWithGoogle(server.Client, user.Email, nil))
}

func TestResetUnlinksGoogleIdentityEvenAfterConfirmation(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	decodeSession(loginWithGoogle(server.Client, ownerEmail, nil))
	requirePage(t, server.submitForm(server.receiveLink().RequestURI(), nil), http.StatusOK, "Email confirmed")

	require.Equal(t, http.StatusNoContent, confirmReset(server.Client, server.requestResetLink(ownerEmail)).Status)

	requirePasswordRequired(loginWithGoogle(server.Client, ownerEmail, nil))
}

func TestGoogleLoginRejectsInvalidToken(t *testing.T) {
	t.Parallel()

	testserver.New(t).Post("/auth/google", apitypes.GoogleLoginRequest{IDToken: "invalid"}).
		RequireError(http.StatusUnauthorized, apitypes.ErrorCodeGoogleTokenInvalid)
}

func TestGoogleLoginIsUnavailableWithoutGoogleKeys(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, withGoogleResult(googleauth.Identity{}, errors.New("key fetch timed out")))

	loginWithGoogle(server.Client, gmailAddress, nil).
		RequireError(http.StatusServiceUnavailable, apitypes.ErrorCodeServiceUnavailable)
}
