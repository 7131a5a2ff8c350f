package recordsync

import "sijil/server/internal/apitypes"

// getOwnerKey identifies the record that an attachment belongs to. Its table is nil for other records.
func (r *record) getOwnerKey() recordKey {
	if r.table != attachmentsTable {
		return recordKey{}
	}
	return recordKey{findTable(r.getValue("ownerTable")), r.getID("ownerId")}
}

// findOwner returns nil unless r is an attachment whose owner has been pushed.
func (s *pushState) findOwner(r *record) *record {
	key := r.getOwnerKey()
	return s.current[key.table][key.id]
}

func (s *pushState) hasOwnerOfOtherVehicle(r *record) bool {
	if key := r.getOwnerKey(); key.table == vehiclesTable {
		return key.id != r.getID("vehicleId")
	}
	owner := s.findOwner(r)
	return owner != nil && !owner.isTombstone() && owner.getID("vehicleId") != r.getID("vehicleId")
}

// deleteDependents tombstones the children of a deleted vehicle, or the attachments of an entry.
func (s *pushState) deleteDependents(tombstone *record) {
	for _, dependency := range listDependencies(tombstone.table) {
		for _, r := range s.current[dependency.table] {
			if !r.isTombstone() && dependency.findParentKey(r) == tombstone.getKey() {
				s.writeRecord(newTombstone(r, tombstone))
			}
		}
	}
}

// dependency is a field whose record is deleted along with the record that it refers to.
type dependency struct {
	table     *table
	fieldName string
}

func (d dependency) findParentKey(r *record) recordKey {
	if d.fieldName == "ownerId" {
		return r.getOwnerKey()
	}
	return recordKey{vehiclesTable, r.getID(d.fieldName)}
}

func listDependencies(parent *table) []dependency {
	var dependencies []dependency
	if parent == vehiclesTable {
		for _, t := range allTables {
			if t.isChild() {
				dependencies = append(dependencies, dependency{t, "vehicleId"})
			}
		}
	} else if apitypes.AttachmentOwnerTable(parent.name).Valid() {
		dependencies = append(dependencies, dependency{attachmentsTable, "ownerId"})
	}
	return dependencies
}
