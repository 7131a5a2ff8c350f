import { countLeading } from '../binarySearch';
import {
  calculateConsumption,
  listConsumptionIntervals,
  sumFuelUsage,
  type FuelUsage,
} from '../consumption';
import type { DateRange } from '../dates';
import type { CalendarDate, DistanceUnit, VehicleHistory } from '../records';
import { KILOMETRES_PER_MILE, LITRES_PER_UNIT, type VehicleUnits } from '../units';
import { BUCKET_KEY_LENGTHS, type Granularity } from './buckets';

/** More points than this are too close to touch on a phone. */
const MAX_POINT_COUNT = 60;

export interface TrendPoint {
  /** The key of a bucket of the trend's granularity. */
  key: string;
  value: number;
}

export interface Trend {
  granularity: Granularity;
  /** Oldest first. A bucket without data has no point. */
  points: TrendPoint[];
  /** Weighted over the whole range, not the mean of the points. */
  average: number | undefined;
}

interface Dated {
  date: CalendarDate;
}

function sliceRange<Item extends object>(
  items: readonly Item[],
  getDate: (item: Item) => CalendarDate,
  range: DateRange,
): Item[] {
  return items.slice(
    countLeading(items, (item) => getDate(item) < range.from),
    countLeading(items, (item) => getDate(item) <= range.to),
  );
}

function getDistanceFactor(from: DistanceUnit, to: DistanceUnit): number {
  if (from === to) return 1;
  return to === 'km' ? Number(KILOMETRES_PER_MILE) : 1 / Number(KILOMETRES_PER_MILE);
}

/** Returns the intervals that close in `range`, with their distances in `unit`. */
export function listUsageInRange(
  history: VehicleHistory,
  range: DateRange,
  unit: DistanceUnit,
): (FuelUsage & Dated)[] {
  const factor = getDistanceFactor(history.vehicle.unit, unit);
  const intervals = listConsumptionIntervals(history.fuelEntries);
  return sliceRange(intervals, ({ closingFill }) => closingFill.date, range).map((interval) => ({
    date: interval.closingFill.date,
    distance: interval.distance * factor,
    microlitres: interval.microlitres,
  }));
}

/** `histories` are all electric or all not. */
export function calculateConsumptionTrend(
  histories: readonly VehicleHistory[],
  range: DateRange,
  units: VehicleUnits,
): Trend {
  return buildTrend(
    histories.map((history) => listUsageInRange(history, range, units.distance)),
    (usages) => calculateConsumption(sumFuelUsage(usages), units.consumption),
  );
}

/** Prices per `units.volume`, weighted by volume. `histories` are all electric or all not. */
export function calculateUnitPriceTrend(
  histories: readonly VehicleHistory[],
  range: DateRange,
  units: VehicleUnits,
): Trend {
  const litresPerUnit = Number(LITRES_PER_UNIT[units.volume]);
  const purchasesByVehicle = histories.map((history) =>
    sliceRange(history.fuelEntries, ({ date }) => date, range).map((fill) => ({
      date: fill.date,
      litres: Number(fill.litres),
      pricePerLitre: Number(fill.pricePerLitre),
    })),
  );
  return buildTrend(purchasesByVehicle, (purchases) => {
    let litres = 0;
    let cost = 0;
    for (const purchase of purchases) {
      litres += purchase.litres;
      cost += purchase.litres * purchase.pricePerLitre;
    }
    return litres > 0 ? (cost / litres) * litresPerUnit : undefined;
  });
}

/**
 * Uses the finest granularity that fits `MAX_POINT_COUNT`. Several vehicles start at months, since
 * their daily figures would alternate on one line.
 */
function buildTrend<Sample extends Dated>(
  samplesByVehicle: readonly Sample[][],
  calculateValue: (samples: readonly Sample[]) => number | undefined,
): Trend {
  const samples = samplesByVehicle.flat();
  const isOneVehicle = samplesByVehicle.filter(({ length }) => length > 0).length <= 1;
  const candidates: Granularity[] = isOneVehicle ? ['day', 'month'] : ['month'];
  const granularity = candidates.find((candidate) => fitsPointLimit(samples, candidate)) ?? 'year';

  const keyLength = BUCKET_KEY_LENGTHS[granularity];
  const samplesByKey = new Map<string, Sample[]>();
  for (const sample of samples) {
    const key = sample.date.slice(0, keyLength);
    const group = samplesByKey.get(key);
    if (group) group.push(sample);
    else samplesByKey.set(key, [sample]);
  }

  const points = [...samplesByKey]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .flatMap(([key, group]) => {
      const value = calculateValue(group);
      return value === undefined ? [] : [{ key, value }];
    });
  return { granularity, points, average: calculateValue(samples) };
}

function fitsPointLimit(samples: readonly Dated[], granularity: Granularity): boolean {
  const keyLength = BUCKET_KEY_LENGTHS[granularity];
  const keys = new Set<string>();
  return samples.every(({ date }) => keys.add(date.slice(0, keyLength)).size <= MAX_POINT_COUNT);
}
