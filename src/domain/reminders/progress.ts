import { addMonths, countDaysBetween } from '../dates';
import type { CalendarDate, Reminder } from '../records';

function calculateFraction(remaining: number, total: number): number {
  if (remaining <= 0) return 1;
  return remaining >= total ? 0 : 1 - remaining / total;
}

function calculateDateProgress(
  { dueDate, repeatMonths, startDate }: Reminder,
  today: CalendarDate,
): number {
  if (dueDate === undefined) return 0;
  const cycleStart = repeatMonths ? addMonths(dueDate, -repeatMonths) : (startDate ?? today);
  return calculateFraction(countDaysBetween(today, dueDate), countDaysBetween(cycleStart, dueDate));
}

function calculateDistanceProgress(
  { dueOdometer, repeatDistance, startOdometer }: Reminder,
  odometer: number,
): number {
  if (dueOdometer === undefined) return 0;
  const cycleDistance = repeatDistance ?? dueOdometer - (startOdometer ?? 0);
  return calculateFraction(dueOdometer - odometer, cycleDistance);
}

/**
 * The elapsed fraction of the current cycle, from 0 to 1, by whichever of date and distance is further
 * along. A cycle is one repeat interval or, without a repeat, the span since the reminder was set.
 */
export function calculateProgress(
  reminder: Reminder,
  today: CalendarDate,
  odometer: number,
): number {
  return Math.max(
    calculateDateProgress(reminder, today),
    calculateDistanceProgress(reminder, odometer),
  );
}
