import { getMonthKey } from './dates';
import { memoizeByReference } from './memoize';
import { toCents } from './money';
import {
  compareOdometerPoints,
  getCurrentOdometerPoint,
  getStartPoint,
  listOdometerPoints,
  type OdometerPoint,
} from './odometer';
import type { VehicleHistory } from './records';

/** The last point of each period, oldest first. */
function listClosingPoints(
  points: readonly OdometerPoint[],
  getPeriodKey: (date: string) => string,
): OdometerPoint[] {
  return [...new Map(points.map((point) => [getPeriodKey(point.date), point])).values()];
}

export type ServiceHistorySummary = ReturnType<typeof summarizeServiceHistory>;

export const summarizeServiceHistory = memoizeByReference((history: VehicleHistory) => {
  const recordedPoints = listOdometerPoints(history);
  const startPoint = getStartPoint(history.vehicle);
  // A vehicle created for an import starts today, with a value older than its records.
  const isStartInOrder = recordedPoints.every(
    ({ date, value }) => date >= startPoint.date || value <= startPoint.value,
  );
  const points = isStartInOrder
    ? [startPoint, ...recordedPoints].sort(compareOdometerPoints)
    : recordedPoints;
  const sumCosts = (records: readonly { cost: string }[]) =>
    records.reduce((cents, { cost }) => cents + toCents(cost), 0);

  return {
    currentPoint: getCurrentOdometerPoint(history),
    firstPoint: points[0] ?? startPoint,
    monthlyPoints: listClosingPoints(points, getMonthKey),
    yearlyPoints: listClosingPoints(points, (date) => date.slice(0, 4)),
    serviceCents: sumCosts(history.serviceEntries),
    modificationCents: sumCosts(history.modifications),
  };
});
