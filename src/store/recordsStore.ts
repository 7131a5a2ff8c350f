import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildHistories, listVehicles } from '../domain/histories';
import { memoizeByReference } from '../domain/memoize';
import { listUnsyncedChanges, type Operation } from '../domain/operations';
import type { RecordChange, Settings, SyncMark, Vehicle, VehicleHistory } from '../domain/records';
import { getGroup, ROOT_GROUP } from '../domain/recordTable';
import type { Replica, ReplicaState } from '../services/sync/replica';

interface VisibleRecords {
  settings: Settings | undefined;
  /** Oldest first, including archived ones. */
  vehicles: readonly Vehicle[];
  /** By vehicle id. A history keeps its identity until its vehicle or its records change. */
  histories: ReadonlyMap<string, VehicleHistory>;
  /** By record id. A record that the server has accepted has no mark. */
  syncMarks: ReadonlyMap<string, SyncMark>;
  /** The newest queued operation of each record, in queue order. */
  unsyncedChanges: readonly Operation[];
}

/** The actions are synchronous. If the write to the device fails, they throw and change nothing. */
export interface RecordsState extends VisibleRecords {
  /** Saves all of `changes` or none. */
  saveChanges(changes: readonly RecordChange[]): void;
  /** Sends rejected changes again, with the rejected entries and photos that they own. */
  retryChanges(operationIds: readonly string[]): void;
  discardChanges(operationIds: readonly string[]): void;
}

export type RecordsStore = StoreApi<RecordsState>;

interface RecordsStoreOptions {
  replica: Replica;
  getServerTime(): number;
  requestRound(): void;
}

const PENDING_MARK: SyncMark = { status: 'pending' };

const summarizeQueue = memoizeByReference((queue: readonly Operation[]) => {
  const unsyncedChanges = listUnsyncedChanges(queue);
  const syncMarks = new Map<string, SyncMark>();
  for (const { record, rejectionCode: code } of unsyncedChanges) {
    syncMarks.set(record.id, code ? { status: 'rejected', code } : PENDING_MARK);
  }
  return { unsyncedChanges, syncMarks };
});

function selectVisibleRecords(
  { visibleTables, queue }: ReplicaState,
  previous?: VisibleRecords,
): VisibleRecords {
  const vehicles = listVehicles(visibleTables, previous?.vehicles);
  return {
    settings: getGroup(visibleTables, 'settings', ROOT_GROUP)[0],
    vehicles,
    histories: buildHistories(visibleTables, vehicles, previous?.histories),
    ...summarizeQueue(queue),
  };
}

export function createRecordsStore(options: RecordsStoreOptions): RecordsStore {
  const { replica, getServerTime, requestRound } = options;
  const store = createStore<RecordsState>(() => ({
    ...selectVisibleRecords(replica.getState()),
    saveChanges(changes) {
      if (changes.length === 0) return;
      replica.saveChanges(changes, getServerTime());
      requestRound();
    },
    retryChanges(operationIds) {
      if (operationIds.length === 0) return;
      replica.retryChanges(operationIds);
      requestRound();
    },
    discardChanges: replica.discardChanges,
  }));
  replica.subscribe((state) => store.setState((previous) => selectVisibleRecords(state, previous)));
  return store;
}
