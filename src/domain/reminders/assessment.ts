import { countDaysBetween } from '../dates';
import { getCurrentOdometer } from '../odometer';
import type { CalendarDate, Reminder, VehicleHistory } from '../records';
import { calculateUsageRate, forecastDueDate, type UsageRate } from './forecast';
import { calculateHealth, type Health } from './health';
import { calculateProgress } from './progress';
import {
  DUE_SOON_DAYS,
  DUE_SOON_DISTANCE,
  getDateStatus,
  getDistanceStatus,
  STATUS_SEVERITY,
  type OpenStatus,
} from './status';

/** Ranks a distance against a date when the vehicle has no usage rate. */
const DEFAULT_DISTANCE_PER_DAY = DUE_SOON_DISTANCE / DUE_SOON_DAYS;

/** `remainingDays` and `remainingDistance` are negative once the due point has passed. */
export type DuePoint = { status: OpenStatus; remainingDays: number } & (
  | { kind: 'date'; dueDate: CalendarDate }
  | {
      kind: 'distance';
      dueOdometer: number;
      remainingDistance: number;
      forecastDate: CalendarDate | undefined;
    }
);

export interface OpenReminder {
  reminder: Reminder;
  /** The more urgent due point, whose status is the reminder's. */
  nearest: DuePoint;
  other: DuePoint | undefined;
  /** From 0 to 1. */
  progress: number;
}

export interface ReminderAssessment {
  /** Most urgent first. */
  open: OpenReminder[];
  /** Most recently completed first. */
  completed: Reminder[];
  health: Health;
  odometer: number;
}

interface VehicleState {
  today: CalendarDate;
  odometer: number;
  usageRate: UsageRate | undefined;
}

function assessDate(dueDate: CalendarDate, { today }: VehicleState): DuePoint {
  return {
    kind: 'date',
    dueDate,
    status: getDateStatus(dueDate, today),
    remainingDays: countDaysBetween(today, dueDate),
  };
}

function assessDistance(
  dueOdometer: number,
  { today, odometer, usageRate }: VehicleState,
): DuePoint {
  const remainingDistance = dueOdometer - odometer;
  const forecastDate = usageRate && forecastDueDate(remainingDistance, usageRate, today);
  return {
    kind: 'distance',
    dueOdometer,
    status: getDistanceStatus(dueOdometer, odometer),
    remainingDistance,
    forecastDate,
    remainingDays: forecastDate
      ? countDaysBetween(today, forecastDate)
      : remainingDistance / (usageRate?.distancePerDay ?? DEFAULT_DISTANCE_PER_DAY),
  };
}

function compareUrgency(first: DuePoint, second: DuePoint): number {
  return (
    STATUS_SEVERITY[second.status] - STATUS_SEVERITY[first.status] ||
    first.remainingDays - second.remainingDays
  );
}

function assessReminder(reminder: Reminder, state: VehicleState): OpenReminder[] {
  const duePoints: DuePoint[] = [];
  if (reminder.dueDate !== undefined) duePoints.push(assessDate(reminder.dueDate, state));
  if (reminder.dueOdometer !== undefined) {
    duePoints.push(assessDistance(reminder.dueOdometer, state));
  }
  const [nearest, other] = duePoints.sort(compareUrgency);
  const progress = calculateProgress(reminder, state.today, state.odometer);
  return nearest ? [{ reminder, nearest, other, progress }] : [];
}

function compareCompletions(first: Reminder, second: Reminder): number {
  return (second.lastCompletedDate ?? '').localeCompare(first.lastCompletedDate ?? '');
}

/** Of a reminder's stored `status`, only `done` is read; the others are computed here. */
export function assessReminders(history: VehicleHistory, today: CalendarDate): ReminderAssessment {
  const odometer = getCurrentOdometer(history);
  const state = { today, odometer, usageRate: calculateUsageRate(history, today) };
  const open = history.reminders
    .filter(({ status }) => status !== 'done')
    .flatMap((reminder) => assessReminder(reminder, state))
    .sort((first, second) => compareUrgency(first.nearest, second.nearest));

  return {
    open,
    completed: history.reminders.filter(({ status }) => status === 'done').sort(compareCompletions),
    health: calculateHealth(open.map(({ nearest }) => nearest.status)),
    odometer,
  };
}
