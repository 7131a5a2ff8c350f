package httpapi_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/app"
	"sijil/server/internal/testserver"
)

// startLoggedServer returns a server and a function that stops it and returns its whole log.
func startLoggedServer(t *testing.T, middleware ...gin.HandlerFunc) (*testserver.Server, func() string) {
	t.Helper()
	var output bytes.Buffer
	server := testserver.New(t, func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(&output, &slog.HandlerOptions{Level: slog.LevelDebug}))
		dependencies.Middleware = middleware
	})
	return server, func() string {
		server.Stop()
		return output.String()
	}
}

func TestRequestLogNamesTheRouteStatusAndCode(t *testing.T) {
	t.Parallel()
	server, readLog := startLoggedServer(t)

	server.Get("/attachments/" + uuid.NewString() + "/content")

	assert.Regexp(t, `method=GET route=/attachments/:id/content status=401 duration_ms=\d+ code=UNAUTHORIZED`, readLog())
}

func TestRequestLogHoldsNoTokenOrPersonalData(t *testing.T) {
	t.Parallel()
	server, readLog := startLoggedServer(t)
	user := server.NewUser()

	user.Push(testserver.NewVehicle().With("plate", "RKD 4821"))
	user.Get("/account/confirmation?token=mailed-token")
	user.Get("/" + user.Email)
	user.Post("/auth/login", apitypes.LoginRequest{Email: user.Email, Password: "wrong password"})

	log := readLog()
	for _, private := range []string{user.Token, user.Email, testserver.Password, "wrong password", "mailed-token", "RKD 4821", "127.0.0.1"} {
		assert.NotContains(t, log, private)
	}
}

func TestPanicIsLoggedAndHiddenFromTheClient(t *testing.T) {
	t.Parallel()
	server, readLog := startLoggedServer(t, func(*gin.Context) { panic("internal detail") })

	body := server.Get("/readyz").RequireError(http.StatusInternalServerError, apitypes.ErrorCodeInternal)

	assert.Equal(t, "internal server error", body.Message)
	assert.Contains(t, readLog(), "panic: internal detail")
}

func TestCrossOriginRequestGetsNoCORSHeader(t *testing.T) {
	t.Parallel()

	response := testserver.New(t).Send(http.MethodGet, "/healthz", http.Header{"Origin": {"http://localhost:8081"}}, nil)

	assert.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
}
