package recordsync

import (
	"sijil/server/internal/apitypes"
)

const notRejected apitypes.RejectionCode = ""

// applyOperation decides one operation. Last write wins comes before every other rule, and a tie goes to the
// stored version, so a replayed operation is superseded and never an error.
func (s *pushState) applyOperation(op operation) apitypes.OperationResult {
	incoming := op.record
	if incoming == nil {
		return newRejection(op, apitypes.RejectionCodeValidationFailed)
	}
	stored := s.current[incoming.table][incoming.id]
	if stored != nil && !incoming.isNewerThan(stored) {
		return apitypes.OperationResult{ID: op.id, Status: apitypes.OperationResultStatusSuperseded}
	}
	if !op.hasValidContent {
		return newRejection(op, apitypes.RejectionCodeValidationFailed)
	}
	if code := s.checkWrite(incoming, stored); code != notRejected {
		return newRejection(op, code)
	}
	if stored == nil && s.recordCount >= s.recordQuota {
		return newRejection(op, apitypes.RejectionCodeQuotaExceeded)
	}

	if owner := s.findOwner(incoming); owner != nil && owner.isTombstone() {
		// Another device deleted the entry while this one added a photo to it.
		s.writeRecord(newTombstone(incoming, owner))
		return apitypes.OperationResult{ID: op.id, Status: apitypes.OperationResultStatusSuperseded}
	}
	s.writeRecord(incoming)
	if incoming.isTombstone() {
		s.deleteDependents(incoming)
	}
	return apitypes.OperationResult{ID: op.id, Status: apitypes.OperationResultStatusApplied}
}

func newRejection(op operation, code apitypes.RejectionCode) apitypes.OperationResult {
	return apitypes.OperationResult{ID: op.id, Status: apitypes.OperationResultStatusRejected, Code: &code}
}

// checkWrite applies the rules that depend on other records. stored is nil for an unknown id.
func (s *pushState) checkWrite(incoming, stored *record) apitypes.RejectionCode {
	switch {
	case incoming.table == settingsTable:
		if incoming.id != s.userID || incoming.isTombstone() {
			return apitypes.RejectionCodeValidationFailed
		}
		return notRejected
	case incoming.isTombstone():
		return notRejected
	case incoming.table == vehiclesTable:
		return s.checkVehicleWrite(incoming, stored)
	default:
		return s.checkChildWrite(incoming, stored)
	}
}

func (s *pushState) checkVehicleWrite(incoming, stored *record) apitypes.RejectionCode {
	switch {
	case stored == nil && !s.canAddVehicle():
		return apitypes.RejectionCodeLimitReached
	case stored == nil:
		return notRejected
	case stored.isTombstone():
		return apitypes.RejectionCodeVehicleDeleted
	case s.isReadOnly(stored) && !incoming.hasSameContent(stored, "archivedAt"):
		return apitypes.RejectionCodeVehicleReadOnly
	default:
		return notRejected
	}
}

func (s *pushState) checkChildWrite(incoming, stored *record) apitypes.RejectionCode {
	vehicle := s.current[vehiclesTable][incoming.getID("vehicleId")]
	isNew := stored == nil || stored.isTombstone()
	switch {
	case vehicle == nil:
		return apitypes.RejectionCodeVehicleNotFound
	case vehicle.isTombstone():
		return apitypes.RejectionCodeVehicleDeleted
	case !isNew && stored.getID("vehicleId") != vehicle.id, s.hasOwnerOfOtherVehicle(incoming):
		return apitypes.RejectionCodeValidationFailed
	case s.isReadOnly(vehicle):
		return apitypes.RejectionCodeVehicleReadOnly
	case incoming.table == attachmentsTable && isNew && !s.isPro:
		return apitypes.RejectionCodeProRequired
	default:
		return notRejected
	}
}
