import { listEntriesInRange } from '../costs';
import type { DateRange } from '../dates';
import { getEntryCost, getEntryDate } from '../entries';
import { toCents } from '../money';
import {
  ENTRY_TABLES,
  type EntryTable,
  type ExpenseCategory,
  type VehicleHistory,
} from '../records';
import { BUCKET_KEY_LENGTHS, countMonths, listMonthKeys, listYearKeys } from './buckets';

/** More bars than this are too narrow to touch on a phone, so a longer range is shown by year. */
const MAX_MONTH_BUCKETS = 25;

export interface Costs {
  totalCents: number;
  centsByTable: Record<EntryTable, number>;
  centsByExpenseCategory: Record<ExpenseCategory, number>;
}

export interface CostBucket extends Costs {
  key: string;
}

export interface CostBreakdown extends Costs {
  granularity: 'month' | 'year';
  /** Every month or year of the range, oldest first, including those without costs. */
  buckets: CostBucket[];
}

function createZeroCosts(): Costs {
  return {
    totalCents: 0,
    centsByTable: { fuelEntries: 0, serviceEntries: 0, expenseEntries: 0, modifications: 0 },
    centsByExpenseCategory: { insurance: 0, tax: 0, parking: 0, toll: 0, wash: 0, other: 0 },
  };
}

export function calculateCostBreakdown(
  histories: readonly VehicleHistory[],
  range: DateRange,
): CostBreakdown {
  const granularity = countMonths(range) <= MAX_MONTH_BUCKETS ? 'month' : 'year';
  const keys = granularity === 'month' ? listMonthKeys(range) : listYearKeys(range);
  const keyLength = BUCKET_KEY_LENGTHS[granularity];
  const bucketsByKey = new Map(keys.map((key) => [key, { key, ...createZeroCosts() }]));
  const totals = createZeroCosts();

  for (const history of histories) {
    for (const table of ENTRY_TABLES) {
      for (const entry of listEntriesInRange(history, table, range)) {
        const cents = toCents(getEntryCost(entry));
        const category = entry.table === 'expenseEntries' ? entry.record.category : undefined;
        const bucket = bucketsByKey.get(getEntryDate(entry).slice(0, keyLength));
        if (bucket) addCost(bucket, table, category, cents);
        addCost(totals, table, category, cents);
      }
    }
  }
  return { ...totals, granularity, buckets: [...bucketsByKey.values()] };
}

function addCost(
  costs: Costs,
  table: EntryTable,
  category: ExpenseCategory | undefined,
  cents: number,
): void {
  costs.totalCents += cents;
  costs.centsByTable[table] += cents;
  if (category) costs.centsByExpenseCategory[category] += cents;
}

/** Returns the change in whole percent, or undefined when the previous period had no cost. */
export function calculatePercentChange(cents: number, previousCents: number): number | undefined {
  if (previousCents === 0) return undefined;
  const percentage = (Math.abs(cents - previousCents) * 100) / previousCents;
  return cents < previousCents ? 0 - Math.round(percentage) : Math.round(percentage);
}
