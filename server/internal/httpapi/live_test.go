package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/live"
	"sijil/server/internal/testserver"
)

func dialLive(t *testing.T, client testserver.Client) *websocket.Conn {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), strings.Replace(client.BaseURL, "http", "ws", 1)+"/sync/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(time.Minute)))
	return connection
}

// subscribeLive returns an authenticated connection whose first signal has been read.
func subscribeLive(t *testing.T, client testserver.Client) *websocket.Conn {
	t.Helper()
	connection := dialLive(t, client)
	require.NoError(t, connection.WriteJSON(apitypes.LiveAuthentication{Token: client.Token}))
	requireSignal(t, connection)
	return connection
}

func requireSignal(t *testing.T, connection *websocket.Conn) {
	t.Helper()
	_, message, err := connection.ReadMessage()
	require.NoError(t, err)
	require.JSONEq(t, `{"type":"sync"}`, string(message))
}

// readCloseCode skips signals until the server closes the connection.
func readCloseCode(t *testing.T, connection *websocket.Conn) int {
	t.Helper()
	var err error
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func TestPushSignalsADeviceOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	otherInstance, user := server.NewInstance(), server.NewUser()
	require.Eventually(t, func() bool { return server.Redis.PubSubNumSub(live.Channel)[live.Channel] == 2 }, time.Minute, 10*time.Millisecond)
	connection := subscribeLive(t, user.On(otherInstance.BaseURL))

	user.Save(testserver.NewVehicle())

	requireSignal(t, connection)
}

func TestPushSignalsADeviceOnTheSameInstanceWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()
	server.Redis.Close()
	connection := subscribeLive(t, user.Client)

	user.Save(testserver.NewVehicle())

	requireSignal(t, connection)
}

func TestLiveConnectionWithAnInvalidTokenClosesWith4401(t *testing.T) {
	t.Parallel()
	connection := dialLive(t, testserver.New(t).Client)

	require.NoError(t, connection.WriteJSON(apitypes.LiveAuthentication{Token: "not-a-token"}))

	assert.Equal(t, 4401, readCloseCode(t, connection))
}

func TestLiveConnectionOfARevokedSessionClosesAtTheNextChange(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()
	session := testserver.Decode[apitypes.SessionResponse](server.Post("/auth/login", apitypes.LoginRequest{Email: user.Email, Password: testserver.Password}))
	revoked := server.WithToken(session.Token)
	connection := subscribeLive(t, revoked)
	revoked.Post("/auth/logout", nil)

	user.Save(testserver.NewVehicle())

	assert.Equal(t, 4401, readCloseCode(t, connection))
}

func TestLiveConnectionOfADeletedAccountClosesWith4401(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).NewUser()
	connection := subscribeLive(t, user.Client)

	user.Send(http.MethodDelete, "/account", nil, nil)

	assert.Equal(t, 4401, readCloseCode(t, connection))
}

func TestLiveConnectionClosesWith4401AfterAPasswordReset(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()
	connection := subscribeLive(t, user.Client)
	_, err := server.Pool.Exec(t.Context(), "INSERT INTO mail_tokens VALUES ($1, sha256('token'), 'reset', 'infinity')", user.ID)
	require.NoError(t, err)

	server.Post("/auth/reset/confirm", apitypes.PasswordResetConfirmation{Token: "token", Password: "a new password"})

	assert.Equal(t, 4401, readCloseCode(t, connection))
}

func TestLiveConnectionBeyondTheUsersLimitClosesWithTryAgainLater(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).NewUser()
	for range live.MaxSubscribersPerUser {
		subscribeLive(t, user.Client)
	}
	connection := dialLive(t, user.Client)

	require.NoError(t, connection.WriteJSON(apitypes.LiveAuthentication{Token: user.Token}))

	assert.Equal(t, websocket.CloseTryAgainLater, readCloseCode(t, connection))
}

func TestLiveConnectionRefusesAnOversizedMessage(t *testing.T) {
	t.Parallel()
	connection := dialLive(t, testserver.New(t).Client)

	require.NoError(t, connection.WriteJSON(apitypes.LiveAuthentication{Token: strings.Repeat("a", 4096)}))

	assert.Equal(t, websocket.CloseMessageTooBig, readCloseCode(t, connection))
}

func TestShutdownClosesLiveConnections(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	connection := subscribeLive(t, server.NewUser().Client)

	server.Stop()

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, connection))
}

func TestLiveRouteRefusesAPlainRequest(t *testing.T) {
	t.Parallel()

	testserver.New(t).Get("/sync/live").RequireError(http.StatusBadRequest, apitypes.ErrorCodeValidationFailed)
}
