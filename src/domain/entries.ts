import { memoizeByReference } from './memoize';
import {
  ENTRY_TABLES,
  type CalendarDate,
  type EntryTable,
  type RecordByTable,
  type VehicleRecords,
} from './records';

/** A record with a date and a cost, tagged with its table. */
export type Entry<Table extends EntryTable = EntryTable> = {
  [Key in Table]: { table: Key; record: RecordByTable[Key] };
}[Table];

export function getEntryId(entry: Entry): string {
  return entry.record.id;
}

export function getEntryDate(entry: Entry): CalendarDate {
  return entry.table === 'modifications' ? entry.record.installedDate : entry.record.date;
}

/** Returns the stored amount, such as `95.18`. */
export function getEntryCost(entry: Entry): string {
  switch (entry.table) {
    case 'fuelEntries':
      return entry.record.total;
    case 'expenseEntries':
      return entry.record.amount;
    case 'serviceEntries':
    case 'modifications':
      return entry.record.cost;
  }
}

function createEntryLister<Table extends EntryTable>(table: Table) {
  return memoizeByReference((records: readonly RecordByTable[Table][]): readonly Entry<Table>[] =>
    records.map((record) => ({ table, record })),
  );
}

const listFuelEntries = createEntryLister('fuelEntries');
const listServiceEntries = createEntryLister('serviceEntries');
const listExpenseEntries = createEntryLister('expenseEntries');
const listModifications = createEntryLister('modifications');

/** Returns the entries of `table`, oldest first. The array keeps its identity until one changes. */
export function listEntries(records: VehicleRecords, table: EntryTable): readonly Entry[] {
  switch (table) {
    case 'fuelEntries':
      return listFuelEntries(records.fuelEntries);
    case 'serviceEntries':
      return listServiceEntries(records.serviceEntries);
    case 'expenseEntries':
      return listExpenseEntries(records.expenseEntries);
    case 'modifications':
      return listModifications(records.modifications);
  }
}

export function hasEntries(records: VehicleRecords): boolean {
  return ENTRY_TABLES.some((table) => records[table].length > 0);
}

/** Orders by date, then odometer, ascending. */
export function compareEntries(first: Entry, second: Entry): number {
  const firstDate = getEntryDate(first);
  const secondDate = getEntryDate(second);
  if (firstDate !== secondDate) return firstDate < secondDate ? -1 : 1;
  return (first.record.odometer ?? 0) - (second.record.odometer ?? 0);
}

/** Returns the latest `count` entries of all kinds, newest first. */
export function listRecentEntries(records: VehicleRecords, count: number): Entry[] {
  return ENTRY_TABLES.flatMap((table) => listEntries(records, table).slice(-count))
    .sort(compareEntries)
    .reverse()
    .slice(0, count);
}
