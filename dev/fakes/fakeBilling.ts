import type { Product } from '../../src/domain/products';
import type { Billing, PurchaseResult, Receipt } from '../../src/services/billing/billing';

export interface FakeBilling extends Billing {
  products: Product[];
  /** `unavailable` makes store calls reject; `unresponsive` leaves them unanswered. */
  availability: 'available' | 'unavailable' | 'unresponsive';
  nextPurchaseStatus: PurchaseResult['status'];
  isRestoreCancelled: boolean;
  /** The subscriptions of the store account, which Restore returns. */
  ownedReceipts: Receipt[];
  unfinishedReceipts: Receipt[];
  purchaseRequests: { productId: string; userId: string }[];
  /** Completes a purchase outside `buyProduct`, as a parent's approval does. */
  deliverPurchase(receipt: Receipt): void;
}

export function createFakeReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return { platform: 'ios', payload: 'fake-receipt', transactionId: '1', ...overrides };
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(receipt: Receipt) => void>();

  async function connect() {
    if (billing.availability === 'unavailable') throw new Error('The fake store is unavailable');
    if (billing.availability === 'unresponsive') await new Promise(() => undefined);
  }

  function recordPurchase(receipt: Receipt) {
    billing.ownedReceipts.push(receipt);
    billing.unfinishedReceipts.push(receipt);
  }

  const billing: FakeBilling = {
    products: [
      { id: 'sijil_pro_yearly', period: 'year', displayPrice: 'SAR 79.99', price: 79.99 },
      { id: 'sijil_pro_monthly', period: 'month', displayPrice: 'SAR 9.99', price: 9.99 },
    ],
    availability: 'available',
    nextPurchaseStatus: 'purchased',
    isRestoreCancelled: false,
    ownedReceipts: [],
    unfinishedReceipts: [],
    purchaseRequests: [],

    async getProducts() {
      await connect();
      return billing.products;
    },

    async buyProduct(productId, userId) {
      await connect();
      billing.purchaseRequests.push({ productId, userId });
      const status = billing.nextPurchaseStatus;
      if (status !== 'purchased') return { status };
      const transactionId = String(billing.purchaseRequests.length);
      const receipt = createFakeReceipt({ payload: `fake-${productId}`, transactionId });
      recordPurchase(receipt);
      return { status, receipt };
    },

    async restorePurchases() {
      await connect();
      if (billing.isRestoreCancelled) return { status: 'cancelled' };
      return { status: 'restored', receipts: [...billing.ownedReceipts] };
    },

    async listUnfinishedPurchases() {
      await connect();
      return [...billing.unfinishedReceipts];
    },

    async finishPurchase({ transactionId }) {
      await connect();
      billing.unfinishedReceipts = billing.unfinishedReceipts.filter(
        (receipt) => receipt.transactionId !== transactionId,
      );
    },

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    deliverPurchase(receipt) {
      recordPurchase(receipt);
      listeners.forEach((listener) => listener(receipt));
    },
  };
  return billing;
}
