import { normalizeSearchText } from './search';

const MAX_VALUE_COUNT = 4;
const MAX_SCANNED_RECORD_COUNT = 50;

/** Returns the distinct values of the latest `records` (which are oldest first), newest first. */
export function listRecentValues<Item>(
  records: readonly Item[],
  getValue: (record: Item) => string | undefined,
): string[] {
  const valuesByKey = new Map<string, string>();
  for (const record of records.slice(-MAX_SCANNED_RECORD_COUNT).reverse()) {
    const value = getValue(record);
    if (!value) continue;
    const key = normalizeSearchText(value);
    if (!valuesByKey.has(key)) valuesByKey.set(key, value);
  }
  return [...valuesByKey.values()].slice(0, MAX_VALUE_COUNT);
}
