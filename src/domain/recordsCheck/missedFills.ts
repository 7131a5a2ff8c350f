import { listConsumptionIntervals, type ConsumptionInterval, type FuelUsage } from '../consumption';
import type { FuelEntry } from '../records';
import { findMedian } from './median';

const MIN_INTERVAL_COUNT = 4;
/** One missed fill about doubles the distance per litre; motorway driving adds less than half. */
const MIN_ECONOMY_RATIO = 1.6;

export interface MissedFillFinding {
  kind: 'missedFill';
  id: string;
  interval: ConsumptionInterval;
  /** The interval of median economy. */
  typicalUsage: FuelUsage;
}

function getEconomy({ distance, microlitres }: FuelUsage): number {
  return distance / microlitres;
}

/** An interval that starts or ends at one of `suspectOdometers` has another cause, and is skipped. */
export function findMissedFills(
  fills: readonly FuelEntry[],
  suspectOdometers: ReadonlySet<number>,
): MissedFillFinding[] {
  const intervals = listConsumptionIntervals(fills).filter(
    ({ closingFill: { odometer }, distance }) =>
      !suspectOdometers.has(odometer) && !suspectOdometers.has(odometer - distance),
  );
  const medianEconomy = findMedian(intervals.map(getEconomy));
  const medianDistance = findMedian(intervals.map(({ distance }) => distance)) ?? 0;
  const typicalUsage = intervals.find((interval) => getEconomy(interval) === medianEconomy);
  if (!typicalUsage || intervals.length < MIN_INTERVAL_COUNT) return [];

  // A short interval is economical when the tank was only topped up less fully than before.
  return intervals
    .filter(
      (interval) =>
        interval.distance > medianDistance &&
        getEconomy(interval) >= getEconomy(typicalUsage) * MIN_ECONOMY_RATIO,
    )
    .map((interval) => ({
      kind: 'missedFill',
      id: `missedFill:${interval.closingFill.id}`,
      interval,
      typicalUsage,
    }));
}
