import type { EntitlementCache } from '../../domain/entitlement';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { parseCurrentVersion, stringifyVersioned } from '../storage/storedJson';
import type { Receipt } from './billing';

/**
 * A copy of something that the server or the store can send again, so a storage failure reads as
 * `undefined` and never stops a launch or a purchase.
 */
export interface CachedValue<Value> {
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

function createCachedValue<Value>(storage: KeyValueStorage, key: string): CachedValue<Value> {
  return {
    async read() {
      const text = await storage.getItem(key).catch(() => null);
      return parseCurrentVersion<{ value: Value }>(text)?.value;
    },
    write: (value) => storage.setItem(key, stringifyVersioned({ value })).catch(() => undefined),
    remove: () => storage.removeItem(key),
  };
}

export function openProStorage(storage: KeyValueStorage, userId: string) {
  return {
    entitlement: createCachedValue<EntitlementCache>(storage, `entitlement.${userId}`),
    receipts: createCachedValue<readonly Receipt[]>(storage, `receipts.${userId}`),
  };
}
