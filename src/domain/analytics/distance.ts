import { countLeading } from '../binarySearch';
import { addDays, countDaysBetween, type DateRange } from '../dates';
import { getStartPoint, type OdometerPoint } from '../odometer';
import type { CalendarDate, VehicleHistory } from '../records';

type Point = Pick<OdometerPoint, 'date' | 'value'>;

/**
 * Returns the distance driven in `range`, in the vehicle's unit. The distance between two readings
 * is spread evenly over the days between them, so consecutive ranges add up.
 */
export function calculateDistanceInRange(history: VehicleHistory, range: DateRange): number {
  const opening = estimateOdometer(history, addDays(range.from, -1));
  return Math.max(estimateOdometer(history, range.to) - opening, 0);
}

/** Returns the value at the end of `date`: constant before the first reading and after the last. */
function estimateOdometer(history: VehicleHistory, date: CalendarDate): number {
  const { fuelEntries, serviceEntries, expenseEntries, modifications, odometerReadings } = history;
  const points = [
    getStartPoint(history.vehicle),
    ...findAdjacentPoints(odometerReadings, date, (reading) => reading),
    ...findAdjacentPoints(modifications, date, (record) => ({
      date: record.installedDate,
      value: record.odometer,
    })),
    ...[fuelEntries, serviceEntries, expenseEntries].flatMap((records) =>
      findAdjacentPoints<{ date: CalendarDate; odometer?: number }>(records, date, (record) => ({
        date: record.date,
        value: record.odometer,
      })),
    ),
  ].sort((first, second) => first.value - second.value || first.date.localeCompare(second.date));

  const previous = points.filter((point) => point.date <= date).at(-1);
  const next = points.find((point) => point.date > date && point.value >= (previous?.value ?? 0));
  if (!previous || !next) return (previous ?? next)?.value ?? 0;

  const fraction =
    countDaysBetween(previous.date, date) / countDaysBetween(previous.date, next.date);
  return Math.round(previous.value + fraction * (next.value - previous.value));
}

/** Returns the last odometer value up to `date` and the first after it, of sorted `records`. */
function findAdjacentPoints<Item extends object>(
  records: readonly Item[],
  date: CalendarDate,
  toPoint: (record: Item) => { date: CalendarDate; value: number | undefined },
): Point[] {
  const index = countLeading(records, (record) => toPoint(record).date <= date);
  return [records.slice(0, index).reverse(), records.slice(index)].flatMap((side) => {
    for (const record of side) {
      const point = toPoint(record);
      if (point.value !== undefined) return [{ date: point.date, value: point.value }];
    }
    return [];
  });
}
