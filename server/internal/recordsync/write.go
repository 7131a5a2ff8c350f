package recordsync

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// writeChanges stores the last change of each record. It deletes the rows that are replaced and
// adds all rows with COPY, the fastest way to insert.
func writeChanges(ctx context.Context, tx pgx.Tx, state *pushState) error {
	replacedRows := map[*table][]pgtype.TID{}
	newRows := map[*table][]*record{}
	for _, r := range state.changes {
		if state.current[r.table][r.id] != r {
			continue
		}
		newRows[r.table] = append(newRows[r.table], r)
		if location, ok := state.storedRows[r.getKey()]; ok {
			replacedRows[r.table] = append(replacedRows[r.table], location)
		}
	}

	batch := &pgx.Batch{}
	batch.Queue("UPDATE users SET sync_version = $2, record_count = $3 WHERE id = $1", state.userID, state.newestVersion, state.recordCount)
	for t, locations := range replacedRows {
		// A ctid stays valid here: only the holder of the user's lock changes these rows.
		batch.Queue("DELETE FROM "+t.sqlName+" WHERE ctid = ANY($1)", locations)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete replaced rows: %w", err)
	}

	for t, records := range newRows {
		if err := copyRecords(ctx, tx, t, state.userID, records); err != nil {
			return err
		}
	}
	return nil
}
