import type { Product } from '../../domain/products';

/** A store's proof of one purchase. */
export interface Receipt {
  platform: 'ios' | 'android';
  /** The signed transaction on iOS, the purchase token on Android. */
  payload: string;
  transactionId: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  /** The store waits for an approval or a payment; the receipt arrives as a purchase update. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'alreadyOwned' };

export type RestoreResult = { status: 'restored'; receipts: Receipt[] } | { status: 'cancelled' };

/** The platform store. Every method rejects when the store fails or cannot be reached. */
export interface Billing {
  /** Returns the Pro products that the store sells to this user. */
  getProducts(): Promise<Product[]>;
  /** Tags the purchase with `userId`, from which the server learns whose it is. */
  buyProduct(productId: string, userId: string): Promise<PurchaseResult>;
  /** Returns the store account's subscriptions. May ask for the store's password. */
  restorePurchases(): Promise<RestoreResult>;
  /** Returns the paid purchases that the server has not confirmed. Shows no prompt. */
  listUnfinishedPurchases(): Promise<Receipt[]>;
  /** Tells the store that the server has recorded the purchase. */
  finishPurchase(receipt: Receipt): Promise<void>;
  /** Reports purchases that complete outside `buyProduct`. Returns the function that unsubscribes. */
  subscribeToPurchases(listener: (receipt: Receipt) => void): () => void;
}
