package recordsync

import (
	"bytes"
	"math"
	"regexp"
	"strconv"
	"time"
	"unicode/utf8"

	"github.com/go-faster/jx"
	"github.com/google/uuid"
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
	// parse validates the text of a JSON value and returns it in its column's binary format.
	parse func(text []byte) ([]byte, bool)
	// appendWire converts a pulled column whose value differs from the wire's text.
	appendWire func(buffer, column []byte) []byte
	// isPulledAsBinary makes a pull request the column in binary format instead of text.
	isPulledAsBinary bool
}

var (
	idType        = fieldType{jsonType: jx.String, parse: parseID}
	dateType      = fieldType{jsonType: jx.String, parse: parseDate}
	timestampType = fieldType{jsonType: jx.String, parse: parseTimestamp, appendWire: appendTimestampColumn, isPulledAsBinary: true}
	booleanType   = fieldType{jsonType: jx.Bool, parse: parseBoolean, appendWire: appendBooleanColumn}
	amountType    = fieldType{jsonType: jx.String, parse: newDecimalParser(2)}
	quantityType  = fieldType{jsonType: jx.String, parse: newDecimalParser(6), appendWire: appendTrimmedDecimal}
	odometerType  = newIntegerType(0, 9_999_999)
	shortTextType = newTextType(100)
	longTextType  = newTextType(2000)
	titleType     = newNonBlankTextType(100)
)

// newStringType serves text columns, whose binary format is the text itself.
func newStringType(isValid func(text []byte) bool) fieldType {
	return fieldType{jsonType: jx.String, parse: func(text []byte) ([]byte, bool) { return text, isValid(text) }}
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
	return fieldType{jsonType: jx.Number, parse: func(text []byte) ([]byte, bool) {
		value, err := strconv.Atoi(string(text))
		return encodeInteger(value), err == nil && value >= minimum && value <= maximum
	}}
}

func newCoordinateType(maxDegrees float64) fieldType {
	return fieldType{jsonType: jx.Number, parse: func(text []byte) ([]byte, bool) {
		degrees, err := strconv.ParseFloat(string(text), 64)
		return encodeFloat(degrees), err == nil && math.Abs(degrees) <= maxDegrees
	}}
}

func newDecimalParser(maxPlaces int) func([]byte) ([]byte, bool) {
	return func(text []byte) ([]byte, bool) {
		wholeText, fractionText, hasPoint := bytes.Cut(text, []byte("."))
		whole, isWholeValid := parseDigits(wholeText, maxDecimalWholeDigits)
		fraction, isFractionValid := parseDigits(fractionText, maxPlaces)
		if !isWholeValid || (hasPoint && !isFractionValid) {
			return nil, false
		}
		for range numericFractionPlaces - len(fractionText) {
			fraction *= 10
		}
		return encodeNumeric(whole, fraction), whole < maxDecimal || whole == maxDecimal && fraction == 0
	}
}

// parseDigits accepts from 1 to maxCount ASCII digits.
func parseDigits(text []byte, maxCount int) (value int, isValid bool) {
	for _, character := range text {
		if character < '0' || character > '9' {
			return 0, false
		}
		value = value*10 + int(character-'0')
	}
	return value, len(text) > 0 && len(text) <= maxCount
}

func parseID(text []byte) ([]byte, bool) {
	id, err := uuid.ParseBytes(text)
	return id[:], err == nil && len(text) == uuidLength
}

func parseBoolean(text []byte) ([]byte, bool) {
	if string(text) == "true" {
		return []byte{1}, true
	}
	return []byte{0}, true
}

func parseDate(text []byte) ([]byte, bool) {
	midnight, err := time.Parse(time.DateOnly, string(text))
	return encodeDate(midnight), err == nil && string(text) >= "1900-01-01" && string(text) <= "2199-12-31"
}

func parseTimestamp(text []byte) ([]byte, bool) {
	var instant time.Time
	err := instant.UnmarshalText(text)
	year := instant.UTC().Year()
	return encodeTimestamp(instant), err == nil && year >= 1 && year <= maxTimestampYear
}
