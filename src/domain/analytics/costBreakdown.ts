import { listEntriesInRange, sumCostCents } from '../costs';
import type { DateRange } from '../dates';
import { FIELD_LIMITS } from '../fieldLimits.gen';
import { toCents } from '../money';
import {
  ENTRY_TABLES,
  type EntryTable,
  type ExpenseCategory,
  type VehicleHistory,
} from '../records';
import { clampToBucket, countMonths, listMonthKeys, listYearKeys } from './buckets';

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
  const buckets = keys.map((key) => ({ key, ...sumCosts(histories, clampToBucket(range, key)) }));

  const totals = createZeroCosts();
  for (const bucket of buckets) {
    totals.totalCents += bucket.totalCents;
    for (const table of ENTRY_TABLES) totals.centsByTable[table] += bucket.centsByTable[table];
    for (const category of FIELD_LIMITS.ExpenseCategory.enum) {
      totals.centsByExpenseCategory[category] += bucket.centsByExpenseCategory[category];
    }
  }
  return { ...totals, granularity, buckets };
}

function sumCosts(histories: readonly VehicleHistory[], range: DateRange): Costs {
  const costs = createZeroCosts();
  for (const history of histories) {
    for (const table of ENTRY_TABLES) {
      const cents = sumCostCents(history, range, [table]);
      costs.centsByTable[table] += cents;
      costs.totalCents += cents;
    }
    for (const { table, record } of listEntriesInRange(history, 'expenseEntries', range)) {
      if (table === 'expenseEntries') {
        costs.centsByExpenseCategory[record.category] += toCents(record.amount);
      }
    }
  }
  return costs;
}

/** Returns the change in whole percent, or undefined when the previous period had no cost. */
export function calculatePercentChange(cents: number, previousCents: number): number | undefined {
  if (previousCents === 0) return undefined;
  const percentage = (Math.abs(cents - previousCents) * 100) / previousCents;
  return cents < previousCents ? 0 - Math.round(percentage) : Math.round(percentage);
}
