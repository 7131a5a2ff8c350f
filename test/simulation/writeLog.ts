import type { OperationResult } from '../../src/api/sync';
import { isRejected, type Operation } from '../../src/domain/operations';
import { isTombstone, type SyncRecord } from '../../src/domain/recordTable';
import type { StoredRecord } from './account';
import type { Device } from './device';

/** A change whose save returned, so the user believes that it is safe. */
interface SavedWrite {
  device: Device;
  operationId: string;
  /** As last sent, since a correction for clock skew changes `updatedAt`. */
  record: SyncRecord;
  /** What the user saw of the record when changing it. */
  replaced: SyncRecord | undefined;
  wasApplied: boolean;
  wasDiscarded: boolean;
  /** The device's files were removed after the save. */
  wasSignedOut: boolean;
}

const getVehicleId = (record: SyncRecord) => ('vehicleId' in record ? record.vehicleId : undefined);

/** The server can add fields with defaults, so this compares the fields of `saved`. */
function hasSameContent(saved: SyncRecord, stored: SyncRecord): boolean {
  if (isTombstone(saved) || isTombstone(stored)) return isTombstone(saved) && isTombstone(stored);
  const storedValues = new Map(Object.entries(stored));
  return Object.entries(saved).every(
    ([field, value]) => field === 'updatedAt' || storedValues.get(field) === value,
  );
}

/** What the users of one account's devices saved, kept apart from the code under test. */
export class WriteLog {
  private readonly writes: SavedWrite[] = [];
  private readonly misordered: SyncRecord[] = [];

  addSave(device: Device, { id, record }: Operation, replaced: SyncRecord | undefined) {
    const flags = { wasApplied: false, wasDiscarded: false, wasSignedOut: false };
    this.writes.push({ device, operationId: id, record, replaced, ...flags });
  }

  addPush(device: Device, operations: readonly Operation[], results: OperationResult[] = []) {
    const resultsById = new Map(results.map((result) => [result.id, result]));
    const pushed = operations.map(({ id, record }) => {
      // A relaunch can reuse the id of an operation that has left the queue.
      const write = this.listWrites(record.id)
        .filter((candidate) => candidate.device === device && candidate.operationId === id)
        .at(-1);
      if (!write) throw new Error(`operation ${id} of record ${record.id} was never saved`);
      write.record = record;
      write.wasApplied ||= resultsById.get(id)?.status === 'applied';
      return write;
    });

    for (const write of pushed) {
      const isOrphan = resultsById.get(write.operationId)?.code === 'VEHICLE_NOT_FOUND';
      if (isOrphan && this.followsAppliedVehicle(write)) this.misordered.push(write.record);
    }
  }

  addDiscard(device: Device, recordId: string) {
    for (const write of this.writes) {
      const isAffected = write.record.id === recordId || getVehicleId(write.record) === recordId;
      write.wasDiscarded ||= isAffected && write.device === device;
    }
  }

  addSignOut(device: Device) {
    for (const write of this.writes) write.wasSignedOut ||= write.device === device;
  }

  /** The device's own writes that it no longer shows, although nobody deleted or replaced them. */
  findVanishedWrites(device: Device, visible: ReadonlyMap<string, SyncRecord>): SyncRecord[] {
    const hasDeletion = (id: string) =>
      this.listWrites(id).some(({ record }) => isTombstone(record));
    const hasVanished = ({ record, replaced }: SavedWrite) => {
      const shown = visible.get(record.id);
      if (shown) return replaced !== undefined && hasSameContent(replaced, shown);
      // A crash can fall between the files that hold a vehicle's tombstone and those of its entries.
      const vehicleId = getVehicleId(record);
      const isVehicleGone = vehicleId && (hasDeletion(vehicleId) || !visible.has(vehicleId));
      return !hasDeletion(record.id) && !isVehicleGone;
    };
    return this.writes
      .filter((write) => write.device === device && !write.wasDiscarded && !write.wasSignedOut)
      .filter(hasVanished)
      .map(({ record }) => record);
  }

  /** Requires every device to have synced this account. Returns one message per violation. */
  findViolations(serverRecords: ReadonlyMap<string, StoredRecord>): string[] {
    const getStored = (id: string) => serverRecords.get(id)?.record;
    const lost = this.writes
      .filter((write) => !this.isAccountedFor(write, getStored))
      .map(({ record }) => ({ problem: 'lost write', record, stored: getStored(record.id) }));
    const unexplained = [...serverRecords.values()]
      .filter(({ table, record }) => table !== 'settings' && !this.isExplained(record, getStored))
      .map(({ record }) => ({ problem: 'unexplained server record', record }));
    const misordered = this.misordered.map((record) => ({
      problem: 'sent before its vehicle',
      record,
    }));
    return [...lost, ...unexplained, ...misordered].map((violation) => JSON.stringify(violation));
  }

  private listWrites(recordId: string) {
    return this.writes.filter(({ record }) => record.id === recordId);
  }

  private followsAppliedVehicle(write: SavedWrite) {
    const { device, record } = write;
    const vehicleId = getVehicleId(record);
    return this.writes
      .slice(0, this.writes.indexOf(write))
      .some(
        (other) => other.device === device && other.record.id === vehicleId && other.wasApplied,
      );
  }

  private isVehicleDeleted(recordId: string, getStored: (id: string) => SyncRecord | undefined) {
    const records = this.listWrites(recordId).map(({ record }) => record);
    const [vehicleId = recordId] = records.flatMap((record) =>
      'vehicleId' in record ? [record.vehicleId] : [],
    );
    const vehicle = getStored(vehicleId);
    return vehicle !== undefined && isTombstone(vehicle);
  }

  private isAccountedFor(write: SavedWrite, getStored: (id: string) => SyncRecord | undefined) {
    const { device, record, replaced } = write;
    const stored = getStored(record.id);
    if (stored && hasSameContent(record, stored)) return true;
    if (this.isVehicleDeleted(record.id, getStored)) return true;

    const isReverted = stored && replaced && hasSameContent(replaced, stored);
    if (stored && stored.updatedAt >= record.updatedAt && !isReverted) return true;

    const isShownAsRejected = device.records.unsyncedChanges.some(
      (change) => change.record.id === record.id && isRejected(change),
    );
    return !write.wasApplied && (isShownAsRejected || write.wasDiscarded);
  }

  /** Whether a user saved `stored`, and, for a live record, no applied deletion forbids it. */
  private isExplained(stored: SyncRecord, getStored: (id: string) => SyncRecord | undefined) {
    const writes = this.listWrites(stored.id);
    const isSaved = writes.some(({ record }) => hasSameContent(record, stored));
    const isVehicleDeleted = this.isVehicleDeleted(stored.id, getStored);
    if (isTombstone(stored))
      return isSaved || ('vehicleId' in (writes[0]?.record ?? {}) && isVehicleDeleted);

    const isFinal = ({ updatedAt }: SyncRecord) =>
      'nickname' in stored || updatedAt >= stored.updatedAt;
    const hasReturned = writes.some(
      ({ record, wasApplied }) => wasApplied && isTombstone(record) && isFinal(record),
    );
    return isSaved && !isVehicleDeleted && !hasReturned;
  }
}
