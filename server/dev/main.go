// Command dev runs the API for development, with in-memory Redis, fake external services, CORS for
// the browser preview and two test logins. It reads DATABASE_URL, PORT and LOG_LEVEL.
package main

import (
	"context"
	"expvar"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"sijil/server/dev/devdb"
	"sijil/server/dev/fakes"
	"sijil/server/internal/app"
	"sijil/server/internal/config"
	"sijil/server/internal/database"
)

type devSettings struct {
	Port     uint16     `env:"PORT" envDefault:"8080"`
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load[devSettings]()
	if err != nil {
		return err
	}
	dependencies := app.Dependencies{
		Logger:      slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Now:         time.Now,
		RecordQuota: fakes.RecordQuota,
		Stores:      fakes.NewStores(),
		Photos:      fakes.NewPhotoOptions("dev/photos"),
		Middleware:  []gin.HandlerFunc{allowAllOrigins()},
	}

	if err := devdb.CreateIfAbsent(ctx, devdb.URL()); err != nil {
		return err
	}
	if dependencies.Pool, err = database.Open(ctx, devdb.URL()); err != nil {
		return err
	}
	defer dependencies.Pool.Close()

	redisServer, err := miniredis.Run()
	if err != nil {
		return fmt.Errorf("start miniredis: %w", err)
	}
	defer redisServer.Close()
	go expireKeys(ctx, redisServer)
	if dependencies.Redis, err = database.NewRedisClient("redis://" + redisServer.Addr()); err != nil {
		return err
	}
	defer dependencies.Redis.Close()

	sentMail := &mailbox{next: fakes.LoggingMailSender{Logger: dependencies.Logger}}
	dependencies.Accounts = fakes.NewAccountOptions(fmt.Sprintf("http://localhost:%d", settings.Port), sentMail)

	server, err := app.New(dependencies)
	if err != nil {
		return err
	}
	server.Router.GET("/dev/last-mail-link", sentMail.getLastLink)
	server.Router.GET("/dev/vars", gin.WrapH(expvar.Handler()))
	if err := createTestLogins(ctx, dependencies.Pool, server); err != nil {
		return fmt.Errorf("create test logins: %w", err)
	}
	return server.ListenAndServe(ctx, settings.Port)
}

// expireKeys advances miniredis with the clock, because it expires keys only on FastForward.
func expireKeys(ctx context.Context, redisServer *miniredis.Miniredis) {
	ticker := time.NewTicker(time.Second)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			redisServer.FastForward(time.Second)
		case <-ctx.Done():
			return
		}
	}
}

func allowAllOrigins() gin.HandlerFunc {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")
	corsConfig.AddExposeHeaders("Retry-After")
	return cors.New(corsConfig)
}
