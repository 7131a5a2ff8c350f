// Package testserver runs the whole server on loopback for a test. Its client validates every
// response against the OpenAPI contract.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/dev/fakes"
	"sijil/server/internal/app"
	"sijil/server/internal/testdb"
	"sijil/server/internal/testredis"
)

// Server is a running server. Its embedded Client sends requests without a token.
type Server struct {
	Client

	App   *app.App
	Pool  *pgxpool.Pool
	Redis *miniredis.Miniredis
	Clock *Clock
	// Stop shuts the server down and waits for it. It also runs when the test ends.
	Stop func()
}

// Option changes the dependencies before the server is assembled.
type Option func(*app.Dependencies)

// New starts a server on a new database and its own in-memory Redis.
func New(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	return startServer(tb, testdb.New(tb), miniredis.RunT(tb), &Clock{}, options)
}

// NewInstance starts another server that shares the database, Redis and clock of s.
func (s *Server) NewInstance(options ...Option) *Server {
	s.tb.Helper()
	return startServer(s.tb, s.Pool, s.Redis, s.Clock, options)
}

func startServer(tb testing.TB, pool *pgxpool.Pool, redisServer *miniredis.Miniredis, clock *Clock, options []Option) *Server {
	tb.Helper()
	redisClient := testredis.Connect(tb, "redis://"+redisServer.Addr())
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)

	server := &Server{Client: NewClient(tb, "http://"+listener.Addr().String()), Redis: redisServer, Clock: clock}
	dependencies := app.Dependencies{
		Logger:      slog.New(slog.NewTextHandler(tb.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:         clock.Now,
		Stores:      fakes.NewStores(),
		Photos:      fakes.NewPhotoOptions(tb.TempDir()),
		Pool:        pool,
		Redis:       redisClient,
		RecordQuota: fakes.RecordQuota,
	}
	dependencies.Accounts = fakes.NewAccountOptions(server.BaseURL, fakes.LoggingMailSender{Logger: dependencies.Logger})
	for _, option := range options {
		option(&dependencies)
	}
	server.Pool = dependencies.Pool
	server.App, err = app.New(dependencies)
	require.NoError(tb, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error)
	go func() { serveResult <- server.App.Serve(ctx, listener) }()
	server.Stop = sync.OnceFunc(func() {
		server.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(tb, <-serveResult)
	})
	tb.Cleanup(server.Stop)
	return server
}

// Clock is the system clock plus an offset that the test controls.
type Clock struct {
	offset atomic.Int64
}

// Now returns the current time of the clock.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// NewClient returns a client without a token for the server at baseURL.
func NewClient(tb testing.TB, baseURL string) Client {
	tb.Helper()
	return Client{BaseURL: baseURL, tb: tb, httpClient: &http.Client{Transport: &http.Transport{}}}
}
