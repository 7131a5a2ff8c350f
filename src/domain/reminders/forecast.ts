import { countLeading } from '../binarySearch';
import { addDays, countDaysBetween } from '../dates';
import { getStartPoint, listOdometerPoints, type OdometerPoint } from '../odometer';
import type { CalendarDate, VehicleHistory } from '../records';

const WINDOW_DAYS = 180;
const MIN_SPAN_DAYS = 14;
const MAX_FORECAST_DAYS = 3650;

export interface UsageRate {
  distancePerDay: number;
  lastReadingDate: CalendarDate;
}

function listPointsSince(history: VehicleHistory, from: CalendarDate): readonly OdometerPoint[] {
  function dropOlder<Item extends { date: CalendarDate }>(records: readonly Item[]): Item[] {
    return records.slice(countLeading(records, ({ date }) => date < from));
  }

  // Only the recent records are merged, so the cost does not depend on the length of the history.
  const points = listOdometerPoints({
    ...history,
    odometerReadings: dropOlder(history.odometerReadings),
    fuelEntries: dropOlder(history.fuelEntries),
    serviceEntries: dropOlder(history.serviceEntries),
    expenseEntries: dropOlder(history.expenseEntries),
    modifications: history.modifications.filter(({ installedDate }) => installedDate >= from),
  });

  // A `startOdometer` of 0 is often a default, and one dated after older history is not a reading.
  const start = getStartPoint(history.vehicle);
  const isStartReading =
    start.value > 0 && start.date >= from && points.every(({ date }) => date >= start.date);
  return isStartReading ? [start, ...points] : points;
}

/** Returns undefined unless the last 180 days hold two rising readings at least 14 days apart. */
export function calculateUsageRate(
  history: VehicleHistory,
  today: CalendarDate,
): UsageRate | undefined {
  const points = listPointsSince(history, addDays(today, -WINDOW_DAYS));
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return undefined;

  const spanDays = countDaysBetween(first.date, last.date);
  if (spanDays < MIN_SPAN_DAYS || last.value <= first.value) return undefined;
  return { distancePerDay: (last.value - first.value) / spanDays, lastReadingDate: last.date };
}

/**
 * Estimates when `remainingDistance` will have been driven, no earlier than `today`. Returns
 * undefined when none remains or the date is over ten years away.
 */
export function forecastDueDate(
  remainingDistance: number,
  { distancePerDay, lastReadingDate }: UsageRate,
  today: CalendarDate,
): CalendarDate | undefined {
  const dayCount = Math.ceil(remainingDistance / distancePerDay);
  if (dayCount <= 0 || dayCount > MAX_FORECAST_DAYS) return undefined;
  const date = addDays(lastReadingDate, dayCount);
  return date < today ? today : date;
}
