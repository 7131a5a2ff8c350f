import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '../api/apiError';
import type { ApiClient } from '../api/client';
import { downloadPhoto, uploadPhoto } from '../api/photos';
import { isTombstone } from '../domain/recordTable';
import { openPhotoLibrary, type PhotoLocation } from '../services/photos/photoLibrary';
import type { Services } from '../services/services';
import { createRoundScheduler } from '../services/sync/roundScheduler';
import type { RecordsStore } from './recordsStore';
import type { SyncStore } from './syncStore';

export type UploadRefusal = 'quotaExceeded' | 'refused';

export interface PhotoState {
  /** By attachment id. An attachment without an entry is not downloaded yet. */
  locations: ReadonlyMap<string, PhotoLocation>;
  /** Pending photos that the server refused. They stay on the device. */
  refusals: ReadonlyMap<string, UploadRefusal>;
  getUri: (attachmentId: string, location: PhotoLocation) => string;
  /** Stores a picked photo, before its attachment record is saved. Throws if the write fails. */
  addPhoto: (attachmentId: string, sourceUri: string) => void;
  /** Resolves when a transfer that started after this call has ended. */
  requestTransfer: () => Promise<void>;
  close: () => void;
}

export type PhotoStore = StoreApi<PhotoState>;

interface PhotoStoreOptions {
  userId: string;
  services: Pick<Services, 'photoFiles' | 'network'>;
  api: ApiClient;
  records: RecordsStore;
  sync: SyncStore;
}

/** After each sync round, makes the device's photo files match the attachment records. */
export function createPhotoStore(options: PhotoStoreOptions): PhotoStore {
  const { userId, services, api, records, sync } = options;
  const library = openPhotoLibrary(services.photoFiles, userId);
  const controller = new AbortController();
  /** Added photos whose attachment record has not appeared yet. */
  const unsavedIds = new Set<string>();

  const store = createStore<PhotoState>(() => ({
    locations: library.readLocations(),
    refusals: new Map(),
    getUri: library.getUri,
    addPhoto: (attachmentId, sourceUri) => {
      library.addPending(attachmentId, sourceUri);
      unsavedIds.add(attachmentId);
      setLocation(attachmentId, 'pending');
    },
    requestTransfer: createRoundScheduler({
      runRound: transferPhotos,
      isOnline: () => services.network.isOnline(),
      onPhaseChange: () => undefined,
      signal: controller.signal,
    }),
    close: () => controller.abort(),
  }));

  function setLocation(id: string, location: PhotoLocation | undefined) {
    const locations = new Map(store.getState().locations);
    if (location) locations.set(id, location);
    else locations.delete(id);
    store.setState({ locations });
  }

  function deleteUnusedPhotos(attachmentIds: ReadonlySet<string>) {
    const { syncMarks } = records.getState();
    for (const [id, location] of store.getState().locations) {
      if (attachmentIds.has(id) || syncMarks.has(id)) {
        unsavedIds.delete(id);
      } else if (!unsavedIds.has(id)) {
        library.deletePhoto(id, location);
        setLocation(id, undefined);
        // The deletion frees quota.
        store.setState({ refusals: new Map() });
      }
    }
  }

  /**
   * An attachment is never edited, so a second write of it returns it to a server that was restored
   * from a backup. That server can lack the photo too.
   */
  function markRequeuedPhotosPending() {
    for (const { table, record } of records.getState().unsyncedChanges) {
      if (table !== 'attachments' || isTombstone(record)) continue;
      if (store.getState().locations.get(record.id) !== 'synced') continue;
      library.markPending(record.id);
      setLocation(record.id, 'pending');
    }
  }

  async function uploadPendingPhoto(id: string) {
    try {
      await uploadPhoto(api, id, (await library.readPending(id)).buffer);
    } catch (error) {
      if (!(error instanceof ApiError) || error.isTransient) throw error;
      // The next round brings the deletion, or returns the record to a restored server.
      if (error.code === 'NOT_FOUND') return;
      const refusal = error.code === 'QUOTA_EXCEEDED' ? 'quotaExceeded' : 'refused';
      store.setState(({ refusals }) => ({ refusals: new Map(refusals).set(id, refusal) }));
      return;
    }
    if (controller.signal.aborted) return;
    library.markSynced(id);
    setLocation(id, 'synced');
  }

  async function downloadMissingPhoto(id: string) {
    try {
      const jpeg = await downloadPhoto(api, id);
      if (controller.signal.aborted) return;
      library.addSynced(id, new Uint8Array(jpeg));
      setLocation(id, 'synced');
    } catch (error) {
      // The device that took the photo has not uploaded it yet.
      if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
    }
  }

  async function transferPhotos() {
    const { histories, syncMarks } = records.getState();
    const ids = [...histories.values()].flatMap(({ attachments }) =>
      attachments.map(({ id }) => id),
    );
    deleteUnusedPhotos(new Set(ids));

    const { locations, refusals } = store.getState();
    const acceptedIds = ids.filter((id) => !syncMarks.has(id) && !refusals.has(id));
    for (const id of acceptedIds.filter((id) => locations.get(id) === 'pending')) {
      if (!controller.signal.aborted) await uploadPendingPhoto(id);
    }
    for (const id of acceptedIds.filter((id) => !locations.has(id))) {
      if (!controller.signal.aborted) await downloadMissingPhoto(id);
    }
  }

  markRequeuedPhotosPending();
  // Only a complete round shows which attachments exist: a damaged table file loads as empty.
  const unsubscribe = sync.subscribe((state, previous) => {
    if (state.phase === 'idle' && previous.phase === 'syncing') {
      void store.getState().requestTransfer();
    }
  });
  controller.signal.addEventListener('abort', unsubscribe);
  controller.signal.addEventListener('abort', records.subscribe(markRequeuedPhotosPending));
  return store;
}
