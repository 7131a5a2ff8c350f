import { countDaysBetween } from './dates';
import { getStartPoint, listOdometerPoints, type OdometerPoint } from './odometer';
import type { CalendarDate, VehicleHistory } from './records';

const MAX_DISTANCE_PER_DAY = 5000;

export interface OdometerCandidate {
  date: CalendarDate;
  value: number;
  /** The record being edited, whose stored value is no bound. A vehicle's id edits its start. */
  recordId?: string;
  /** True for "Update odometer": the value is the latest of its day. */
  isLatestOfDay?: boolean;
}

/** `lowerThanEarlier` blocks the save. The other kinds need a confirmation. */
export interface OdometerConflict {
  kind: 'lowerThanEarlier' | 'lowerThanSameDay' | 'higherThanLater' | 'largeIncrease';
  point: OdometerPoint;
}

/** Returns the most serious conflict of `candidate` with the vehicle's other odometer values. */
export function findOdometerConflict(
  history: VehicleHistory,
  candidate: OdometerCandidate,
): OdometerConflict | undefined {
  const { date, value, recordId, isLatestOfDay } = candidate;
  const start = getStartPoint(history.vehicle);
  if (recordId === start.recordId) return findStartConflict(history, start, value);

  let highestEarlier = date >= start.date ? start : undefined;
  let highestSameDay: OdometerPoint | undefined;
  let lowestLater: OdometerPoint | undefined;

  for (const point of listOdometerPoints(history)) {
    if (point.recordId === recordId) {
      if (point.date === date && point.value === value) return undefined;
    } else if (point.date < date) {
      highestEarlier = selectHigher(highestEarlier, point);
    } else if (point.date === date) {
      highestSameDay = selectHigher(highestSameDay, point);
    } else if (!lowestLater || point.value < lowestLater.value) {
      lowestLater = point;
    }
  }

  if (highestEarlier && value < highestEarlier.value) {
    return { kind: 'lowerThanEarlier', point: highestEarlier };
  }
  if (highestSameDay && value < highestSameDay.value) {
    return { kind: isLatestOfDay ? 'lowerThanEarlier' : 'lowerThanSameDay', point: highestSameDay };
  }
  if (lowestLater && value > lowestLater.value) {
    return { kind: 'higherThanLater', point: lowestLater };
  }
  const previous = highestSameDay ? selectHigher(highestEarlier, highestSameDay) : highestEarlier;
  if (previous && isLargeIncrease(previous, candidate)) {
    return { kind: 'largeIncrease', point: previous };
  }
  return undefined;
}

/** The start bounds only the records from its own date on, so only they can contradict it. */
function findStartConflict(
  history: VehicleHistory,
  start: OdometerPoint,
  editedValue: number,
): OdometerConflict | undefined {
  if (editedValue === start.value) return undefined;
  const point = listOdometerPoints(history).find(
    ({ date, value }) => date >= start.date && value < editedValue,
  );
  return point && { kind: 'higherThanLater', point };
}

function selectHigher(current: OdometerPoint | undefined, next: OdometerPoint): OdometerPoint {
  return current && current.value > next.value ? current : next;
}

function isLargeIncrease(previous: OdometerPoint, { date, value }: OdometerCandidate): boolean {
  const dayCount = Math.max(1, countDaysBetween(previous.date, date));
  return value - previous.value > MAX_DISTANCE_PER_DAY * dayCount;
}
