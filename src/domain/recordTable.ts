import { countLeading } from './binarySearch';
import { FIELD_LIMITS } from './fieldLimits.gen';
import type { RecordByTable, TableName, Tombstone } from './records';

/** Owners come before the records that refer to them. */
export const TABLE_NAMES: readonly TableName[] = FIELD_LIMITS.TableName.enum;

export type LiveRecord = RecordByTable[TableName];
export type SyncRecord = LiveRecord | Tombstone;

/**
 * The records of one table. Files store this layout, which is also the one that screens read, so a
 * launch does no work per record.
 */
export interface RecordTable {
  /** By vehicle id, or under `ROOT_GROUP`, each in the order of `compareRecords`. */
  readonly groups: Readonly<Record<string, readonly LiveRecord[]>>;
  readonly tombstones: readonly Tombstone[];
}

export type RecordTables = Readonly<Record<TableName, RecordTable>>;

/** The group of records that belong to no vehicle. */
export const ROOT_GROUP = 'root';

export const EMPTY_TABLE: RecordTable = { groups: {}, tombstones: [] };

const NO_RECORDS: readonly LiveRecord[] = [];

export function mapTables<Value>(getValue: (table: TableName) => Value): Record<TableName, Value> {
  const entries = TABLE_NAMES.map((table) => [table, getValue(table)]);
  return Object.fromEntries(entries) as Record<TableName, Value>;
}

export function isTombstone(record: object): record is Tombstone {
  return 'deletedAt' in record;
}

export function getGroup<Table extends TableName>(
  tables: RecordTables,
  table: Table,
  groupKey: string,
): readonly RecordByTable[Table][] {
  return (tables[table].groups[groupKey] ?? NO_RECORDS) as readonly RecordByTable[Table][];
}

interface SortFields {
  id: string;
  date?: string;
  installedDate?: string;
  odometer?: number;
  value?: number;
}

/** Ascending by date, then odometer, then id. */
function compareRecords(first: SortFields, second: SortFields): number {
  const firstDate = first.date ?? first.installedDate ?? '';
  const secondDate = second.date ?? second.installedDate ?? '';
  if (firstDate !== secondDate) return firstDate < secondDate ? -1 : 1;
  const odometerDifference =
    (first.odometer ?? first.value ?? -1) - (second.odometer ?? second.value ?? -1);
  return odometerDifference || (first.id < second.id ? -1 : 1);
}

function mergeSorted(stored: readonly LiveRecord[], added: readonly LiveRecord[]): LiveRecord[] {
  // New records are usually the latest ones, so a binary search skips nearly all of `stored`.
  const [firstAdded] = added;
  const earlierCount = countLeading(
    stored,
    (record) => !firstAdded || compareRecords(record, firstAdded) < 0,
  );
  const merged = stored.slice(0, earlierCount);
  let addedIndex = 0;
  for (const record of stored.slice(earlierCount)) {
    let next = added[addedIndex];
    while (next && compareRecords(next, record) < 0) {
      merged.push(next);
      next = added[++addedIndex];
    }
    merged.push(record);
  }
  return merged.concat(added.slice(addedIndex));
}

type RecordReference = { id: string; vehicleId?: string } | Tombstone;

/** A record never moves to another vehicle, so only a tombstone can concern any group. */
function listAffectedGroups(table: RecordTable, records: readonly RecordReference[]): string[] {
  const groupKeys = new Set<string>();
  let hasTombstone = false;
  for (const record of records) {
    if (isTombstone(record)) hasTombstone = true;
    else groupKeys.add(record.vehicleId ?? ROOT_GROUP);
  }
  if (hasTombstone) Object.keys(table.groups).forEach((groupKey) => groupKeys.add(groupKey));
  return [...groupKeys];
}

/** Returns the versions that `table` holds of `records`, by id. */
export function findStoredVersions(
  table: RecordTable,
  records: readonly RecordReference[],
): Map<string, SyncRecord> {
  const ids = new Set(records.map((record) => record.id));
  const versions = new Map<string, SyncRecord>();
  const groups = listAffectedGroups(table, records).map((key) => table.groups[key] ?? NO_RECORDS);
  for (const group of [...groups, table.tombstones]) {
    for (const record of group) if (ids.has(record.id)) versions.set(record.id, record);
  }
  return versions;
}

/**
 * Returns `table` with `records` in place of their stored versions. Of several versions of one id,
 * the last wins. An unchanged group keeps its identity.
 */
export function applyRecords(table: RecordTable, records: readonly SyncRecord[]): RecordTable {
  if (records.length === 0) return table;
  const latestById = new Map<string, SyncRecord>();
  for (const record of records) latestById.set(record.id, record);

  const addedTombstones: Tombstone[] = [];
  const addedByGroup: Record<string, LiveRecord[]> = {};
  for (const record of latestById.values()) {
    if (isTombstone(record)) addedTombstones.push(record);
    else (addedByGroup['vehicleId' in record ? record.vehicleId : ROOT_GROUP] ??= []).push(record);
  }

  const isUnchanged = (record: SyncRecord) => !latestById.has(record.id);
  const groups = { ...table.groups };
  for (const groupKey of listAffectedGroups(table, records)) {
    const stored = groups[groupKey] ?? NO_RECORDS;
    const unchanged = stored.filter(isUnchanged);
    const added = addedByGroup[groupKey] ?? [];
    if (added.length === 0 && unchanged.length === stored.length) continue;
    if (added.length === 0 && unchanged.length === 0) delete groups[groupKey];
    else groups[groupKey] = mergeSorted(unchanged, added.sort(compareRecords));
  }
  return { groups, tombstones: table.tombstones.filter(isUnchanged).concat(addedTombstones) };
}

/** Tombstones come first. */
export function listTableRecords(table: RecordTable): SyncRecord[] {
  return [table.tombstones, ...Object.values(table.groups)].flat();
}
