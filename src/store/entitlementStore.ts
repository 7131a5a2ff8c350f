import { createStore, type StoreApi } from 'zustand/vanilla';

import { type EntitlementCache, type Plan, resolvePlan } from '../domain/entitlement';
import type { Entitlement } from '../domain/records';
import type { CachedValue } from '../services/billing/proStorage';
import type { Services } from '../services/services';
import type { ServerEntitlement } from '../services/sync/syncEngine';

const CLOCK_CHECK_INTERVAL_MS = 60_000;

export interface EntitlementState {
  /** The server's last response. `plan` says whether it still holds. */
  entitlement: Entitlement | undefined;
  plan: Plan;
  receiveEntitlement(response: ServerEntitlement): void;
}

export type EntitlementStore = StoreApi<EntitlementState>;

interface EntitlementStoreOptions {
  services: Pick<Services, 'clock' | 'appLifecycle'>;
  storage: CachedValue<EntitlementCache>;
  signal: AbortSignal;
}

export async function openEntitlementStore({
  services: { clock, appLifecycle },
  storage,
  signal,
}: EntitlementStoreOptions): Promise<EntitlementStore> {
  let cache = await storage.read();

  const store = createStore<EntitlementState>(() => ({
    entitlement: cache?.entitlement,
    plan: resolvePlan(cache, clock.now()),
    receiveEntitlement({ entitlement, fetchedAt }) {
      // A sync round that began before a purchase can finish after it. A cache from the future
      // only shows that the clock was set back.
      const isOutdated = cache && fetchedAt < cache.fetchedAt && cache.fetchedAt <= clock.now();
      if (!isOutdated) replaceCache({ entitlement, fetchedAt, lastSeenAt: fetchedAt });
    },
  }));

  function replaceCache(newCache: EntitlementCache) {
    if (signal.aborted) return;
    cache = newCache;
    void storage.write(cache);
    store.setState({ entitlement: cache.entitlement, plan: resolvePlan(cache, clock.now()) });
  }

  function checkClock() {
    if (cache?.entitlement.tier !== 'pro') return;
    replaceCache({ ...cache, lastSeenAt: Math.max(cache.lastSeenAt, clock.now()) });
  }

  checkClock();
  const clockTimer = setInterval(checkClock, CLOCK_CHECK_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(clockTimer));
  signal.addEventListener('abort', appLifecycle.subscribe(checkClock));
  return store;
}
