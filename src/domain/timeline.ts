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
  return histories
    .flatMap((history) => tables.flatMap((name) => listEntries(history, name)))
    .sort(compareEntries);
}

/** Keeps the entries whose labels and text contain every word of `query`. */
export function searchEntries(
  entries: readonly Entry[],
  query: string,
  labels: EntryLabels,
): readonly Entry[] {
  return parseSearchTerms(query).reduce((matches, term) => {
    const tables = findMatchingKeys(labels.tables, term);
    const serviceTypes = findMatchingKeys(labels.serviceTypes, term);
    const categories = findMatchingKeys(labels.expenseCategories, term);
    return matches.filter(
      (entry) =>
        tables.has(entry.table) ||
        (entry.table === 'serviceEntries' && serviceTypes.has(entry.record.type)) ||
        (entry.table === 'expenseEntries' && categories.has(entry.record.category)) ||
        getSearchText(entry.record).includes(term),
    );
  }, entries);
}

function findMatchingKeys(labels: Record<string, string>, term: string): Set<string> {
  const matches = Object.entries(labels).filter(([, label]) =>
    normalizeSearchText(label).includes(term),
  );
  return new Set(matches.map(([key]) => key));
}

type SearchableRecord = { id: string } & Partial<
  Record<'station' | 'provider' | 'part' | 'notes' | 'description', string>
>;

const getSearchText = memoizeByReference((record: SearchableRecord) => {
  const name = record.station ?? record.provider ?? record.part ?? '';
  const details = record.notes ?? record.description ?? '';
  return normalizeSearchText(`${name}\n${details}`);
});
