import Big from 'big.js';

import { calculateConsumption, listConsumptionIntervals, sumFuelUsage } from './consumption';
import { QUANTITY_PLACES, toCents } from './money';
import type { FuelEntry } from './records';
import { LITRES_PER_UNIT, type VehicleUnits } from './units';

/** The average price follows recent fills, since a lifetime average hides today's price. */
const AVERAGE_PRICE_FILL_COUNT = 10;

/** A figure is undefined when the fills do not give it. */
export interface FuelSummary {
  averageConsumption: number | undefined;
  averageUnitPrice: string | undefined;
  distancePerTank: number | undefined;
}

export function summarizeFuel(fills: readonly FuelEntry[], units: VehicleUnits): FuelSummary {
  const intervals = listConsumptionIntervals(fills);
  const usage = sumFuelUsage(intervals);
  return {
    averageConsumption: calculateConsumption(usage, units.consumption),
    averageUnitPrice: calculateAveragePrice(fills.slice(-AVERAGE_PRICE_FILL_COUNT), units),
    distancePerTank:
      intervals.length > 0 ? Math.round(usage.distance / intervals.length) : undefined,
  };
}

function calculateAveragePrice(fills: readonly FuelEntry[], units: VehicleUnits) {
  const cents = fills.reduce((sum, fill) => sum + toCents(fill.total), 0);
  const litres = fills.reduce((sum, fill) => sum.plus(fill.litres), new Big(0));
  if (litres.eq(0)) return undefined;
  return new Big(cents)
    .div(100)
    .times(LITRES_PER_UNIT[units.volume])
    .div(litres)
    .toFixed(QUANTITY_PLACES, Big.roundHalfUp);
}
