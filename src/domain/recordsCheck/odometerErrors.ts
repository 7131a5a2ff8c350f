import { countLeading } from '../binarySearch';
import { countDaysBetween } from '../dates';
import { listOdometerPoints, type OdometerPoint } from '../odometer';
import type { VehicleHistory } from '../records';
import { findMedian } from './median';

/** An extra digit multiplies a value by about 10. */
const MIN_EXTRA_DIGIT_RATIO = 5;
/** The latest value is implausible at this many times the vehicle's usual daily distance. */
const IMPLAUSIBLE_RATE_RATIO = 10;
const DEFAULT_DISTANCE_PER_DAY = 100;
const MIN_DISTANCE_PER_DAY = 20;
const RATE_SAMPLE_SIZE = 20;

export interface OutOfOrderFinding {
  kind: 'outOfOrder';
  id: string;
  point: OdometerPoint;
  /** An earlier point with a higher value, or a later one with a lower value. */
  conflictingPoint: OdometerPoint;
}

export interface ExtraDigitFinding {
  kind: 'extraDigit';
  id: string;
  point: OdometerPoint;
  suggestedValue: number;
}

export type OdometerFinding = OutOfOrderFinding | ExtraDigitFinding;

interface SequenceNode {
  point: OdometerPoint;
  previous: SequenceNode | undefined;
}

/** Returns the longest non-decreasing subsequence. The points that it omits are the fewest errors. */
function listOrderedPoints(points: readonly OdometerPoint[]): OdometerPoint[] {
  const lowestTailByLength: SequenceNode[] = [];
  for (const point of points) {
    const length = countLeading(lowestTailByLength, (tail) => tail.point.value <= point.value);
    lowestTailByLength[length] = { point, previous: lowestTailByLength[length - 1] };
  }

  const orderedPoints: OdometerPoint[] = [];
  for (let node = lowestTailByLength.at(-1); node; node = node.previous) {
    orderedPoints.push(node.point);
  }
  return orderedPoints.reverse();
}

/**
 * Proposes the value without one of its digits, within the bounds. A repeated or final digit is the
 * likeliest typo; among equally likely ones, the result nearest `estimate` wins.
 */
function findExtraDigit(
  point: OdometerPoint,
  { minimum, maximum, estimate }: { minimum: number; maximum: number; estimate: number },
): ExtraDigitFinding | undefined {
  if (point.value < estimate * MIN_EXTRA_DIGIT_RATIO) return undefined;
  const digits = String(point.value);
  const candidates = Array.from(digits, (digit, index) => ({
    value: Number(digits.slice(0, index) + digits.slice(index + 1)),
    isLikelyTypo: index === digits.length - 1 || digit === digits[index + 1],
  }));
  const suggestedValue = candidates
    .filter(({ value }) => value >= minimum && value <= maximum)
    .sort(
      (first, second) =>
        Number(second.isLikelyTypo) - Number(first.isLikelyTypo) ||
        Math.abs(first.value - estimate) - Math.abs(second.value - estimate),
    )[0]?.value;

  if (suggestedValue === undefined) return undefined;
  return { kind: 'extraDigit', id: getFindingId(point), point, suggestedValue };
}

/** Includes the value, so that a dismissal ends when the value changes. */
function getFindingId({ recordId, value }: OdometerPoint): string {
  return `odometer:${recordId}:${value}`;
}

function interpolateValue(previous: OdometerPoint, next: OdometerPoint, { date }: OdometerPoint) {
  const fraction =
    countDaysBetween(previous.date, date) / Math.max(1, countDaysBetween(previous.date, next.date));
  return previous.value + (next.value - previous.value) * fraction;
}

function classifyOutlier(
  point: OdometerPoint,
  previous: OdometerPoint | undefined,
  next: OdometerPoint | undefined,
): OdometerFinding | undefined {
  const isTooHigh = next !== undefined && point.value > next.value;
  const extraDigit = isTooHigh
    ? findExtraDigit(point, {
        minimum: previous?.value ?? next.value / 2,
        maximum: next.value,
        estimate: previous ? interpolateValue(previous, next, point) : next.value,
      })
    : undefined;
  const conflictingPoint = isTooHigh ? next : previous;
  return (
    extraDigit ??
    (conflictingPoint && { kind: 'outOfOrder', id: getFindingId(point), point, conflictingPoint })
  );
}

function estimateDistancePerDay(points: readonly OdometerPoint[]): number {
  const rates = points.flatMap((point, index) => {
    const previous = points[index - 1];
    if (!previous || previous.date === point.date) return [];
    return [(point.value - previous.value) / countDaysBetween(previous.date, point.date)];
  });
  return findMedian(rates) ?? DEFAULT_DISTANCE_PER_DAY;
}

/** An extra digit in the latest value breaks no order, so it shows only as an implausible jump. */
function checkLatestPoint(orderedPoints: readonly OdometerPoint[]): ExtraDigitFinding | undefined {
  const latest = orderedPoints.at(-1);
  const previous = orderedPoints.at(-2);
  if (!latest || !previous) return undefined;

  const distancePerDay = estimateDistancePerDay(orderedPoints.slice(-RATE_SAMPLE_SIZE, -1));
  const dayCount = Math.max(1, countDaysBetween(previous.date, latest.date));
  const maxDistance =
    Math.max(distancePerDay, MIN_DISTANCE_PER_DAY) * dayCount * IMPLAUSIBLE_RATE_RATIO;
  if (latest.value - previous.value <= maxDistance) return undefined;

  return findExtraDigit(latest, {
    minimum: previous.value,
    maximum: previous.value + maxDistance,
    estimate: previous.value + distancePerDay * dayCount,
  });
}

export function findOdometerErrors(history: VehicleHistory): OdometerFinding[] {
  // Other apps export 0 for an unknown odometer.
  const points = listOdometerPoints(history).filter(({ value }) => value > 0);
  const orderedPoints = listOrderedPoints(points);
  const findings: (OdometerFinding | undefined)[] = [];

  let nextIndex = 0;
  for (const point of points) {
    const next = orderedPoints[nextIndex];
    if (point === next) nextIndex += 1;
    else findings.push(classifyOutlier(point, orderedPoints[nextIndex - 1], next));
  }
  findings.push(checkLatestPoint(orderedPoints));
  return findings.filter((finding) => finding !== undefined);
}
