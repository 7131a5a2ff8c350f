import { countLeading } from './binarySearch';
import {
  compareOdometerPoints,
  getStartPoint,
  listOdometerPoints,
  type OdometerPoint,
} from './odometer';
import type { CalendarDate, VehicleHistory } from './records';

export interface OdometerHistoryRow {
  point: OdometerPoint;
  /** The difference from the previous record. */
  distance: number | undefined;
  /** True on both sides of a decrease, since either value may be the typo. */
  isOutOfOrder: boolean;
}

/**
 * Returns every odometer value, oldest first. The starting odometer is listed but not compared,
 * because records may predate it.
 */
export function listOdometerRows(history: VehicleHistory): OdometerHistoryRow[] {
  const points = listOdometerPoints(history);
  const rows = points.map((point, index): OdometerHistoryRow => {
    const previous = points[index - 1];
    const next = points[index + 1] ?? point;
    return {
      point,
      distance: previous && point.value - previous.value,
      isOutOfOrder: point.value < (previous?.value ?? 0) || point.value > next.value,
    };
  });

  const start = getStartPoint(history.vehicle);
  const startIndex = countLeading(points, (point) => compareOdometerPoints(point, start) < 0);
  rows.splice(startIndex, 0, { point: start, distance: undefined, isOutOfOrder: false });
  return rows;
}

/** Returns the last odometer value on or before `date`, without scanning the history. */
export function findLastReading(history: VehicleHistory, date: CalendarDate): number | undefined {
  const points = listOdometerPoints(history);
  const lastValue = points[countLeading(points, (point) => point.date <= date) - 1]?.value;
  const start = getStartPoint(history.vehicle);
  return date >= start.date ? Math.max(start.value, lastValue ?? 0) : lastValue;
}
