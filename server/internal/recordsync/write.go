package recordsync

import (
	"bytes"
	"context"
	"fmt"
	"strconv"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// writeChanges gives each change the user's next version and stores the last change of each record.
// It deletes the rows that are replaced and adds all rows with COPY, the fastest way to insert.
func writeChanges(ctx context.Context, tx pgx.Tx, state *pushState) error {
	replacedRows := map[*table][]pgtype.TID{}
	copyData := map[*table][]byte{}
	userID := state.userID.String()
	version := state.storedVersion
	for _, r := range state.changes {
		if state.current[r.table][r.id] != r {
			continue
		}
		if location, ok := state.storedRows[r.key()]; ok {
			replacedRows[r.table] = append(replacedRows[r.table], location)
		}
		version++
		copyData[r.table] = appendCopyRow(copyData[r.table], userID, version, r)
	}

	batch := &pgx.Batch{}
	batch.Queue("UPDATE users SET sync_version = $2 WHERE id = $1", state.userID, version)
	for t, locations := range replacedRows {
		// A ctid stays valid here: only the holder of the user's lock changes these rows.
		batch.Queue("DELETE FROM "+t.sqlName+" WHERE ctid = ANY($1)", locations)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete replaced rows: %w", err)
	}

	for t, data := range copyData {
		statement := "COPY " + t.sqlName + " (user_id, version, " + t.columnsSQL + ") FROM STDIN"
		if _, err := tx.Conn().PgConn().CopyFrom(ctx, bytes.NewReader(data), statement); err != nil {
			return fmt.Errorf("copy %s: %w", t.name, err)
		}
	}
	return nil
}

func appendCopyRow(buffer []byte, userID string, version int64, r *record) []byte {
	buffer = append(append(buffer, userID...), '\t')
	buffer = strconv.AppendInt(buffer, version, 10)
	for _, value := range r.values {
		buffer = appendCopyValue(append(buffer, '\t'), value)
	}
	return append(buffer, '\n')
}
