package recordsync

import (
	"bytes"
	"encoding/binary"
	"math"
	"strconv"
	"time"

	"sijil/server/internal/apitypes"
)

// The encode functions return values in PostgreSQL's binary format, which counts dates and
// timestamps from 2000-01-01T00:00:00Z.
const (
	postgresEpochUnixSeconds      = 946_684_800
	postgresEpochUnixMicroseconds = postgresEpochUnixSeconds * 1_000_000
	secondsPerDay                 = 24 * 60 * 60

	// A numeric has digits in base 10,000, of which two on each side of the point hold every decimal.
	numericBase           = 10_000
	numericFractionPlaces = 8
)

func encodeInteger(value int) []byte {
	return binary.BigEndian.AppendUint32(nil, uint32(value)) //nolint:gosec // Callers check the range.
}

func decodeInteger(column []byte) int {
	return int(int32(binary.BigEndian.Uint32(column))) //nolint:gosec // The column is a signed 32-bit integer.
}

func encodeFloat(value float64) []byte {
	return binary.BigEndian.AppendUint64(nil, math.Float64bits(value))
}

// encodeNumeric takes fraction in units of the last of numericFractionPlaces.
func encodeNumeric(whole, fraction int) []byte {
	const digitCount, firstDigitExponent, positiveSign = 4, 1, 0
	words := [...]int{
		digitCount, firstDigitExponent, positiveSign, numericFractionPlaces,
		whole / numericBase, whole % numericBase, fraction / numericBase, fraction % numericBase,
	}
	column := make([]byte, 0, 2*len(words))
	for _, word := range words {
		column = binary.BigEndian.AppendUint16(column, uint16(word)) //nolint:gosec // Every word is below numericBase.
	}
	return column
}

func encodeDate(midnight time.Time) []byte {
	return encodeInteger(int((midnight.Unix() - postgresEpochUnixSeconds) / secondsPerDay))
}

// encodeTimestamp truncates instant to milliseconds, the precision of the wire format.
func encodeTimestamp(instant time.Time) []byte {
	microseconds := instant.UnixMilli()*1000 - postgresEpochUnixMicroseconds
	return binary.BigEndian.AppendUint64(nil, uint64(microseconds)) //nolint:gosec // The column is a signed 64-bit integer.
}

func decodeTimestamp(column []byte) time.Time {
	microseconds := int64(binary.BigEndian.Uint64(column)) //nolint:gosec // The column is a signed 64-bit integer.
	return time.UnixMicro(microseconds + postgresEpochUnixMicroseconds)
}

func appendTimestampColumn(buffer, column []byte) []byte {
	return apitypes.AppendTimestamp(buffer, decodeTimestamp(column))
}

// appendBooleanColumn takes the column in text format.
func appendBooleanColumn(buffer, column []byte) []byte {
	return strconv.AppendBool(buffer, string(column) == "t")
}

// appendTrimmedDecimal removes the trailing zeros of a numeric column in text format, which always has a point.
func appendTrimmedDecimal(buffer, column []byte) []byte {
	return append(buffer, bytes.TrimSuffix(bytes.TrimRight(column, "0"), []byte("."))...)
}
