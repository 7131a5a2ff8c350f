import { compareEntries, listEntries, type Entry } from './entries';
import { memoizeByReference } from './memoize';
import {
  ENTRY_TABLES,
  type EntryTable,
  type ExpenseCategory,
  type ServiceType,
  type VehicleHistory,
} from './records';
import { normalizeSearchText, parseSearchTerms } from './search';

/** The words by which the user's language names each kind, service type and expense category. */
export interface EntryLabels {
  tables: Record<EntryTable, string>;
  serviceTypes: Record<ServiceType, string>;
  expenseCategories: Record<ExpenseCategory, string>;
}

/** Returns the entries of `histories`, oldest first: of all kinds, or only of `table`. */
export function listTimelineEntries(
  histories: readonly VehicleHistory[],
  table?: EntryTable,
): Entry[] {
  const tables = table ? [table] : ENTRY_TABLES;
  const lists = histories.flatMap((history) => tables.map((name) => listEntries(history, name)));
  return ([] as Entry[]).concat(...lists).sort(compareEntries);
}

/** Keeps the entries whose labels and text contain every word of `query`. */
export function searchEntries(
  entries: readonly Entry[],
  query: string,
  labels: EntryLabels,
): readonly Entry[] {
  return parseSearchTerms(query).reduce(
    (matches, term) => matches.filter(createEntryMatcher(term, labels)),
    entries,
  );
}

function createEntryMatcher(term: string, labels: EntryLabels): (entry: Entry) => boolean {
  const matchesName = createNameMatcher(term);
  const matchesDetails = (record: RecordWithDetails) =>
    (record.notes ?? record.description) !== undefined && normalizeDetails(record).includes(term);

  function matchesOwnName({ table, record }: Entry): boolean {
    switch (table) {
      case 'fuelEntries':
        return matchesName(record.station);
      case 'serviceEntries':
        return matchesName(labels.serviceTypes[record.type]) || matchesName(record.provider);
      case 'expenseEntries':
        return matchesName(labels.expenseCategories[record.category]);
      case 'modifications':
        return matchesName(record.part);
    }
  }

  return (entry) =>
    matchesName(labels.tables[entry.table]) ||
    matchesOwnName(entry) ||
    matchesDetails(entry.record);
}

/** Labels, stations and providers repeat, so each distinct name is normalized once. */
function createNameMatcher(term: string): (name: string | undefined) => boolean {
  const resultsByName = new Map<string, boolean>();
  return (name = '') => {
    let isMatch = resultsByName.get(name);
    if (isMatch === undefined) {
      isMatch = normalizeSearchText(name).includes(term);
      resultsByName.set(name, isMatch);
    }
    return isMatch;
  };
}

interface RecordWithDetails {
  notes?: string;
  description?: string;
}

const normalizeDetails = memoizeByReference((record: RecordWithDetails) =>
  normalizeSearchText(record.notes ?? record.description ?? ''),
);
