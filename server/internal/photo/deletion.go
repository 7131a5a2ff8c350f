package photo

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"sijil/server/internal/jobs"
)

const (
	// DeletionDelay outlasts any request, so an upload in flight cannot recreate a deleted object.
	DeletionDelay     = 2 * time.Minute
	deletionBatchSize = 1000
)

// PeriodicJobs returns the background work of the package.
func (s *Service) PeriodicJobs() []jobs.Periodic {
	return []jobs.Periodic{{Name: "photo:delete-objects", Interval: time.Minute, Run: s.DeleteQueuedObjects}}
}

// DeleteQueuedObjects deletes one batch of the objects whose attachment or account was deleted.
// After an error the remaining objects stay queued.
func (s *Service) DeleteQueuedObjects(ctx context.Context) error {
	// An attachment that was restored and uploaded again keeps its object.
	_, err := s.Pool.Exec(ctx, `DELETE FROM photo_deletions USING photos WHERE photos.object_key = photo_deletions.object_key`)
	if err != nil {
		return fmt.Errorf("cancel deletions of restored photos: %w", err)
	}
	rows, err := s.Pool.Query(ctx, `SELECT object_key FROM photo_deletions WHERE queued_at < $1 ORDER BY queued_at LIMIT $2`,
		s.Now().Add(-DeletionDelay), deletionBatchSize)
	if err != nil {
		return fmt.Errorf("list photo deletions: %w", err)
	}
	keys, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return fmt.Errorf("read photo deletions: %w", err)
	}
	for _, key := range keys {
		if err := s.Storage.Delete(ctx, key); err != nil {
			return err
		}
		if _, err := s.Pool.Exec(ctx, `DELETE FROM photo_deletions WHERE object_key = $1`, key); err != nil {
			return fmt.Errorf("finish photo deletion: %w", err)
		}
	}
	return nil
}
