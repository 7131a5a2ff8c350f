package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"sijil/server/internal/account"
	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
)

const (
	closeUnauthorized = 4401

	liveMaxMessageBytes = 4096
	liveExchangeTimeout = 10 * time.Second
	livePingInterval    = 30 * time.Second
	livePongTimeout     = 2*livePingInterval + liveExchangeTimeout
)

func (h *handlers) openLiveConnection(c *gin.Context) {
	upgrader := websocket.Upgrader{
		HandshakeTimeout: liveExchangeTimeout,
		// The token arrives in a message and never in a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(http.ResponseWriter, *http.Request, int, error) {
			respondWithError(c, apperror.Invalid("the request is not a WebSocket handshake"))
		},
	}
	c.Status(http.StatusSwitchingProtocols)
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer connection.Close()
	connection.SetReadLimit(liveMaxMessageBytes)

	closeCode := h.serveLiveConnection(c.Request.Context(), connection)
	// The peer may be gone already, in which case nobody needs the close code.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), newExchangeDeadline())
}

// serveLiveConnection returns the close code when the connection should end.
func (h *handlers) serveLiveConnection(ctx context.Context, connection *websocket.Conn) int {
	var authentication apitypes.LiveAuthentication
	if connection.SetReadDeadline(newExchangeDeadline()) != nil || connection.ReadJSON(&authentication) != nil {
		return websocket.ClosePolicyViolation
	}
	session, err := h.authenticateLive(ctx, authentication.Token)
	if err != nil {
		return toCloseCode(err)
	}
	signals, unsubscribe, err := h.Live.Subscribe(session.UserID)
	if err != nil {
		return toCloseCode(err)
	}
	defer unsubscribe()

	disconnected := watchConnection(connection)
	pings := time.NewTicker(livePingInterval)
	defer pings.Stop()
	for err == nil {
		select {
		case <-signals:
			err = h.sendSignal(ctx, connection, authentication.Token)
		case <-pings.C:
			err = connection.WriteControl(websocket.PingMessage, nil, newExchangeDeadline())
		case <-disconnected:
			return websocket.CloseNormalClosure
		case <-h.Live.Stopped():
			return websocket.CloseGoingAway
		}
	}
	return toCloseCode(err)
}

// sendSignal checks the token again, so a revoked session learns of no further change.
func (h *handlers) sendSignal(ctx context.Context, connection *websocket.Conn, token string) error {
	if _, err := h.authenticateLive(ctx, token); err != nil {
		return err
	}
	if err := connection.SetWriteDeadline(newExchangeDeadline()); err != nil {
		return err
	}
	return connection.WriteJSON(apitypes.LiveSignal{Type: apitypes.LiveSignalTypeSync})
}

func (h *handlers) authenticateLive(ctx context.Context, token string) (account.Session, error) {
	ctx, cancel := context.WithTimeout(ctx, liveExchangeTimeout)
	defer cancel()
	return h.Accounts.Authenticate(ctx, token)
}

// watchConnection returns a channel that is closed when the peer leaves or stops answering pings.
func watchConnection(connection *websocket.Conn) <-chan struct{} {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(livePongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		for err := extendDeadline(""); err == nil; {
			_, _, err = connection.NextReader()
		}
	}()
	return disconnected
}

func toCloseCode(err error) int {
	if apperror.HasCode(err, apitypes.ErrorCodeUnauthorized) || apperror.HasCode(err, apitypes.ErrorCodeAccountDeleted) {
		return closeUnauthorized
	}
	return websocket.CloseTryAgainLater
}

func newExchangeDeadline() time.Time {
	return time.Now().Add(liveExchangeTimeout)
}
