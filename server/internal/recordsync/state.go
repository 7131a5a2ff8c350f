package recordsync

import (
	"bytes"
	"cmp"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"sijil/server/internal/entitlement"
)

// pushState is the part of a user's data that a push can read or change. The operations apply to it
// in memory, so the number of statements does not depend on the number of operations.
type pushState struct {
	userID uuid.UUID
	isPro  bool
	// newestVersion is the user's highest version, including the changes of this push.
	newestVersion int64
	// recordCount is the number of the user's records and tombstones, including those of this push.
	recordCount int
	recordQuota int
	// storedRows locates the loaded records in their tables.
	storedRows map[recordKey]pgtype.TID

	// current holds the newest version of each record, and changes every write in order.
	current map[*table]map[uuid.UUID]*record
	changes []*record
	// rankedVehicles caches rankLiveVehicles until a vehicle changes.
	rankedVehicles []*record
}

func newPushState(userID uuid.UUID, recordQuota int) *pushState {
	state := &pushState{
		userID:      userID,
		recordQuota: recordQuota,
		storedRows:  map[recordKey]pgtype.TID{},
		current:     map[*table]map[uuid.UUID]*record{},
	}
	for _, t := range allTables {
		state.current[t] = map[uuid.UUID]*record{}
	}
	return state
}

func (s *pushState) writeRecord(r *record) {
	if s.current[r.table][r.id] == nil {
		s.recordCount++
	}
	s.newestVersion++
	r.version = s.newestVersion
	s.current[r.table][r.id] = r
	s.changes = append(s.changes, r)
	if r.table == vehiclesTable {
		s.rankedVehicles = nil
	}
}

// rankLiveVehicles returns the vehicles that are not deleted: unarchived first, then oldest, then by
// id. Devices use the same order.
func (s *pushState) rankLiveVehicles() []*record {
	if s.rankedVehicles != nil {
		return s.rankedVehicles
	}
	for _, vehicle := range s.current[vehiclesTable] {
		if !vehicle.isTombstone() {
			s.rankedVehicles = append(s.rankedVehicles, vehicle)
		}
	}
	slices.SortFunc(s.rankedVehicles, func(a, b *record) int {
		return cmp.Or(
			cmp.Compare(rankArchived(a), rankArchived(b)),
			decodeTimestamp(a.getValue("createdAt")).Compare(decodeTimestamp(b.getValue("createdAt"))),
			bytes.Compare(a.id[:], b.id[:]),
		)
	})
	return s.rankedVehicles
}

func rankArchived(vehicle *record) int {
	if vehicle.getValue("archivedAt") == nil {
		return 0
	}
	return 1
}

func (s *pushState) canAddVehicle() bool {
	return s.isPro || len(s.rankLiveVehicles()) < entitlement.FreeVehicleLimit
}

func (s *pushState) isReadOnly(vehicle *record) bool {
	return !s.isPro && slices.Index(s.rankLiveVehicles(), vehicle) >= entitlement.FreeVehicleLimit
}
