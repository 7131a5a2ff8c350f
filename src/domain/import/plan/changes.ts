import type { RecordDeletion, RecordWrite } from '../../records';
import type { VehiclePlan } from './planImport';

/** Returns the writes of an import, to be saved together. A vehicle comes before its records. */
export function listImportWrites(plans: readonly VehiclePlan[]): RecordWrite[] {
  return plans.flatMap(({ newVehicle, records }): RecordWrite[] => {
    const writes = records.map(({ write }) => write);
    return newVehicle ? [{ table: 'vehicles', record: newVehicle }, ...writes] : writes;
  });
}

/** Deleting a vehicle that the import created also deletes its records. */
export function listUndoDeletions(plans: readonly VehiclePlan[]): RecordDeletion[] {
  return plans.flatMap(({ newVehicle, records }): RecordDeletion[] =>
    newVehicle
      ? [{ table: 'vehicles', deletedId: newVehicle.id }]
      : records.map(({ write }) => ({ table: write.table, deletedId: write.record.id })),
  );
}
