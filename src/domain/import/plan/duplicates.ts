import { memoizeByReference } from '../../memoize';
import type { VehicleHistory } from '../../records';
import type { ImportedRecord, ImportedWrite } from './importedRecord';

/**
 * Records with equal keys describe the same event. A service's key leaves out the odometer, which
 * an import may have filled in from other records.
 */
export function getDuplicateKey({ table, record }: ImportedWrite): string {
  switch (table) {
    case 'fuelEntries':
      return `fuel|${record.date}|${record.odometer}|${Math.round(Number(record.litres) * 100)}`;
    case 'serviceEntries':
      return `service|${record.date}|${record.type}|${record.cost}|${record.notes ?? ''}`;
    case 'expenseEntries':
      return `expense|${record.date}|${record.category}|${record.amount}|${record.notes ?? ''}`;
    case 'modifications':
      return `modification|${record.installedDate}|${record.cost}|${record.part}`;
    case 'odometerReadings':
      return `reading|${record.date}|${record.value}`;
    case 'reminders':
      return `reminder|${record.dueDate ?? ''}|${record.dueOdometer ?? ''}|${record.title}`;
  }
}

/** Returns the ids of the vehicle's records by duplicate key. */
export const indexSavedRecords = memoizeByReference(
  (history: VehicleHistory): ReadonlyMap<string, readonly string[]> => {
    const idsByKey = new Map<string, string[]>();
    function addRecord(write: ImportedWrite): void {
      const key = getDuplicateKey(write);
      const ids = idsByKey.get(key);
      if (ids) ids.push(write.record.id);
      else idsByKey.set(key, [write.record.id]);
    }
    for (const record of history.fuelEntries) addRecord({ table: 'fuelEntries', record });
    for (const record of history.serviceEntries) addRecord({ table: 'serviceEntries', record });
    for (const record of history.expenseEntries) addRecord({ table: 'expenseEntries', record });
    for (const record of history.modifications) addRecord({ table: 'modifications', record });
    for (const record of history.odometerReadings) addRecord({ table: 'odometerReadings', record });
    for (const record of history.reminders) addRecord({ table: 'reminders', record });
    return idsByKey;
  },
);

/**
 * Drops each fill or reading that repeats an earlier row of the file. Other equal rows stay,
 * because two equal tolls on one day are two tolls.
 */
export function removeRepeatedRows(records: readonly ImportedRecord[]): ImportedRecord[] {
  const seenKeys = new Set<string>();
  return records.filter(({ write }) => {
    if (write.table !== 'fuelEntries' && write.table !== 'odometerReadings') return true;
    const key = getDuplicateKey(write);
    const isRepeated = seenKeys.has(key);
    seenKeys.add(key);
    return !isRepeated;
  });
}

/** Pairs rows with the saved records that they repeat. A saved record accounts for one row. */
export function matchSavedRecords(
  records: readonly ImportedRecord[],
  history: VehicleHistory,
): Map<ImportedRecord, string> {
  const idsByKey = indexSavedRecords(history);
  const matchCounts = new Map<string, number>();
  const savedIds = new Map<ImportedRecord, string>();
  for (const record of records) {
    const key = getDuplicateKey(record.write);
    const matchCount = matchCounts.get(key) ?? 0;
    const savedId = idsByKey.get(key)?.[matchCount];
    if (savedId === undefined) continue;
    savedIds.set(record, savedId);
    matchCounts.set(key, matchCount + 1);
  }
  return savedIds;
}
