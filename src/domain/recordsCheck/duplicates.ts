import { getEntryCost, getEntryDate, listEntries, type Entry } from '../entries';
import { toCents } from '../money';
import { ENTRY_TABLES, type ExpenseCategory, type VehicleHistory } from '../records';

/** Paying the same amount twice in a day is normal for these. */
const RECURRING_CATEGORIES: readonly ExpenseCategory[] = ['parking', 'toll'];

export interface DuplicateFinding {
  kind: 'duplicate';
  id: string;
  /** The copy to delete: the one of the pair with less detail. */
  duplicate: Entry;
  original: Entry;
}

/** Two entries of one table that share a key are candidates. */
function listMatchKeys(entry: Entry): string[] {
  const { odometer } = entry.record;
  const cents = toCents(getEntryCost(entry));
  const key = `${getEntryDate(entry)}|${cents}`;
  switch (entry.table) {
    case 'fuelEntries': {
      // A fill-up that is entered again later has another date, but the same odometer and volume.
      const volumeKey = `${odometer || entry.record.date}|${Number(entry.record.litres)}`;
      return cents === 0 ? [volumeKey] : [volumeKey, `${key}|${odometer}`];
    }
    case 'serviceEntries':
      return [`${key}|${odometer}|${entry.record.type}`];
    case 'expenseEntries': {
      const { category } = entry.record;
      return RECURRING_CATEGORIES.includes(category) ? [] : [`${key}|${category}`];
    }
    case 'modifications':
      return [`${key}|${entry.record.part.toLowerCase()}`];
  }
}

function getDescription({ table, record }: Entry): string | undefined {
  return table === 'modifications' ? record.description : record.notes;
}

/** Different notes tell apart the items of one workshop visit. */
function hasDifferentDescription(first: Entry, second: Entry): boolean {
  const firstText = getDescription(first);
  const secondText = getDescription(second);
  return first.table !== 'fuelEntries' && !!firstText && !!secondText && firstText !== secondText;
}

function countDetails(history: VehicleHistory, { record }: Entry): number {
  const fieldCount = Object.values(record).filter((value) => value !== undefined).length;
  const isReferenced =
    history.attachments.some(({ ownerId }) => ownerId === record.id) ||
    history.reminders.some(({ lastServiceId }) => lastServiceId === record.id);
  return isReferenced ? Infinity : fieldCount;
}

export function findDuplicates(history: VehicleHistory): DuplicateFinding[] {
  const findings: DuplicateFinding[] = [];
  for (const table of ENTRY_TABLES) {
    const entryByKey = new Map<string, Entry>();
    for (const entry of listEntries(history, table)) {
      const keys = listMatchKeys(entry);
      const match = keys
        .map((key) => entryByKey.get(key))
        .find((candidate) => candidate && !hasDifferentDescription(candidate, entry));

      const original =
        match && countDetails(history, match) >= countDetails(history, entry) ? match : entry;
      if (match) {
        const duplicate = original === match ? entry : match;
        findings.push({
          kind: 'duplicate',
          id: `duplicate:${duplicate.record.id}`,
          duplicate,
          original,
        });
      }
      for (const key of keys) entryByKey.set(key, original);
    }
  }
  return findings;
}
