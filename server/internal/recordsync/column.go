package recordsync

import (
	"bytes"
	"encoding/binary"
	"strconv"
	"time"

	"sijil/server/internal/apitypes"
)

// A binary timestamptz counts microseconds from 2000-01-01T00:00:00Z.
const postgresEpochUnixMicroseconds = 946_684_800_000_000

func appendTimestampColumn(buffer, column []byte) []byte {
	microseconds := int64(binary.BigEndian.Uint64(column)) //nolint:gosec // The column is a signed 64-bit integer.
	return apitypes.AppendTimestamp(buffer, time.UnixMicro(microseconds+postgresEpochUnixMicroseconds))
}

func appendBooleanColumn(buffer, column []byte) []byte {
	return strconv.AppendBool(buffer, string(column) == "t")
}

// appendTrimmedDecimal removes the trailing zeros of a numeric column, which always has a point.
func appendTrimmedDecimal(buffer, column []byte) []byte {
	return append(buffer, bytes.TrimSuffix(bytes.TrimRight(column, "0"), []byte("."))...)
}

// appendCopyValue appends a column in the text format of COPY. A nil value is NULL.
func appendCopyValue(buffer, value []byte) []byte {
	if value == nil {
		return append(buffer, `\N`...)
	}
	for _, character := range value {
		switch character {
		case '\\':
			buffer = append(buffer, `\\`...)
		case '\t':
			buffer = append(buffer, `\t`...)
		case '\n':
			buffer = append(buffer, `\n`...)
		case '\r':
			buffer = append(buffer, `\r`...)
		default:
			buffer = append(buffer, character)
		}
	}
	return buffer
}
