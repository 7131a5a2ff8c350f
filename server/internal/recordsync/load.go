package recordsync

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/entitlement"
)

// lockUserSQL makes a user's pushes run one at a time. Versions therefore commit in order, and the
// vehicle limit holds under concurrent pushes.
const lockUserSQL = "SELECT sync_version, record_count FROM users WHERE id = $1 FOR NO KEY UPDATE"

// limitLockSQL lets PostgreSQL release the lock of an instance that vanished with its connection open.
const limitLockSQL = "SELECT set_config('idle_in_transaction_session_timeout', '60s', true), set_config('statement_timeout', '60s', true)"

// lockAndLoadState locks the user's row, then reads every record that operations can depend on.
func (s *Service) lockAndLoadState(ctx context.Context, tx pgx.Tx, userID uuid.UUID, operations []operation, now time.Time) (*pushState, error) {
	state := newPushState(userID, s.RecordQuota)
	batch := &pgx.Batch{}
	batch.Queue(useIndexesSQL)
	batch.Queue(limitLockSQL)
	// The statements of a batch run in order, so the later ones read what the last holder of the lock wrote.
	batch.Queue(lockUserSQL, userID).QueryRow(func(row pgx.Row) error { return row.Scan(&state.newestVersion, &state.recordCount) })

	referencedIDs, deletedParentIDs := collectIDs(operations)
	for t, ids := range referencedIDs {
		// In index order, consecutive lookups read the same pages.
		slices.SortFunc(ids, func(a, b [16]byte) int { return bytes.Compare(a[:], b[:]) })
		// LIMIT keeps this one index lookup for each id; "id = ANY($2)" can scan all of the user's rows.
		source := "unnest($2::uuid[]) AS ids(requested_id), LATERAL (SELECT ctid, * FROM " + t.sqlName +
			" WHERE user_id = $1 AND id = requested_id LIMIT 1) AS found"
		state.queueLoad(batch, t, source, ids)
	}
	for d, ids := range deletedParentIDs {
		state.queueLoad(batch, d.table, d.table.sqlName+" WHERE user_id = $1 AND "+toSnakeCase(d.fieldName)+" = ANY($2)", ids)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("lock user and load records: %w", err)
	}

	currentEntitlement, err := entitlement.Read(ctx, tx, userID, now)
	if err != nil {
		return nil, err
	}
	state.isPro = currentEntitlement.Tier == apitypes.EntitlementStateTierPro
	if state.isPro {
		return state, nil
	}
	// The free plan's rules rank all of the user's vehicles.
	batch = &pgx.Batch{}
	state.queueLoad(batch, vehiclesTable, "vehicles WHERE user_id = $1 AND deleted_at IS NULL")
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("load vehicles: %w", err)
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
		collect(r.getKey())
		if r.isTombstone() {
			for _, d := range listDependencies(r.table) {
				deletedParentIDs[d] = append(deletedParentIDs[d], r.id)
			}
		} else if r.table.isChild() {
			collect(recordKey{vehiclesTable, r.getID("vehicleId")})
			collect(r.getOwnerKey())
		}
	}
	return referencedIDs, deletedParentIDs
}

// queueLoad makes batch add the rows of t that sourceSQL selects. $1 is the user id, and arguments start at $2.
func (s *pushState) queueLoad(batch *pgx.Batch, t *table, sourceSQL string, arguments ...any) {
	query := batch.Queue("SELECT "+t.columnsSQL+", ctid FROM "+sourceSQL, append([]any{[16]byte(s.userID)}, arguments...)...)
	query.Query(func(rows pgx.Rows) error {
		var location pgtype.TID
		// A nil destination skips its column, whose raw value pgx requests in binary format.
		destinations := append(make([]any, len(t.fields)), &location)
		_, err := pgx.ForEachRow(rows, destinations, func() error {
			stored := newStoredRecord(t, rows.RawValues())
			s.current[t][stored.id] = stored
			s.storedRows[stored.getKey()] = location
			return nil
		})
		return err
	})
}

func newStoredRecord(t *table, columns [][]byte) *record {
	stored := newRecord(t)
	for index := range stored.values {
		stored.values[index] = bytes.Clone(columns[index])
	}
	stored.id = stored.getID("id")
	return stored
}
