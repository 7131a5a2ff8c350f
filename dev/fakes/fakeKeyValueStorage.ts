import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';

export interface FakeKeyValueStorage extends KeyValueStorage {
  items: Map<string, string>;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
