import { countLeading } from '../binarySearch';
import type { DateRange } from '../dates';
import type { CalendarDate } from '../records';
import { BUCKET_KEY_LENGTHS, type Granularity } from './buckets';

/** More points than this are too close to touch on a phone. */
const MAX_POINT_COUNT = 60;

export interface Trend {
  granularity: Granularity;
  /** Oldest first, by bucket key. A bucket without data has no point. */
  points: { key: string; value: number }[];
  /** Weighted over the whole range, not the mean of the points. */
  average: number | undefined;
}

/** The two sums of a weighted average. */
export interface Ratio {
  numerator: number;
  denominator: number;
}

/** One vehicle's data for a trend. */
export interface Series<Item> {
  /** Oldest first. */
  items: readonly Item[];
  getDate: (item: Item) => CalendarDate;
  sumItems: (items: readonly Item[]) => Ratio;
}

export function sliceRange<Item extends object>(
  { items, getDate }: Series<Item>,
  range: DateRange,
): Item[] {
  return items.slice(
    countLeading(items, (item) => getDate(item) < range.from),
    countLeading(items, (item) => getDate(item) <= range.to),
  );
}

/**
 * Uses the finest granularity that fits `MAX_POINT_COUNT`. Several vehicles start at months, since
 * their daily figures would alternate on one line.
 */
export function buildTrend<Item extends object>(
  seriesByVehicle: readonly Series<Item>[],
  range: DateRange,
  calculateValue: (ratio: Ratio) => number | undefined,
): Trend {
  const seriesInRange = seriesByVehicle
    .map((series) => ({ ...series, items: sliceRange(series, range) }))
    .filter(({ items }) => items.length > 0);
  const candidates: Granularity[] = seriesInRange.length > 1 ? ['month'] : ['day', 'month'];
  const granularity =
    candidates.find((candidate) => fitsPointLimit(seriesInRange, candidate)) ?? 'year';

  const ratiosByKey = new Map<string, Ratio[]>();
  for (const series of seriesInRange) {
    for (const { key, start, end } of iterateBuckets(series, granularity)) {
      const ratio = series.sumItems(series.items.slice(start, end));
      ratiosByKey.set(key, [...(ratiosByKey.get(key) ?? []), ratio]);
    }
  }

  const points = [...ratiosByKey]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .flatMap(([key, ratios]) => {
      const value = calculateValue(sumRatios(ratios));
      return value === undefined ? [] : [{ key, value }];
    });
  const average = calculateValue(sumRatios([...ratiosByKey.values()].flat()));
  return { granularity, points, average };
}

/** Yields the index range of each bucket that has items, found by binary search. */
function* iterateBuckets<Item extends object>(
  { items, getDate }: Series<Item>,
  granularity: Granularity,
) {
  const getKey = (item: Item) => getDate(item).slice(0, BUCKET_KEY_LENGTHS[granularity]);
  let start = 0;
  for (let first = items[0]; first; first = items[start]) {
    const key = getKey(first);
    const end = countLeading(items, (item) => getKey(item) <= key);
    yield { key, start, end };
    start = end;
  }
}

function fitsPointLimit<Item extends object>(
  seriesByVehicle: readonly Series<Item>[],
  granularity: Granularity,
): boolean {
  const keys = new Set<string>();
  for (const series of seriesByVehicle) {
    for (const { key } of iterateBuckets(series, granularity)) {
      if (keys.add(key).size > MAX_POINT_COUNT) return false;
    }
  }
  return true;
}

function sumRatios(ratios: readonly Ratio[]): Ratio {
  return {
    numerator: ratios.reduce((sum, { numerator }) => sum + numerator, 0),
    denominator: ratios.reduce((sum, { denominator }) => sum + denominator, 0),
  };
}
