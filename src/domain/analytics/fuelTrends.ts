import {
  calculateConsumption,
  listConsumptionIntervals,
  sumFuelUsage,
  type ConsumptionInterval,
} from '../consumption';
import type { DateRange } from '../dates';
import type { DistanceUnit, FuelEntry, VehicleHistory } from '../records';
import { KILOMETRES_PER_MILE, LITRES_PER_UNIT, type VehicleUnits } from '../units';
import { buildTrend, sliceRange, type Ratio, type Series, type Trend } from './trend';

function getDistanceFactor(from: DistanceUnit, to: DistanceUnit): number {
  if (from === to) return 1;
  return to === 'km' ? Number(KILOMETRES_PER_MILE) : 1 / Number(KILOMETRES_PER_MILE);
}

/** Microlitres over distance in `unit`. An interval has the date of its closing fill. */
function createUsageSeries(
  history: VehicleHistory,
  unit: DistanceUnit,
): Series<ConsumptionInterval> {
  const distanceFactor = getDistanceFactor(history.vehicle.unit, unit);
  return {
    items: listConsumptionIntervals(history.fuelEntries),
    getDate: ({ closingFill }) => closingFill.date,
    sumItems(intervals) {
      const { microlitres, distance } = sumFuelUsage(intervals);
      return { numerator: microlitres, denominator: distance * distanceFactor };
    },
  };
}

function toConsumption({ numerator, denominator }: Ratio, units: VehicleUnits): number | undefined {
  return calculateConsumption({ microlitres: numerator, distance: denominator }, units.consumption);
}

/** Cost over litres, from the stored prices, since a total can include a discount or rounding. */
function sumPurchases(fills: readonly FuelEntry[]): Ratio {
  let numerator = 0;
  let denominator = 0;
  for (const fill of fills) {
    const litres = Number(fill.litres);
    numerator += litres * Number(fill.pricePerLitre);
    denominator += litres;
  }
  return { numerator, denominator };
}

export function calculateConsumptionInRange(
  history: VehicleHistory,
  range: DateRange,
  units: VehicleUnits,
): number | undefined {
  const series = createUsageSeries(history, units.distance);
  return toConsumption(series.sumItems(sliceRange(series, range)), units);
}

/** `histories` are all electric or all not. */
export function calculateConsumptionTrend(
  histories: readonly VehicleHistory[],
  range: DateRange,
  units: VehicleUnits,
): Trend {
  const series = histories.map((history) => createUsageSeries(history, units.distance));
  return buildTrend(series, range, (ratio) => toConsumption(ratio, units));
}

/** Prices per `units.volume`, weighted by volume. `histories` are all electric or all not. */
export function calculateUnitPriceTrend(
  histories: readonly VehicleHistory[],
  range: DateRange,
  units: VehicleUnits,
): Trend {
  const litresPerUnit = Number(LITRES_PER_UNIT[units.volume]);
  const series = histories.map(({ fuelEntries }): Series<FuelEntry> => ({
    items: fuelEntries,
    getDate: ({ date }) => date,
    sumItems: sumPurchases,
  }));
  return buildTrend(series, range, ({ numerator, denominator }) =>
    denominator > 0 ? (numerator / denominator) * litresPerUnit : undefined,
  );
}
