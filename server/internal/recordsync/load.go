package recordsync

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/entitlement"
)

// lockUserSQL makes a user's pushes run one at a time. Versions therefore commit in order, and the
// vehicle limit holds under concurrent pushes.
const lockUserSQL = "SELECT sync_version FROM users WHERE id = $1 FOR NO KEY UPDATE"

// limitLockSQL lets PostgreSQL release the lock of an instance that vanished with its connection open.
const limitLockSQL = "SELECT set_config('idle_in_transaction_session_timeout', '60s', true), set_config('statement_timeout', '60s', true)"

// lockAndLoadState locks the user's row, then reads every record that operations can depend on.
func lockAndLoadState(ctx context.Context, tx pgx.Tx, userID uuid.UUID, operations []operation, now time.Time) (*pushState, error) {
	state := newPushState(userID)
	referencedIDs, deletedParentIDs := collectIDs(operations)

	batch := &pgx.Batch{}
	batch.Queue(useIndexesSQL)
	batch.Queue(limitLockSQL)
	batch.Queue(lockUserSQL, userID).QueryRow(func(row pgx.Row) error { return row.Scan(&state.newestVersion) })
	if err := tx.SendBatch(ctx, batch).Close(); errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.AccountDeleted()
	} else if err != nil {
		return nil, fmt.Errorf("lock user: %w", err)
	}

	currentEntitlement, err := entitlement.Read(ctx, tx, userID, now)
	if err != nil {
		return nil, err
	}
	state.isPro = currentEntitlement.Tier == apitypes.EntitlementStateTierPro
	if !state.isPro {
		if err := state.load(ctx, tx, vehiclesTable, "vehicles WHERE user_id = $1 AND deleted_at IS NULL"); err != nil {
			return nil, err
		}
	}

	for t, ids := range referencedIDs {
		// LIMIT keeps this one index lookup for each id; "id = ANY($2)" can scan all of the user's rows.
		source := "unnest($2::uuid[]) AS ids(requested_id), LATERAL (SELECT ctid, * FROM " + t.sqlName +
			" WHERE user_id = $1 AND id = requested_id LIMIT 1) AS found"
		if err := state.load(ctx, tx, t, source, ids); err != nil {
			return nil, err
		}
	}
	for d, ids := range deletedParentIDs {
		source := d.table.sqlName + " WHERE user_id = $1 AND " + toSnakeCase(d.fieldName) + " = ANY($2)"
		if err := state.load(ctx, tx, d.table, source, ids); err != nil {
			return nil, err
		}
	}
	return state, nil
}

// collectIDs returns the ids that operations write or refer to, and the ids whose dependents they
// delete. The ids are plain arrays, which pgx encodes several times faster than uuid.UUID.
func collectIDs(operations []operation) (referencedIDs map[*table][][16]byte, deletedParentIDs map[dependency][][16]byte) {
	referencedIDs, deletedParentIDs = map[*table][][16]byte{}, map[dependency][][16]byte{}
	isCollected := make(map[recordKey]bool, len(operations))
	collect := func(key recordKey) {
		if key.table != nil && !isCollected[key] {
			isCollected[key] = true
			referencedIDs[key.table] = append(referencedIDs[key.table], key.id)
		}
	}
	for _, op := range operations {
		r := op.record
		if r == nil {
			continue
		}
		collect(r.key())
		if r.isTombstone() {
			for _, d := range listDependencies(r.table) {
				deletedParentIDs[d] = append(deletedParentIDs[d], r.id)
			}
		} else if r.table.isChild() {
			collect(recordKey{vehiclesTable, r.idValue("vehicleId")})
			collect(r.ownerKey())
		}
	}
	return referencedIDs, deletedParentIDs
}

// load adds the rows of t that sourceSQL selects. $1 is the user id, and arguments start at $2.
func (s *pushState) load(ctx context.Context, tx pgx.Tx, t *table, sourceSQL string, arguments ...any) error {
	rows, err := tx.Query(ctx, "SELECT "+t.columnsSQL+", ctid FROM "+sourceSQL,
		append([]any{t.resultFormats, s.userID}, arguments...)...)
	if err != nil {
		return fmt.Errorf("load %s: %w", t.name, err)
	}
	var location pgtype.TID
	// A nil destination skips its column, which newStoredRecord reads without conversion.
	destinations := append(make([]any, len(t.fields)), &location)
	_, err = pgx.ForEachRow(rows, destinations, func() error {
		stored := newStoredRecord(t, rows.RawValues())
		s.current[t][stored.id] = stored
		s.storedRows[stored.key()] = location
		return nil
	})
	if err != nil {
		return fmt.Errorf("load %s: %w", t.name, err)
	}
	return nil
}

func newStoredRecord(t *table, columns [][]byte) *record {
	stored := newRecord(t)
	for index, field := range t.fields {
		if columns[index] != nil && field.appendWire != nil {
			stored.values[index] = field.appendWire(nil, columns[index])
		} else {
			stored.values[index] = bytes.Clone(columns[index])
		}
	}
	stored.id = stored.idValue("id")
	return stored
}
