import Big from 'big.js';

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

/**
 * Returns the intervals that have a figure, oldest first. `fills` is in ascending order of date,
 * then odometer.
 */
export const listConsumptionIntervals = memoizeByReference(
  (fills: readonly FuelEntry[]): readonly ConsumptionInterval[] => {
    const intervals: ConsumptionInterval[] = [];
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
  },
);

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

/** Tells whether a lower figure in `unit` means a more efficient vehicle. */
export function isLowerConsumptionBetter(unit: EfficiencyUnit): boolean {
  return unit === 'litresPer100Km' || unit === 'kWhPer100Km';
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
