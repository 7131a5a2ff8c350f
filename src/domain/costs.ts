import Big from 'big.js';

import { countLeading } from './binarySearch';
import { getMonthStart, type DateRange } from './dates';
import { getEntryCost, getEntryDate, listEntries, type Entry } from './entries';
import { memoizeByReference } from './memoize';
import { QUANTITY_PLACES, toCents } from './money';
import { getCurrentOdometer, listOdometerPoints } from './odometer';
import {
  ENTRY_TABLES,
  type CalendarDate,
  type EntryTable,
  type VehicleHistory,
  type VehicleRecords,
} from './records';

export const sumEntryCents = memoizeByReference((entries: readonly Entry[]): number => {
  let cents = 0;
  for (const entry of entries) cents += toCents(getEntryCost(entry));
  return cents;
});

/** Returns the entries of `table` dated in `range`, oldest first. */
export function listEntriesInRange(
  records: VehicleRecords,
  table: EntryTable,
  range: DateRange,
): readonly Entry[] {
  const entries = listEntries(records, table);
  return entries.slice(
    countLeading(entries, (entry) => getEntryDate(entry) < range.from),
    countLeading(entries, (entry) => getEntryDate(entry) <= range.to),
  );
}

/** Sums the costs of `tables` in `range`. */
export function sumCostCents(
  records: VehicleRecords,
  range: DateRange,
  tables: readonly EntryTable[] = ENTRY_TABLES,
): number {
  return tables.reduce(
    (cents, table) => cents + sumEntryCents(listEntriesInRange(records, table, range)),
    0,
  );
}

export function sumMonthToDateCents(records: VehicleRecords, today: CalendarDate): number {
  return sumCostCents(records, { from: getMonthStart(today), to: today });
}

export function sumYearToDateCents(
  records: VehicleRecords,
  today: CalendarDate,
  table: EntryTable,
): number {
  return sumCostCents(records, { from: `${today.slice(0, 4)}-01-01`, to: today }, [table]);
}

function sumLifetimeCents(records: VehicleRecords): number {
  return ENTRY_TABLES.reduce(
    (cents, table) => cents + sumEntryCents(listEntries(records, table)),
    0,
  );
}

/** Returns the amount per distance unit with 3 places, or undefined without cost or distance. */
export function divideCostByDistance(cents: number, distance: number): string | undefined {
  if (cents === 0 || distance <= 0) return undefined;
  return new Big(cents).div(100).div(distance).toFixed(QUANTITY_PLACES, Big.roundHalfUp);
}

/** Divides all costs by the distance from the lowest known odometer to the current one. */
export const calculateCostPerDistance = memoizeByReference((history: VehicleHistory) => {
  const lowestOdometer = listOdometerPoints(history).reduce(
    (lowest, { value }) => Math.min(lowest, value),
    history.vehicle.startOdometer,
  );
  const distance = getCurrentOdometer(history) - lowestOdometer;
  return divideCostByDistance(sumLifetimeCents(history), distance);
});
