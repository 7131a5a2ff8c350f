package recordsync

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/go-faster/jx"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
)

const (
	// PageRecordCount is the most records in one page of a pull.
	PageRecordCount = 10_000
	// A page also ends with the record that takes it past this size.
	pageBytes          = 4 << 20
	typicalRecordBytes = 512
)

// Pull returns a PullResponse body with the records of a table that changed after the cursor since,
// which is empty for a first pull.
func (s *Service) Pull(ctx context.Context, userID uuid.UUID, tableName, since string) ([]byte, error) {
	t := findTable([]byte(tableName))
	if t == nil {
		return nil, apperror.Invalid("table is not one of the synced tables")
	}

	var page []byte
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		start, err := resolveCursor(ctx, tx, userID, since)
		if err != nil {
			return err
		}
		// A push commits whole and in version order, so no change can appear below the page's cursor.
		rows, err := tx.Query(ctx, "SELECT "+t.columnsSQL+", version FROM "+t.sqlName+
			" WHERE user_id = $1 AND version > $2 AND version > 0 ORDER BY version LIMIT $3",
			t.pullFormats, userID, start.version, PageRecordCount+1)
		if err != nil {
			return err
		}
		page, err = encodePage(t, rows, start)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("pull %s: %w", t.name, err)
	}
	return page, nil
}

// resolveCursor returns the position that since names in the current epoch.
func resolveCursor(ctx context.Context, tx pgx.Tx, userID uuid.UUID, since string) (cursor, error) {
	var newest cursor
	batch := &pgx.Batch{}
	batch.Queue("SELECT epoch, sync_version FROM sync_epoch, users WHERE id = $1", userID).
		QueryRow(func(row pgx.Row) error { return row.Scan(&newest.epoch, &newest.version) })
	batch.Queue(useIndexesSQL)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return cursor{}, fmt.Errorf("read sync epoch: %w", err)
	}

	if since == "" {
		return cursor{epoch: newest.epoch}, nil
	}
	start, err := parseCursor(since)
	if err != nil {
		return cursor{}, err
	}
	// A version beyond the newest also means that the database was restored from a backup.
	if start.epoch != newest.epoch || start.version > newest.version {
		return cursor{}, apperror.New(apitypes.ErrorCodeCursorExpired, "since was issued before the database was restored")
	}
	return start, nil
}

func encodePage(t *table, rows pgx.Rows, start cursor) ([]byte, error) {
	defer rows.Close()
	end, hasMore := start, false
	encoder := recordEncoder{table: t}
	encoder.RawStr(`{"records":[`)
	for recordCount := 0; rows.Next(); recordCount++ {
		if hasMore = recordCount == PageRecordCount || len(encoder.Buf) > pageBytes; hasMore {
			break
		}
		if recordCount > 0 {
			encoder.Comma()
		}
		columns := rows.RawValues()
		encoder.encodeRecord(columns)
		var err error
		if end.version, err = strconv.ParseInt(string(columns[len(t.fields)]), 10, 64); err != nil {
			return nil, fmt.Errorf("parse version: %w", err)
		}
	}
	if err := rows.Err(); err != nil {
		return nil, fmt.Errorf("read rows: %w", err)
	}
	return fmt.Appendf(encoder.Buf, `],"cursor":%q,"hasMore":%t}`, end, hasMore), nil
}

// recordEncoder writes rows of a table as JSON objects, without a Go value for each record.
type recordEncoder struct {
	jx.Writer

	table   *table
	scratch []byte
}

func (e *recordEncoder) encodeRecord(columns [][]byte) {
	// Doubling copies a large page far less often than the 25% steps in which append grows it.
	if cap(e.Buf)-len(e.Buf) < typicalRecordBytes {
		e.Buf = slices.Grow(e.Buf, len(e.Buf)+typicalRecordBytes)
	}
	e.ObjStart()
	for index := range e.table.fields {
		field, text := &e.table.fields[index], columns[index]
		if text == nil {
			continue
		}
		if index != idIndex {
			e.Comma()
		}
		e.RawStr(field.jsonKey)
		if field.appendWire != nil {
			e.scratch = field.appendWire(e.scratch[:0], text)
			text = e.scratch
		}
		if field.jsonType == jx.String {
			e.ByteStr(text)
		} else {
			e.Raw(text)
		}
	}
	e.ObjEnd()
}
