// Command sijil-server runs the Sijil API.
//
//	sijil-server               migrates the database and serves
//	sijil-server rotate-epoch  expires every sync cursor; run it after a restore from backup
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"sijil/server/internal/app"
	"sijil/server/internal/config"
	"sijil/server/internal/database"
)

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "sijil-server:", err)
		os.Exit(1)
	}
}

func run(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	switch {
	case len(arguments) == 0:
		return serve(ctx)
	case len(arguments) == 1 && arguments[0] == "rotate-epoch":
		return rotateEpoch(ctx)
	default:
		return fmt.Errorf("unknown arguments %q; usage: sijil-server [rotate-epoch]", arguments)
	}
}

func serve(ctx context.Context) error {
	settings, err := config.Load[config.Server]()
	dependencies := app.Dependencies{
		Logger:         slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Now:            time.Now,
		TrustedProxies: settings.TrustedProxies,
		RecordQuota:    int(settings.RecordQuota),
	}
	for _, configure := range []func(context.Context, *app.Dependencies) error{configureAccounts, configureStores, configurePhotos} {
		err = errors.Join(err, configure(ctx, &dependencies))
	}
	// One failed start names every setting that is missing.
	if err != nil {
		return err
	}

	database.SetRedisLogger(dependencies.Logger)
	if dependencies.Redis, err = database.NewRedisClient(settings.RedisURL); err != nil {
		return err
	}
	defer dependencies.Redis.Close()
	if dependencies.Pool, err = database.Open(ctx, settings.Database.URL); err != nil {
		return err
	}
	defer dependencies.Pool.Close()

	server, err := app.New(dependencies)
	if err != nil {
		return err
	}
	return server.ListenAndServe(ctx, settings.Port)
}
