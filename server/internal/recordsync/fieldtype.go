package recordsync

import (
	"bytes"
	"regexp"
	"strconv"
	"time"
	"unicode/utf8"

	"github.com/go-faster/jx"
	"github.com/google/uuid"

	"sijil/server/internal/apitypes"
)

const (
	uuidLength            = 36
	maxDecimal            = 1_000_000
	maxDecimalWholeDigits = 7
	maxTimestampYear      = 9999
)

// fieldType holds the rules of one scalar schema of the contract. A test compares the two.
type fieldType struct {
	jsonType jx.Type
	// parse validates the text of a JSON value and returns the text for its column.
	parse func(text []byte) ([]byte, bool)
	// appendWire converts a column value that PostgreSQL sends in another form than the wire's.
	appendWire func(buffer, column []byte) []byte
	// isBinary requests the column in PostgreSQL's binary format instead of text.
	isBinary bool
}

var (
	idType = newStringType(func(text []byte) bool {
		_, err := uuid.ParseBytes(text)
		return err == nil && len(text) == uuidLength
	})
	dateType = newStringType(func(text []byte) bool {
		_, err := time.Parse(time.DateOnly, string(text))
		return err == nil && string(text) >= "1900-01-01" && string(text) <= "2199-12-31"
	})
	timestampType = fieldType{jsonType: jx.String, parse: parseTimestamp, appendWire: appendTimestampColumn, isBinary: true}
	booleanType   = fieldType{jsonType: jx.Bool, parse: acceptIf(func([]byte) bool { return true }), appendWire: appendBooleanColumn}
	amountType    = fieldType{jsonType: jx.String, parse: newDecimalParser(2)}
	quantityType  = fieldType{jsonType: jx.String, parse: newDecimalParser(6), appendWire: appendTrimmedDecimal}
	odometerType  = newIntegerType(0, 9_999_999)
	shortTextType = newTextType(100)
	longTextType  = newTextType(2000)
	titleType     = newNonBlankTextType(100)
)

func acceptIf(isValid func(text []byte) bool) func([]byte) ([]byte, bool) {
	return func(text []byte) ([]byte, bool) { return text, isValid(text) }
}

func newStringType(isValid func(text []byte) bool) fieldType {
	return fieldType{jsonType: jx.String, parse: acceptIf(isValid)}
}

func newTextType(maxLength int) fieldType {
	return newStringType(func(text []byte) bool { return isStorableText(text, maxLength) })
}

func newNonBlankTextType(maxLength int) fieldType {
	return newStringType(func(text []byte) bool {
		return isStorableText(text, maxLength) && len(bytes.TrimSpace(text)) > 0
	})
}

// isStorableText also refuses invalid UTF-8 and U+0000, on which PostgreSQL aborts the transaction.
func isStorableText(text []byte, maxLength int) bool {
	return utf8.Valid(text) && bytes.IndexByte(text, 0) < 0 && utf8.RuneCount(text) <= maxLength
}

func newPatternType(pattern string) fieldType {
	return newStringType(regexp.MustCompile(pattern).Match)
}

// newEnumType accepts the members of a generated enum.
func newEnumType[Enum interface {
	~string
	Valid() bool
}]() fieldType {
	return newStringType(func(text []byte) bool { return Enum(text).Valid() })
}

func newIntegerType(minimum, maximum int) fieldType {
	return fieldType{jsonType: jx.Number, parse: acceptIf(func(text []byte) bool {
		value, err := strconv.Atoi(string(text))
		return err == nil && value >= minimum && value <= maximum
	})}
}

func newCoordinateType(maxDegrees float64) fieldType {
	return fieldType{jsonType: jx.Number, parse: func(text []byte) ([]byte, bool) {
		degrees, err := strconv.ParseFloat(string(text), 64)
		// Formatted again, because PostgreSQL refuses a literal that underflows, such as 1e-999.
		return strconv.AppendFloat(nil, degrees, 'g', -1, 64), err == nil && degrees >= -maxDegrees && degrees <= maxDegrees
	}}
}

func newDecimalParser(maxPlaces int) func([]byte) ([]byte, bool) {
	return acceptIf(func(text []byte) bool {
		whole, fraction, hasPoint := bytes.Cut(text, []byte("."))
		if !isDigits(whole, maxDecimalWholeDigits) || (hasPoint && !isDigits(fraction, maxPlaces)) {
			return false
		}
		wholeValue, err := strconv.Atoi(string(whole))
		return err == nil && (wholeValue < maxDecimal || wholeValue == maxDecimal && len(bytes.Trim(fraction, "0")) == 0)
	})
}

func isDigits(text []byte, maxCount int) bool {
	for _, character := range text {
		if character < '0' || character > '9' {
			return false
		}
	}
	return len(text) > 0 && len(text) <= maxCount
}

// parseTimestamp returns the instant in the wire format, whose byte order is chronological order.
func parseTimestamp(text []byte) ([]byte, bool) {
	var instant time.Time
	if err := instant.UnmarshalText(text); err != nil {
		return nil, false
	}
	year := instant.UTC().Year()
	return formatTimestamp(instant), year >= 1 && year <= maxTimestampYear
}

func formatTimestamp(instant time.Time) []byte {
	return apitypes.AppendTimestamp(make([]byte, 0, len("2006-01-02T15:04:05.000Z")), instant)
}
