package recordsync

import (
	"bytes"
	"context"
	"fmt"
	"strconv"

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
		if location, ok := state.storedRows[r.key()]; ok {
			replacedRows[r.table] = append(replacedRows[r.table], location)
		}
	}

	batch := &pgx.Batch{}
	batch.Queue("UPDATE users SET sync_version = $2 WHERE id = $1", state.userID, state.newestVersion)
	for t, locations := range replacedRows {
		// A ctid stays valid here: only the holder of the user's lock changes these rows.
		batch.Queue("DELETE FROM "+t.sqlName+" WHERE ctid = ANY($1)", locations)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete replaced rows: %w", err)
	}

	for t, records := range newRows {
		statement := "COPY " + t.sqlName + " (user_id, version, " + t.columnsSQL + ") FROM STDIN"
		if _, err := tx.Conn().PgConn().CopyFrom(ctx, &copyReader{userID: state.userID.String(), records: records}, statement); err != nil {
			return fmt.Errorf("copy %s: %w", t.name, err)
		}
	}
	return nil
}

// copyReader encodes rows as they are read, so PostgreSQL inserts one part while the next is encoded.
type copyReader struct {
	userID  string
	records []*record
	pending bytes.Buffer
}

func (c *copyReader) Read(destination []byte) (int, error) {
	for ; len(c.records) > 0 && c.pending.Len() < len(destination); c.records = c.records[1:] {
		row := append(append(c.pending.AvailableBuffer(), c.userID...), '\t')
		row = strconv.AppendInt(row, c.records[0].version, 10)
		for _, value := range c.records[0].values {
			row = appendCopyValue(append(row, '\t'), value)
		}
		c.pending.Write(append(row, '\n'))
	}
	return c.pending.Read(destination)
}
