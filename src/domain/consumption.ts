import Big from 'big.js';

import { countLeading } from './binarySearch';
import { memoizeByReference } from './memoize';
import type { FuelEntry } from './records';
import { LITRES_PER_UNIT, type EfficiencyUnit } from './units';

const MICROLITRES_PER_LITRE = 1_000_000;
const CONSUMPTION_PLACES = 1;

/** Fuel used over a distance. Both are integers, so sums are exact. */
export interface FuelUsage {
  /** In the vehicle's distance unit. */
  distance: number;
  /** Millionths of a kWh for an electric vehicle. */
  microlitres: number;
}

/** The span between two full fills. */
export interface ConsumptionInterval extends FuelUsage {
  closingFill: FuelEntry;
}

/** The fields of a fill that consumption depends on. */
export type Fill = Pick<FuelEntry, 'date' | 'odometer' | 'litres' | 'fullTank' | 'hasMissedFill'>;

/** Like `listConsumptionIntervals`, without the cache, for fills that are not stored. */
export function buildIntervals<Item extends Fill>(fills: readonly Item[]) {
  const intervals: (FuelUsage & { closingFill: Item })[] = [];
  let openingOdometer: number | undefined;
  let microlitres = 0;
  let hasMissedFill = false;

  for (const fill of fills) {
    microlitres += Math.round(Number(fill.litres) * MICROLITRES_PER_LITRE);
    if (fill.hasMissedFill) hasMissedFill = true;
    // A second full fill at the opening odometer counts toward the next interval.
    if (!fill.fullTank || fill.odometer === openingOdometer) continue;

    const distance = fill.odometer - (openingOdometer ?? fill.odometer);
    if (distance > 0 && microlitres > 0 && !hasMissedFill) {
      intervals.push({ distance, microlitres, closingFill: fill });
    }
    openingOdometer = fill.odometer;
    microlitres = 0;
    hasMissedFill = false;
  }
  return intervals;
}

interface IntervalHistory {
  fills: readonly FuelEntry[];
  intervals: readonly ConsumptionInterval[];
}

/** A save replaces the array of fills but rarely its first element, which therefore keys the cache. */
const lastResultByFirstFill = new WeakMap<FuelEntry, IntervalHistory>();

/**
 * Returns the intervals that have a figure, oldest first. `fills` is in ascending order of date,
 * then odometer. After a change, only the intervals from the changed fill on are computed again.
 */
export const listConsumptionIntervals = memoizeByReference(
  (fills: readonly FuelEntry[]): readonly ConsumptionInterval[] => {
    const [firstFill] = fills;
    if (!firstFill) return [];
    const lastResult = lastResultByFirstFill.get(firstFill);
    const unchanged = lastResult ? listUnchangedIntervals(lastResult, fills) : [];
    const openingFill = unchanged.at(-1)?.closingFill ?? firstFill;
    const intervals = unchanged.concat(buildIntervals(fills.slice(fills.lastIndexOf(openingFill))));
    lastResultByFirstFill.set(firstFill, { fills, intervals });
    return intervals;
  },
);

/** Returns the intervals that close within the prefix that `previous` and `fills` share. */
function listUnchangedIntervals(previous: IntervalHistory, fills: readonly FuelEntry[]) {
  const changedIndex = fills.findIndex((fill, index) => fill !== previous.fills[index]);
  const lastSharedFill = changedIndex === -1 ? fills.at(-1) : fills[changedIndex - 1];
  if (!lastSharedFill) return [];
  const { intervals } = previous;
  return intervals.slice(
    0,
    countLeading(intervals, ({ closingFill }) => isFillBefore(closingFill, lastSharedFill)),
  );
}

function isFillBefore(first: Fill, second: Fill): boolean {
  return first.date === second.date ? first.odometer < second.odometer : first.date < second.date;
}

/** Returns the interval that `fill`, an element of `fills`, closes. */
export function findClosedInterval(
  fills: readonly FuelEntry[],
  fill: FuelEntry,
): ConsumptionInterval | undefined {
  const intervals = listConsumptionIntervals(fills);
  const index = countLeading(intervals, ({ closingFill }) => isFillBefore(closingFill, fill));
  const interval = intervals[index];
  return interval?.closingFill.id === fill.id ? interval : undefined;
}

/**
 * Returns the usage that the unsaved `draft` would close, in place of the fill `replacedId`. It
 * reads only the fills since the previous full tank, so a form can call it on each keystroke.
 */
export function previewFuelUsage(
  fills: readonly FuelEntry[],
  draft: Fill,
  replacedId?: string,
): FuelUsage | undefined {
  const recentFills: Fill[] = [draft];
  let openingOdometer: number | undefined;
  const earlierCount = countLeading(fills, (fill) => !isFillBefore(draft, fill));
  for (let index = earlierCount - 1; index >= 0; index -= 1) {
    const fill = fills[index];
    if (!fill || fill.id === replacedId) continue;
    if (openingOdometer !== undefined && fill.odometer !== openingOdometer) break;
    if (fill.fullTank) openingOdometer = fill.odometer;
    recentFills.push(fill);
  }
  return buildIntervals(recentFills.reverse()).find(({ closingFill }) => closingFill === draft);
}

export function sumFuelUsage(usages: readonly FuelUsage[]): FuelUsage {
  let distance = 0;
  let microlitres = 0;
  for (const usage of usages) {
    distance += usage.distance;
    microlitres += usage.microlitres;
  }
  return { distance, microlitres };
}

/** Returns the figure in `unit`, rounded half-up to one place, or undefined for an empty usage. */
export function calculateConsumption(usage: FuelUsage, unit: EfficiencyUnit): number | undefined {
  if (usage.distance === 0 || usage.microlitres === 0) return undefined;
  const litres = new Big(usage.microlitres).div(MICROLITRES_PER_LITRE);
  return divideUsage(new Big(usage.distance), litres, unit)
    .round(CONSUMPTION_PLACES, Big.roundHalfUp)
    .toNumber();
}

/** Returns total volume over total distance, or undefined when no interval has a figure. */
export function calculateAverageConsumption(
  fills: readonly FuelEntry[],
  unit: EfficiencyUnit,
): number | undefined {
  return calculateConsumption(sumFuelUsage(listConsumptionIntervals(fills)), unit);
}

function divideUsage(distance: Big, litres: Big, unit: EfficiencyUnit): Big {
  switch (unit) {
    case 'litresPer100Km':
    case 'kWhPer100Km':
      return litres.times(100).div(distance);
    case 'kmPerLitre':
    case 'miPerKWh':
      return distance.div(litres);
    case 'usMpg':
      return distance.times(LITRES_PER_UNIT.usGallon).div(litres);
    case 'ukMpg':
      return distance.times(LITRES_PER_UNIT.ukGallon).div(litres);
  }
}
