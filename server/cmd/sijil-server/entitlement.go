package main

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"sijil/server/internal/app"
	"sijil/server/internal/config"
	"sijil/server/internal/entitlement"
	"sijil/server/internal/entitlement/appstore"
	"sijil/server/internal/entitlement/playstore"
)

const storeRequestTimeout = 8 * time.Second

type storeSettings struct {
	AppStore  appstore.Config
	PlayStore playstore.Config
}

func configureStores(ctx context.Context, dependencies *app.Dependencies) (err error) {
	dependencies.Stores, err = newStores(ctx, &http.Client{Timeout: storeRequestTimeout})
	if err == nil && (dependencies.Stores.AppStore == nil || dependencies.Stores.PlayStore == nil) {
		dependencies.Logger.WarnContext(ctx, "purchases of a store without settings cannot be verified",
			"has_app_store", dependencies.Stores.AppStore != nil, "has_play_store", dependencies.Stores.PlayStore != nil)
	}
	return err
}

// newStores returns a client for each store that has settings in the environment.
func newStores(ctx context.Context, httpClient *http.Client) (entitlement.Stores, error) {
	var stores entitlement.Stores
	settings, err := config.Load[storeSettings]()
	if err != nil {
		return stores, err
	}
	if settings.AppStore != (appstore.Config{}) {
		root, err := appstore.ParseAppleRoot()
		if err != nil {
			return stores, fmt.Errorf("parse Apple's root certificate: %w", err)
		}
		if stores.AppStore, err = appstore.NewClient(settings.AppStore, root, httpClient); err != nil {
			return stores, err
		}
	}
	if settings.PlayStore != (playstore.Config{}) {
		if stores.PlayStore, err = playstore.NewClient(ctx, settings.PlayStore, httpClient); err != nil {
			return stores, err
		}
	}
	return stores, nil
}
