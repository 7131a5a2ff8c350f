// Package app assembles the server from its dependencies. Every entry point calls New.
package app

import (
	"context"
	"log/slog"
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"

	"sijil/server/internal/account"
	"sijil/server/internal/entitlement"
	"sijil/server/internal/httpapi"
	"sijil/server/internal/jobs"
	"sijil/server/internal/live"
	"sijil/server/internal/photo"
	"sijil/server/internal/ratelimit"
	"sijil/server/internal/recordsync"
)

// Dependencies are the backing services and settings that an entry point supplies.
type Dependencies struct {
	Logger         *slog.Logger
	Now            func() time.Time
	Pool           *pgxpool.Pool
	Redis          *redis.Client
	TrustedProxies []netip.Prefix
	Middleware     []gin.HandlerFunc
	Accounts       account.Options
	Stores         entitlement.Stores
	Photos         photo.Options
	RecordQuota    int
}

// App is an assembled server.
type App struct {
	Router   *gin.Engine
	Accounts *account.Service
	Sync     *recordsync.Service
	Photos   *photo.Service

	logger *slog.Logger
	// Each worker runs until its context is canceled, and then returns nil.
	workers []func(context.Context) error
}

// New connects the feature packages to each other and to the routes.
func New(dependencies Dependencies) (*App, error) {
	hub := live.NewHub(dependencies.Redis, dependencies.Logger)
	runner := jobs.NewRunner(dependencies.Redis, dependencies.Logger)
	limiter := ratelimit.NewLimiter(dependencies.Redis, dependencies.Logger)

	accounts, err := account.NewService(account.Dependencies{
		Options: dependencies.Accounts,
		Logger:  dependencies.Logger,
		Now:     dependencies.Now,
		Pool:    dependencies.Pool,
		Limiter: limiter,
		Jobs:    runner,
		Notify:  hub.Publish,
	})
	if err != nil {
		return nil, err
	}

	entitlements := &entitlement.Service{
		Pool:    dependencies.Pool,
		Stores:  dependencies.Stores,
		Limiter: limiter,
		Notify:  hub.Publish,
		Now:     dependencies.Now,
		Logger:  dependencies.Logger,
	}
	runner.Register(entitlements.PeriodicJobs()...)

	photos := &photo.Service{Options: dependencies.Photos, Pool: dependencies.Pool, Notify: hub.Publish, Now: dependencies.Now}
	runner.Register(photos.PeriodicJobs()...)

	records := &recordsync.Service{Pool: dependencies.Pool, RecordQuota: dependencies.RecordQuota, Notify: hub.Publish, Now: dependencies.Now}

	router, err := httpapi.NewRouter(httpapi.Dependencies{
		Logger:         dependencies.Logger,
		Pool:           dependencies.Pool,
		Accounts:       accounts,
		Entitlements:   entitlements,
		Sync:           records,
		Photos:         photos,
		Live:           hub,
		TrustedProxies: dependencies.TrustedProxies,
		Middleware:     dependencies.Middleware,
	})
	if err != nil {
		return nil, err
	}
	return &App{
		Accounts: accounts,
		Sync:     records,
		Photos:   photos,
		Router:   router,
		logger:   dependencies.Logger,
		workers:  []func(context.Context) error{hub.Run, runner.Run},
	}, nil
}
