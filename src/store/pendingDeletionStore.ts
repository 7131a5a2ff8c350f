import { createStore, type StoreApi } from 'zustand';

import { listDeletionChanges } from '../domain/deletion';
import type { ChildTable, RecordChange, VehicleHistory } from '../domain/records';
import type { AppLifecycle } from '../services/platform/platform';

const UNDO_TIMEOUT_MS = 5000;

export interface PendingDeletion {
  table: ChildTable;
  vehicleId: string;
  recordId: string;
  /** Shown beside Undo. */
  message: string;
}

export interface PendingDeletionState {
  /** Oldest first. Lists hide these records, which are still stored. */
  deletions: readonly PendingDeletion[];
  /** The last deletion that could not be saved. Its record is visible again. */
  failedDeletion: PendingDeletion | undefined;
  scheduleDeletion: (deletion: PendingDeletion) => void;
  undoDeletion: (deletion: PendingDeletion) => void;
  /** Saves every pending deletion now. */
  flushDeletions: () => void;
  /** Flushes, so it must run while the records store is open. */
  close: () => void;
}

export type PendingDeletionStore = StoreApi<PendingDeletionState>;

interface Dependencies {
  appLifecycle: AppLifecycle;
  records: {
    getState: () => {
      histories: ReadonlyMap<string, VehicleHistory>;
      saveChanges: (changes: readonly RecordChange[]) => void;
    };
  };
}

/** Saves each deletion after `UNDO_TIMEOUT_MS`, or as soon as the app leaves the foreground. */
export function createPendingDeletionStore({
  appLifecycle,
  records,
}: Dependencies): PendingDeletionStore {
  const timers = new Map<PendingDeletion, ReturnType<typeof setTimeout>>();
  const unsubscribe = appLifecycle.subscribe((state) => {
    if (state !== 'active') flushDeletions();
  });

  const store = createStore<PendingDeletionState>(() => ({
    deletions: [],
    failedDeletion: undefined,
    scheduleDeletion,
    undoDeletion: removeDeletion,
    flushDeletions,
    close: () => {
      unsubscribe();
      flushDeletions();
    },
  }));

  function scheduleDeletion(deletion: PendingDeletion) {
    if (store.getState().deletions.some(({ recordId }) => recordId === deletion.recordId)) return;
    const timer = setTimeout(() => saveDeletion(deletion), UNDO_TIMEOUT_MS);
    timers.set(deletion, timer);
    store.setState({ deletions: [...timers.keys()], failedDeletion: undefined });
  }

  function removeDeletion(deletion: PendingDeletion) {
    clearTimeout(timers.get(deletion));
    timers.delete(deletion);
    store.setState({ deletions: [...timers.keys()] });
  }

  function saveDeletion(deletion: PendingDeletion) {
    const { histories, saveChanges } = records.getState();
    const history = histories.get(deletion.vehicleId);
    try {
      if (history) saveChanges(listDeletionChanges(history, deletion.table, deletion.recordId));
    } catch {
      store.setState({ failedDeletion: deletion });
    }
    removeDeletion(deletion);
  }

  function flushDeletions() {
    store.getState().deletions.forEach(saveDeletion);
  }

  return store;
}
