import type { ApiClient } from '../api/client';
import { isRejectedForLackOfPro } from '../domain/entitlement';
import { openProStorage } from '../services/billing/proStorage';
import type { Services } from '../services/services';
import { type EntitlementStore, openEntitlementStore } from './entitlementStore';
import { openPurchaseStore, type PurchaseStore } from './purchaseStore';
import type { RecordsStore } from './recordsStore';
import type { SyncStore } from './syncStore';

interface ProStoresOptions {
  userId: string;
  services: Pick<Services, 'appLifecycle' | 'billing' | 'clock' | 'keyValueStorage' | 'network'>;
  api: ApiClient;
  records: RecordsStore;
  sync: SyncStore;
}

export interface ProStores {
  entitlement: EntitlementStore;
  purchases: PurchaseStore;
  close(): void;
  removeData(): Promise<void>;
}

/** Opens the entitlement, which every sync round and every verified purchase then renews. */
export async function openProStores(options: ProStoresOptions): Promise<ProStores> {
  const { userId, services, api, records, sync } = options;
  const storage = openProStorage(services.keyValueStorage, userId);
  const controller = new AbortController();
  const { signal } = controller;

  const entitlement = await openEntitlementStore({
    services,
    storage: storage.entitlement,
    signal,
  });
  const { receiveEntitlement } = entitlement.getState();
  signal.addEventListener('abort', retryChangesAfterUpgrade(entitlement, records));

  const { serverEntitlement: initialEntitlement } = sync.getState();
  if (initialEntitlement) receiveEntitlement(initialEntitlement);
  const unsubscribe = sync.subscribe(({ serverEntitlement }, previous) => {
    if (serverEntitlement && serverEntitlement !== previous.serverEntitlement)
      receiveEntitlement(serverEntitlement);
  });
  signal.addEventListener('abort', unsubscribe);

  const purchases = await openPurchaseStore({
    userId,
    services,
    api,
    storage: storage.receipts,
    signal,
    onVerified: (verified) =>
      receiveEntitlement({ entitlement: verified, fetchedAt: services.clock.now() }),
  });

  return {
    entitlement,
    purchases,
    close: () => controller.abort(),
    async removeData() {
      controller.abort();
      await storage.entitlement.remove();
      await storage.receipts.remove();
    },
  };
}

/**
 * While the plan is Pro, sends again what the server rejected for lack of it. Each change is retried
 * once for each upgrade, so a second rejection cannot start a loop.
 */
function retryChangesAfterUpgrade(entitlement: EntitlementStore, records: RecordsStore) {
  const retriedIds = new Set<string>();
  return entitlement.subscribe(({ plan }) => {
    if (plan !== 'pro') return retriedIds.clear();
    const { unsyncedChanges, retryChanges } = records.getState();
    const operationIds = unsyncedChanges
      .filter(
        ({ id, rejectionCode }) => isRejectedForLackOfPro(rejectionCode) && !retriedIds.has(id),
      )
      .map(({ id }) => id);
    try {
      retryChanges(operationIds);
      operationIds.forEach((id) => retriedIds.add(id));
    } catch {
      // The queue could not be written. The changes stay rejected until the next sync round.
    }
  });
}
