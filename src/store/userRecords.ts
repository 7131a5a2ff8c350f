import type { AuthorizedApiClient } from '../api/client';
import type { Clock } from '../services/platform/platform';
import { openUserStorage, type StorageServices } from '../services/storage/userStorage';
import { loadReplica } from '../services/sync/loadReplica';
import { createSyncEngine } from '../services/sync/syncEngine';
import { startSyncTriggers, type TriggerServices } from '../services/sync/syncTriggers';
import { createRecordsStore, type RecordsStore } from './recordsStore';
import { countChanges, createSyncStore, type SyncStore } from './syncStore';

export interface UserRecordsServices extends StorageServices, TriggerServices {
  clock: Pick<Clock, 'now'>;
}

interface UserRecordsOptions {
  userId: string;
  services: UserRecordsServices;
  api: AuthorizedApiClient;
}

export interface UserRecords {
  records: RecordsStore;
  sync: SyncStore;
  /** Stops syncing and drops every response that arrives later. The files stay. */
  close(): void;
  /** Closes, then deletes the user's records, unsynced changes included, from the device. */
  removeData(): Promise<void>;
}

/** Loads the user's records and starts syncing. Rejects when the queue cannot be read. */
export async function openUserRecords(options: UserRecordsOptions): Promise<UserRecords> {
  const { userId, services, api } = options;
  const storage = openUserStorage(services, userId);
  const { replica, metadata } = await loadReplica(storage);

  const controller = new AbortController();
  const { signal } = controller;
  const engine = createSyncEngine({
    replica,
    metadata,
    storage,
    api,
    clock: services.clock,
    signal,
  });
  const sync = createSyncStore(engine, services.network, signal);
  const requestRound = () => void sync.getState().requestSync();
  const records = createRecordsStore({
    replica,
    getServerTime: engine.getServerTime,
    requestRound,
  });

  const updateCounts = () => sync.setState(countChanges(records.getState().unsyncedChanges));
  updateCounts();
  records.subscribe(updateCounts);
  const unsubscribeNetwork = services.network.subscribe((isOnline) =>
    sync.setState({ isOffline: !isOnline }),
  );
  const stopTriggers = startSyncTriggers(services, api, requestRound);

  function close() {
    controller.abort();
    unsubscribeNetwork();
    stopTriggers();
  }

  return {
    records,
    sync,
    close,
    async removeData() {
      close();
      await storage.remove();
    },
  };
}
