package recordsync

import (
	"errors"
	"io"
	"time"
	"unicode/utf8"

	"github.com/go-faster/jx"

	"sijil/server/internal/apperror"
)

const (
	maxOperationCount    = 1000
	maxOperationIDLength = 100
)

var errTooManyOperations = errors.New("too many operations")

type operation struct {
	id string
	// record is nil if the operation's id or table, or one of the record's sync fields, is invalid.
	record *record
	// hasValidContent is separate from that, because last write wins is checked before validation.
	hasValidContent bool
}

// decodeOperations fails only if body as a whole is unusable. The operations refer to body's bytes.
func decodeOperations(body []byte, now time.Time) ([]operation, error) {
	var operations []operation
	decoder := jx.DecodeBytes(body)
	err := decoder.ObjBytes(func(d *jx.Decoder, key []byte) error {
		if string(key) != "operations" {
			return d.Skip()
		}
		operations = []operation{}
		return d.Arr(func(d *jx.Decoder) error {
			if len(operations) == maxOperationCount {
				return errTooManyOperations
			}
			decoded, err := decodeOperation(d, now)
			operations = append(operations, decoded)
			return err
		})
	})
	if errors.Is(err, errTooManyOperations) {
		return nil, apperror.Invalid("operations has more than %d items", maxOperationCount)
	}
	if err != nil || operations == nil || !errors.Is(decoder.Skip(), io.EOF) {
		return nil, apperror.Invalid("the request body is not a JSON object with an operations array")
	}
	return operations, nil
}

// decodeOperation fails only on a JSON syntax error.
func decodeOperation(d *jx.Decoder, now time.Time) (operation, error) {
	if d.Next() != jx.Object {
		return operation{}, d.Skip()
	}
	var decoded operation
	var t *table
	var recordJSON []byte
	err := d.ObjBytes(func(d *jx.Decoder, key []byte) (err error) {
		if string(key) == "record" && t != nil && d.Next() == jx.Object {
			decoded.record, decoded.hasValidContent, err = decodeRecord(d, t, now)
			return err
		}
		jsonType, text, err := decodeValue(d)
		switch {
		case string(key) == "id" && jsonType == jx.String:
			decoded.id = string(text)
		case string(key) == "table" && jsonType == jx.String:
			t = findTable(text)
		case string(key) == "record" && jsonType == jx.Object:
			recordJSON = text
		}
		return err
	})
	// A record that precedes its table takes a second pass.
	if err == nil && t != nil && recordJSON != nil {
		decoded.record, decoded.hasValidContent, err = decodeRecord(jx.DecodeBytes(recordJSON), t, now)
	}
	if decoded.id == "" || utf8.RuneCountInString(decoded.id) > maxOperationIDLength {
		decoded.record = nil
	}
	return decoded, err
}

// decodeRecord returns a nil record if id, updatedAt or deletedAt is invalid.
func decodeRecord(d *jx.Decoder, t *table, now time.Time) (decoded *record, hasValidContent bool, err error) {
	decoded = newRecord(t)
	firstInvalidIndex := len(t.fields)
	err = d.ObjBytes(func(d *jx.Decoder, key []byte) error {
		jsonType, text, err := decodeValue(d)
		index, isKnown := t.indexByField[string(key)]
		if err != nil || !isKnown || jsonType == jx.Null {
			return err
		}
		if value, ok := t.fields[index].parse(text); ok && jsonType == t.fields[index].jsonType {
			decoded.values[index] = value
		} else {
			firstInvalidIndex = min(firstInvalidIndex, index)
		}
		return nil
	})
	if err != nil || firstInvalidIndex < syncFieldCount || decoded.values[idIndex] == nil || decoded.values[updatedAtIndex] == nil {
		return nil, false, err
	}

	decoded.id = decoded.getID("id")
	if decoded.isTombstone() {
		clear(decoded.values[syncFieldCount:])
		return decoded, true, nil
	}
	return decoded, firstInvalidIndex == len(t.fields) && decoded.isComplete(now), nil
}

// decodeValue returns the content of a string, and the source text of any other value.
func decodeValue(d *jx.Decoder) (jsonType jx.Type, text []byte, err error) {
	if jsonType = d.Next(); jsonType == jx.String {
		text, err = d.StrBytes()
	} else {
		text, err = d.Raw()
	}
	return jsonType, text, err
}
