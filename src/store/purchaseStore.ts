import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/client';
import type { Entitlement } from '../domain/records';
import type { Receipt } from '../services/billing/billing';
import type { CachedValue } from '../services/billing/proStorage';
import {
  createReceiptQueue,
  type ReceiptRejection,
  type VerificationPhase,
} from '../services/billing/receiptQueue';
import type { Services } from '../services/services';

/** Why the last purchase or restore did not give Pro. */
export type PurchaseOutcome =
  ReceiptRejection | 'cancelled' | 'nothingToRestore' | 'subscriptionEnded' | 'storeFailed';

export interface PurchaseState {
  /** The store call that is under way. */
  storeAction: 'buy' | 'restore' | undefined;
  verificationPhase: VerificationPhase;
  outcome: PurchaseOutcome | undefined;
  /** What the user was doing when the Paywall opened. */
  continuation: (() => void) | undefined;
  buyProduct(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
  setContinuation(continuation: (() => void) | undefined): void;
  /** Forgets the outcome and the continuation. A verification goes on. */
  resetPaywall(): void;
}

export type PurchaseStore = StoreApi<PurchaseState>;

interface PurchaseStoreOptions {
  userId: string;
  services: Pick<Services, 'billing' | 'network' | 'appLifecycle'>;
  api: ApiClient;
  storage: CachedValue<readonly Receipt[]>;
  signal: AbortSignal;
  onVerified(entitlement: Entitlement): void;
}

/** Also resumes the verification of every purchase that is paid and not yet confirmed. */
export async function openPurchaseStore(options: PurchaseStoreOptions): Promise<PurchaseStore> {
  const { userId, services, api, storage, signal, onVerified } = options;
  const { billing, network, appLifecycle } = services;

  const store = createStore<PurchaseState>((set) => ({
    storeAction: undefined,
    verificationPhase: 'idle',
    outcome: undefined,
    continuation: undefined,
    buyProduct: (productId) => runStoreAction('buy', () => buyProduct(productId)),
    restorePurchases: () => runStoreAction('restore', restorePurchases),
    setContinuation: (continuation) => set({ continuation }),
    resetPaywall: () => set({ outcome: undefined, continuation: undefined }),
  }));
  const setOutcome = (outcome: PurchaseOutcome | undefined) => store.setState({ outcome });

  const enqueueReceipts = createReceiptQueue({
    api,
    billing,
    storage,
    signal,
    onPhaseChange: (verificationPhase) => store.setState({ verificationPhase }),
    onRejected: setOutcome,
    onVerified(entitlement) {
      onVerified(entitlement);
      setOutcome(entitlement.tier === 'pro' ? undefined : 'subscriptionEnded');
    },
  });

  async function runStoreAction(storeAction: 'buy' | 'restore', callStore: () => Promise<void>) {
    if (store.getState().storeAction) return;
    store.setState({ storeAction, outcome: undefined });
    await callStore().catch(() => setOutcome('storeFailed'));
    store.setState({ storeAction: undefined });
  }

  async function buyProduct(productId: string) {
    const result = await billing.buyProduct(productId, userId);
    if (result.status === 'purchased') enqueueReceipts([result.receipt]);
    else if (result.status === 'alreadyOwned') await restorePurchases();
    else setOutcome(result.status === 'pending' ? 'pendingApproval' : 'cancelled');
  }

  async function restorePurchases() {
    const result = await billing.restorePurchases();
    if (result.status === 'cancelled') return;
    if (result.receipts.length === 0) setOutcome('nothingToRestore');
    else enqueueReceipts(result.receipts);
  }

  function resumeVerification() {
    enqueueReceipts([]);
    // A store that fails now is asked again on the next foreground or reconnection.
    billing.listUnfinishedPurchases().then(enqueueReceipts, () => undefined);
  }

  enqueueReceipts((await storage.read()) ?? []);
  resumeVerification();
  for (const unsubscribe of [
    billing.subscribeToPurchases((receipt) => enqueueReceipts([receipt])),
    network.subscribe((isOnline) => isOnline && resumeVerification()),
    appLifecycle.subscribe((state) => state === 'active' && resumeVerification()),
  ]) {
    signal.addEventListener('abort', unsubscribe);
  }
  return store;
}
