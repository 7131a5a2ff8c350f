package account_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/app"
	"sijil/server/internal/mail"
	"sijil/server/internal/testserver"
	"sijil/server/internal/testsmtp"
)

const (
	day         = 24 * time.Hour
	ownerEmail  = "owner@example.com"
	newPassword = "a new password"
)

var (
	decodeSession = testserver.Decode[apitypes.SessionResponse]
	linkPattern   = regexp.MustCompile(`http://\S+`)
)

// mailServer is a server whose mail goes through SMTP to inbox.
type mailServer struct {
	*testserver.Server

	t     *testing.T
	inbox *testsmtp.Server
}

func newMailServer(t *testing.T) mailServer {
	t.Helper()
	inbox := testsmtp.New(t)
	sender, err := mail.NewSMTPSender(inbox.Config)
	require.NoError(t, err)
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Accounts.MailSender = sender })
	return mailServer{Server: server, t: t, inbox: inbox}
}

// receiveLink waits for the next mail and returns its link.
func (s mailServer) receiveLink() *url.URL {
	s.t.Helper()
	link, err := url.Parse(linkPattern.FindString(s.inbox.Receive().Text))
	require.NoError(s.t, err)
	return link
}

// registerOwner returns a client of a new account with email, and the link of its confirmation mail.
func (s mailServer) registerOwner(email string) (testserver.Client, *url.URL) {
	s.t.Helper()
	client := s.WithToken(decodeSession(register(s.Client, email, testserver.Password)).Token)
	return client, s.receiveLink()
}

// registerConfirmed returns a client of a new account whose email is confirmed.
func (s mailServer) registerConfirmed(email string) testserver.Client {
	s.t.Helper()
	client, link := s.registerOwner(email)
	requirePage(s.t, s.submitForm(link.RequestURI(), nil), http.StatusOK, "Email confirmed")
	return client
}

func (s mailServer) requestResetLink(email string) *url.URL {
	s.t.Helper()
	require.Equal(s.t, http.StatusNoContent, requestReset(s.Client, email).Status)
	return s.receiveLink()
}

func (s mailServer) submitForm(path string, form url.Values) testserver.Response {
	header := http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}
	return s.Send(http.MethodPost, path, header, []byte(form.Encode()))
}

func register(client testserver.Client, email, password string) testserver.Response {
	return client.Post("/auth/register", apitypes.RegisterRequest{Email: email, Password: password})
}

func login(client testserver.Client, email, password string) testserver.Response {
	return client.Post("/auth/login", apitypes.LoginRequest{Email: email, Password: password})
}

func requestReset(client testserver.Client, email string) testserver.Response {
	return client.Post("/auth/reset", apitypes.PasswordResetRequest{Email: email})
}

// confirmReset sets newPassword with the token of link.
func confirmReset(client testserver.Client, link *url.URL) testserver.Response {
	return client.Post("/auth/reset/confirm", apitypes.PasswordResetConfirmation{Token: link.Query().Get("token"), Password: newPassword})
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

func loginWithGoogle(client testserver.Client, email string, password *string) testserver.Response {
	return client.Post("/auth/google", apitypes.GoogleLoginRequest{IDToken: "fake-google:" + email, Password: password})
}

func requirePage(t *testing.T, response testserver.Response, expectedStatus int, expectedText string) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status)
	require.Contains(t, string(response.Body), expectedText)
}
