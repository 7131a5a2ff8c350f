import { Platform } from 'react-native';

import { loadNativeBilling, type NativePurchase } from '../../../modules/billing';
import { PRO_PRODUCT_IDS, type BillingPeriod } from '../../domain/products';
import type { Billing, Receipt } from './billing';

const PERIOD_BY_DURATION: Partial<Record<string, BillingPeriod>> = { P1M: 'month', P1Y: 'year' };

function toReceipt(purchase: NativePurchase): Receipt {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    payload: purchase.receipt,
    transactionId: purchase.transactionId,
  };
}

/** StoreKit 2 on iOS and Play Billing on Android, through `modules/billing`. */
export function createStoreBilling(): Billing {
  const nativeBilling = loadNativeBilling();

  /** Leaves out promotional offers, whose terms the Paywall does not show. */
  async function listBasePlans(productIds: readonly string[]) {
    const offers = await nativeBilling.getOffers(productIds);
    return productIds.flatMap((productId) => {
      const offer = offers.find((each) => each.productId === productId && !each.offerId);
      const period = offer && PERIOD_BY_DURATION[offer.period];
      return offer && period ? [{ ...offer, period }] : [];
    });
  }

  async function listPaidPurchases() {
    const purchases = await nativeBilling.getPurchases();
    return purchases.filter((purchase) => purchase.isPaid);
  }

  return {
    async getProducts() {
      const plans = await listBasePlans(PRO_PRODUCT_IDS);
      return plans.map(({ productId, period, displayPrice, price }) => ({
        id: productId,
        period,
        displayPrice,
        price,
      }));
    },

    async buyProduct(productId, userId) {
      // An offer token of Google Play goes stale, so it is read again for each purchase.
      const [plan] = await listBasePlans([productId]);
      if (!plan) throw new Error(`The store has no base plan for productId ${productId}`);
      const result = await nativeBilling.purchase(productId, plan.offerToken ?? null, userId);
      if (result.status !== 'completed') return { status: result.status };
      if (!result.purchase.isPaid) return { status: 'pending' };
      return { status: 'purchased', receipt: toReceipt(result.purchase) };
    },

    async restorePurchases() {
      const isSynced = await nativeBilling.syncPurchases();
      if (!isSynced) return { status: 'cancelled' };
      const purchases = await listPaidPurchases();
      return { status: 'restored', receipts: purchases.map(toReceipt) };
    },

    async listUnfinishedPurchases() {
      const purchases = await listPaidPurchases();
      return purchases.filter((purchase) => !purchase.isFinished).map(toReceipt);
    },

    finishPurchase: (receipt) => nativeBilling.finishPurchase(receipt.transactionId),

    subscribeToPurchases(listener) {
      const subscription = nativeBilling.addListener('onPurchase', (purchase) => {
        if (purchase.isPaid) listener(toReceipt(purchase));
      });
      return () => subscription.remove();
    },
  };
}
