package recordsync

import (
	"bytes"
	"time"

	"github.com/google/uuid"
)

// The first time zone to enter a new year is this far ahead of UTC.
const maxUTCOffset = 14 * time.Hour

// record is one version of a record or a tombstone.
type record struct {
	table *table
	id    uuid.UUID
	// values holds each field of table in its column's binary format, or nil where the field has no value.
	values [][]byte
	// version is the position in the user's sequence of changes, once a push has written the record.
	version int64
}

type recordKey struct {
	table *table
	id    uuid.UUID
}

func newRecord(t *table) *record {
	return &record{table: t, values: make([][]byte, len(t.fields))}
}

// newTombstone returns the tombstone that r leaves when it is deleted along with the record whose
// tombstone is parent. It is never older than r, so a replayed write of r stays superseded.
func newTombstone(r, parent *record) *record {
	tombstone := newRecord(r.table)
	tombstone.id = r.id
	tombstone.values[idIndex] = r.values[idIndex]
	tombstone.values[updatedAtIndex] = parent.values[updatedAtIndex]
	tombstone.values[deletedAtIndex] = parent.values[deletedAtIndex]
	if r.isNewerThan(parent) {
		tombstone.values[updatedAtIndex] = r.values[updatedAtIndex]
	}
	return tombstone
}

func (r *record) getKey() recordKey {
	return recordKey{r.table, r.id}
}

// getValue returns nil if the record has no value for fieldName or its table has no such field.
func (r *record) getValue(fieldName string) []byte {
	if index, ok := r.table.indexByField[fieldName]; ok {
		return r.values[index]
	}
	return nil
}

// getID returns the value of an id field, or uuid.Nil if it has none.
func (r *record) getID(fieldName string) uuid.UUID {
	var id uuid.UUID
	copy(id[:], r.getValue(fieldName))
	return id
}

func (r *record) getUpdatedAt() time.Time {
	return decodeTimestamp(r.values[updatedAtIndex])
}

func (r *record) isTombstone() bool {
	return r.values[deletedAtIndex] != nil
}

func (r *record) isNewerThan(other *record) bool {
	return r.getUpdatedAt().After(other.getUpdatedAt())
}

// hasSameContent reports whether two versions of a record are equal apart from ignoredField.
func (r *record) hasSameContent(other *record, ignoredField string) bool {
	for index := syncFieldCount; index < len(r.values); index++ {
		if r.table.fields[index].name != ignoredField && !bytes.Equal(r.values[index], other.values[index]) {
			return false
		}
	}
	return true
}

// isComplete checks the required fields, and the rules that need more than one field or the clock.
func (r *record) isComplete(now time.Time) bool {
	for index, field := range r.table.fields {
		if field.isRequired && r.values[index] == nil {
			return false
		}
	}
	switch r.table {
	case vehiclesTable:
		return decodeInteger(r.getValue("year")) <= now.UTC().Add(maxUTCOffset).Year()+1
	case remindersTable:
		return r.getValue("dueDate") != nil || r.getValue("dueOdometer") != nil
	default:
		return true
	}
}
