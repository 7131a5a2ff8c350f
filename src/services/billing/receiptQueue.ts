import { ApiError, type ApiErrorCode } from '../../api/apiError';
import type { ApiClient } from '../../api/client';
import { verifyReceipt } from '../../api/entitlement';
import type { Entitlement } from '../../domain/records';
import { calculateRetryDelayMs } from '../sync/backoff';
import type { Billing, Receipt } from './billing';
import type { CachedValue } from './proStorage';

/** `retrying` follows a request that got no definite response. */
export type VerificationPhase = 'idle' | 'verifying' | 'retrying';

export type ReceiptRejection = 'refused' | 'ownedByOtherAccount' | 'pendingApproval';

/** After any other error the receipt is sent again. */
const REJECTION_BY_CODE: Partial<Record<ApiErrorCode, ReceiptRejection>> = {
  RECEIPT_INVALID: 'refused',
  VALIDATION_FAILED: 'refused',
  RECEIPT_OWNED_BY_OTHER_ACCOUNT: 'ownedByOtherAccount',
  PURCHASE_PENDING: 'pendingApproval',
};

interface ReceiptQueueOptions {
  api: ApiClient;
  billing: Billing;
  storage: CachedValue<readonly Receipt[]>;
  signal: AbortSignal;
  onPhaseChange(phase: VerificationPhase): void;
  onVerified(entitlement: Entitlement): void;
  onRejected(rejection: ReceiptRejection): void;
}

/**
 * Returns a function that adds receipts and starts sending without waiting for the backoff. A
 * receipt stays in `storage` until the server gives a definite response.
 */
export function createReceiptQueue(
  options: ReceiptQueueOptions,
): (receipts: readonly Receipt[]) => void {
  const { api, billing, storage, signal, onPhaseChange, onVerified, onRejected } = options;
  const receiptsById = new Map<string, Receipt>();
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  const saveReceipts = () => void storage.write([...receiptsById.values()]);

  /** If this fails, the store lists the purchase as unfinished again. */
  const finishPurchase = (receipt: Receipt) =>
    void billing.finishPurchase(receipt).catch(() => undefined);

  /** Keeps a receipt that fails every time from blocking a later purchase. */
  function moveToEnd(receipt: Receipt) {
    receiptsById.delete(receipt.transactionId);
    receiptsById.set(receipt.transactionId, receipt);
  }

  async function sendReceipt(receipt: Receipt) {
    try {
      const request = { platform: receipt.platform, receipt: receipt.payload };
      const entitlement = await verifyReceipt(api, request, signal);
      if (signal.aborted) return;
      onVerified(entitlement);
      finishPurchase(receipt);
    } catch (error) {
      const rejection = error instanceof ApiError && REJECTION_BY_CODE[error.code];
      if (!rejection) {
        moveToEnd(receipt);
        throw error;
      }
      onRejected(rejection);
      // Only here has the server recorded the purchase. Otherwise the store must offer it again.
      if (rejection === 'ownedByOtherAccount') finishPurchase(receipt);
    }
  }

  function scheduleRetry(error: unknown) {
    const delayMs = calculateRetryDelayMs(error, ++failureCount);
    retryTimer = setTimeout(() => void sendReceipts(), delayMs);
    onPhaseChange('retrying');
  }

  async function sendReceipts() {
    if (isSending || receiptsById.size === 0) return;
    isSending = true;
    clearTimeout(retryTimer);
    if (failureCount === 0) onPhaseChange('verifying');
    try {
      // A Map's iterator also visits the receipts that are added in the meantime.
      for (const receipt of receiptsById.values()) {
        await sendReceipt(receipt);
        if (signal.aborted) return;
        receiptsById.delete(receipt.transactionId);
        saveReceipts();
      }
      failureCount = 0;
      onPhaseChange('idle');
    } catch (error) {
      if (!signal.aborted) scheduleRetry(error);
    } finally {
      isSending = false;
    }
  }

  return function enqueueReceipts(receipts) {
    if (signal.aborted) return;
    for (const receipt of receipts) receiptsById.set(receipt.transactionId, receipt);
    if (receipts.length > 0) saveReceipts();
    void sendReceipts();
  };
}
