import type { RejectionCode, TableName } from './records';
import {
  applyRecords,
  findStoredVersions,
  isTombstone,
  mapTables,
  type RecordTables,
  type SyncRecord,
  TABLE_NAMES,
} from './recordTable';

/** One queued write or deletion. */
export interface Operation {
  /** Unique within the queue. */
  readonly id: string;
  readonly table: TableName;
  readonly record: SyncRecord;
  /** Set after the server rejected the operation, which is then no longer sent. */
  readonly rejectionCode?: RejectionCode;
}

export const isRejected = (operation: Operation) => operation.rejectionCode !== undefined;

export const isVehicleDeletion = ({ table, record }: Operation) =>
  table === 'vehicles' && isTombstone(record);

function groupRecordsByTable(operations: readonly Operation[]): Record<TableName, SyncRecord[]> {
  const recordsByTable = mapTables<SyncRecord[]>(() => []);
  for (const { table, record } of operations) recordsByTable[table].push(record);
  return recordsByTable;
}

export function applyOperations(
  tables: RecordTables,
  operations: readonly Operation[],
): RecordTables {
  const recordsByTable = groupRecordsByTable(operations);
  return mapTables((table) => applyRecords(tables[table], recordsByTable[table]));
}

/** Returns the versions that `tables` hold of the records of `operations`, by record id. */
export function findOperationTargets(
  tables: RecordTables,
  operations: readonly Operation[],
): Map<string, SyncRecord> {
  const recordsByTable = groupRecordsByTable(operations);
  const targets = new Map<string, SyncRecord>();
  for (const table of TABLE_NAMES) {
    if (recordsByTable[table].length === 0) continue;
    findStoredVersions(tables[table], recordsByTable[table]).forEach((version, id) =>
      targets.set(id, version),
    );
  }
  return targets;
}

/** Whether the vehicle of `record`, or the owner of an attachment, is in `ownerIds`. */
export function isOwnedBy(record: SyncRecord, ownerIds: ReadonlySet<string>): boolean {
  return (
    ('vehicleId' in record && ownerIds.has(record.vehicleId)) ||
    ('ownerId' in record && ownerIds.has(record.ownerId))
  );
}

/** The newest operation of each record, without those under a vehicle whose deletion is queued. */
export function listUnsyncedChanges(queue: readonly Operation[]): Operation[] {
  const latestByRecordId = new Map<string, Operation>();
  for (const operation of queue) latestByRecordId.set(operation.record.id, operation);
  const changes = [...latestByRecordId.values()];
  const deletedVehicleIds = new Set(
    changes.filter(isVehicleDeletion).map(({ record }) => record.id),
  );
  if (deletedVehicleIds.size === 0) return changes;
  return changes.filter(({ record }) => !isOwnedBy(record, deletedVehicleIds));
}
