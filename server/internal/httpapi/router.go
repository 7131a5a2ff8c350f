// Package httpapi maps the routes of api/openapi.yaml to the feature packages.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"sijil/server/internal/account"
	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/entitlement"
	"sijil/server/internal/live"
	"sijil/server/internal/photo"
	"sijil/server/internal/recordsync"
)

// Dependencies are the services and settings that the handlers use.
type Dependencies struct {
	Logger       *slog.Logger
	Pool         *pgxpool.Pool
	Accounts     *account.Service
	Entitlements *entitlement.Service
	Sync         *recordsync.Service
	Photos       *photo.Service
	Live         *live.Hub
	// TrustedProxies are the only peers whose X-Forwarded-For header counts.
	TrustedProxies []netip.Prefix
	// Middleware runs before every handler.
	Middleware []gin.HandlerFunc
}

type handlers struct {
	Dependencies
}

// NewRouter returns the handler of every route.
func NewRouter(dependencies Dependencies) (*gin.Engine, error) {
	h := &handlers{dependencies}

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(formatPrefixes(h.TrustedProxies)); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	router.Use(logRequests(h.Logger), recoverPanics(), setSecurityHeaders)
	router.Use(h.Middleware...)
	router.NoRoute(adaptHandler(func(*gin.Context) error {
		return apperror.New(apitypes.ErrorCodeNotFound, "no such route")
	}))

	public := router.Group("", limitDuration)
	authenticated := public.Group("", adaptHandler(h.requireUser))

	h.addHealthRoutes(public)
	h.addAccountRoutes(public, authenticated)
	h.addAccountPages(public)
	h.addEntitlementRoutes(public, authenticated)
	h.addPhotoRoutes(authenticated)
	h.addSyncRoutes(authenticated)
	// A live connection outlasts RequestTimeout, and its first message carries the token.
	router.GET("/sync/live", h.openLiveConnection)
	return router, nil
}

func formatPrefixes(prefixes []netip.Prefix) []string {
	formatted := make([]string, len(prefixes))
	for index, prefix := range prefixes {
		formatted[index] = prefix.String()
	}
	return formatted
}
