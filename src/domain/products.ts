import type { Entitlement } from './records';

/** The same in App Store Connect, in the Play Console and in the server's entitlement package. */
export const PRO_PRODUCT_IDS = ['sijil_pro_yearly', 'sijil_pro_monthly'] as const;

export type BillingPeriod = 'month' | 'year';

export interface Product {
  id: string;
  period: BillingPeriod;
  /** Formatted by the store, in the currency that it charges. */
  displayPrice: string;
  /** In the store's currency; serves only to compare products. */
  price: number;
}

/** Returns the whole percent that `product` saves over monthly payments, never rounded up. */
export function calculateSavingsPercent(product: Product, products: readonly Product[]): number {
  const monthly = products.find(({ period }) => period === 'month');
  if (product.period !== 'year' || !monthly || monthly.price <= 0) return 0;
  const monthlyTotal = monthly.price * 12;
  return Math.max(0, Math.floor(((monthlyTotal - product.price) * 100) / monthlyTotal));
}

/** Returns the page where the store that bills the subscription lets the user change or cancel it. */
export function getManagementUrl(
  { platform, productId }: Pick<Entitlement, 'platform' | 'productId'>,
  applicationId: string,
): string {
  return platform === 'android'
    ? `https://play.google.com/store/account/subscriptions?sku=${productId}&package=${applicationId}`
    : 'https://apps.apple.com/account/subscriptions';
}
