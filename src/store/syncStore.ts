import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '../api/apiError';
import { isRejected, type Operation } from '../domain/operations';
import type { Network } from '../services/platform/platform';
import { createRoundScheduler, type SyncPhase } from '../services/sync/roundScheduler';
import type { RoundObserver, ServerEntitlement, SyncEngine } from '../services/sync/syncEngine';

export interface SyncState {
  phase: SyncPhase;
  /** What made the last finished round fail. It stays set while the next round runs. */
  failureSource: 'server' | 'device' | undefined;
  isOffline: boolean;
  pendingCount: number;
  rejectedCount: number;
  /** Device time of the last complete round, in epoch milliseconds. */
  lastSyncedAt: number | undefined;
  hasCompletedFirstSync: boolean;
  /** Records received in the current or last round. */
  pulledRecordCount: number;
  serverEntitlement: ServerEntitlement | undefined;
  /** Resolves when a round that started after this call has ended, or at once when offline. */
  requestSync(): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

export function countChanges(unsyncedChanges: readonly Operation[]) {
  const rejectedCount = unsyncedChanges.filter(isRejected).length;
  return { pendingCount: unsyncedChanges.length - rejectedCount, rejectedCount };
}

export function createSyncStore(
  engine: SyncEngine,
  network: Network,
  signal: AbortSignal,
): SyncStore {
  function getLastRound() {
    const lastSyncedAt = engine.getLastSyncedAt();
    return { lastSyncedAt, hasCompletedFirstSync: lastSyncedAt !== undefined };
  }

  return createStore<SyncState>((set) => {
    const observer: RoundObserver = {
      onEntitlement: (serverEntitlement) => set({ serverEntitlement }),
      onRecordsPulled: (recordCount) =>
        set((state) => ({ pulledRecordCount: state.pulledRecordCount + recordCount })),
    };

    function handlePhaseChange(phase: SyncPhase, error?: unknown) {
      if (phase === 'syncing') set({ phase, pulledRecordCount: 0 });
      else if (phase === 'idle') set({ phase, failureSource: undefined, ...getLastRound() });
      else set({ phase, failureSource: error instanceof ApiError ? 'server' : 'device' });
    }

    return {
      phase: 'idle',
      failureSource: undefined,
      isOffline: !network.isOnline(),
      pendingCount: 0,
      rejectedCount: 0,
      ...getLastRound(),
      pulledRecordCount: 0,
      serverEntitlement: undefined,
      requestSync: createRoundScheduler({
        runRound: () => engine.runRound(observer),
        isOnline: network.isOnline,
        onPhaseChange: handlePhaseChange,
        signal,
      }),
    };
  });
}
