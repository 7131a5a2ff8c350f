package main

import (
	"context"
	"log/slog"

	"sijil/server/internal/config"
	"sijil/server/internal/database"
	"sijil/server/internal/recordsync"
)

func rotateEpoch(ctx context.Context) error {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, settings.URL)
	if err != nil {
		return err
	}
	defer pool.Close()

	if err := recordsync.RotateEpoch(ctx, pool); err != nil {
		return err
	}
	slog.InfoContext(ctx, "sync epoch rotated; every device resends its records at its next sync")
	return nil
}
