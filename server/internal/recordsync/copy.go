package recordsync

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// The framing of COPY's binary format. pgx.CopyFrom writes the same, but converts each value from a Go type.
const (
	// copyHeader is the signature, no flags and no extension.
	copyHeader  = "PGCOPY\n\xff\r\n\x00" + "\x00\x00\x00\x00" + "\x00\x00\x00\x00"
	copyNull    = "\xff\xff\xff\xff"
	copyTrailer = "\xff\xff"

	typicalCopyRowBytes = 256
)

// copyRecords inserts records into t.
func copyRecords(ctx context.Context, tx pgx.Tx, t *table, userID uuid.UUID, records []*record) error {
	content := append(make([]byte, 0, len(records)*typicalCopyRowBytes), copyHeader...)
	for _, r := range records {
		content = appendCopyRow(content, userID, r)
	}
	content = append(content, copyTrailer...)

	statement := "COPY " + t.sqlName + " (user_id, version, " + t.columnsSQL + ") FROM STDIN (FORMAT binary)"
	if _, err := tx.Conn().PgConn().CopyFrom(ctx, bytes.NewReader(content), statement); err != nil {
		return fmt.Errorf("copy %s: %w", t.name, err)
	}
	return nil
}

//nolint:gosec // The column count and the version are small and positive.
func appendCopyRow(buffer []byte, userID uuid.UUID, r *record) []byte {
	buffer = binary.BigEndian.AppendUint16(buffer, uint16(2+len(r.values)))
	buffer = appendCopyValue(buffer, userID[:])
	buffer = appendCopyValue(buffer, binary.BigEndian.AppendUint64(nil, uint64(r.version)))
	for _, value := range r.values {
		buffer = appendCopyValue(buffer, value)
	}
	return buffer
}

func appendCopyValue(buffer, value []byte) []byte {
	if value == nil {
		return append(buffer, copyNull...)
	}
	return append(binary.BigEndian.AppendUint32(buffer, uint32(len(value))), value...) //nolint:gosec // The body's size bounds the length.
}
