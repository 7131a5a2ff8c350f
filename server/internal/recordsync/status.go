package recordsync

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/entitlement"
)

var statusSQL = buildStatusSQL()

// buildStatusSQL selects the epoch and an array with the newest version in each of allTables.
func buildStatusSQL() string {
	subqueries := make([]string, len(allTables))
	for index, t := range allTables {
		subqueries[index] = "coalesce((SELECT version FROM " + t.sqlName +
			" WHERE user_id = $1 AND version > 0 ORDER BY version DESC LIMIT 1), 0)"
	}
	return "SELECT (SELECT epoch FROM sync_epoch), ARRAY[" + strings.Join(subqueries, ", ") + "]"
}

// Status returns the newest cursor of each table, so a device pulls only the tables that changed.
func (s *Service) Status(ctx context.Context, userID uuid.UUID) (apitypes.SyncStatus, error) {
	var epoch uuid.UUID
	var versions []int64
	batch := &pgx.Batch{}
	batch.Queue(useIndexesSQL)
	batch.Queue(statusSQL, userID).QueryRow(func(row pgx.Row) error { return row.Scan(&epoch, &versions) })
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return apitypes.SyncStatus{}, fmt.Errorf("read newest versions: %w", err)
	}
	cursors := make(map[string]apitypes.Cursor, len(allTables))
	for index, t := range allTables {
		cursors[string(t.name)] = cursor{epoch, versions[index]}.String()
	}

	currentEntitlement, err := entitlement.Read(ctx, s.Pool, userID, s.Now())
	if err != nil {
		return apitypes.SyncStatus{}, err
	}
	return apitypes.SyncStatus{ServerTime: apitypes.Timestamp{Time: s.Now()}, Entitlement: currentEntitlement, Cursors: cursors}, nil
}
