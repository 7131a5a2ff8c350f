package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"sijil/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	writeTimeout      = 2 * httpapi.RequestTimeout
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
)

// ListenAndServe serves on the TCP port of every interface until ctx is canceled.
func (a *App) ListenAndServe(ctx context.Context, port uint16) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf(":%d", port))
	if err != nil {
		return fmt.Errorf("listen on PORT %d: %w", port, err)
	}
	a.logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return a.Serve(ctx, listener)
}

// Serve answers requests and runs the workers until ctx is canceled. It then lets the requests in
// progress finish, for at most shutdownTimeout.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.RequestTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}

	group, ctx := errgroup.WithContext(ctx)
	for _, worker := range a.workers {
		group.Go(func() error { return worker(ctx) })
	}
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		if err := server.Shutdown(shutdownCtx); err != nil {
			return fmt.Errorf("finish requests in progress: %w", errors.Join(err, server.Close()))
		}
		return nil
	})
	return group.Wait()
}
