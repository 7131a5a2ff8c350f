import { addMonths, getDayOfMonth, MAX_DATE } from '../dates';
import { FIELD_LIMITS } from '../fieldLimits.gen';
import type { CalendarDate, Reminder, VehicleHistory } from '../records';

export interface Completion {
  date: CalendarDate;
  odometer: number;
  /** The linked service, absent for Mark done. */
  serviceId?: string;
}

type DueFields = Pick<Reminder, 'dueDate' | 'dueOdometer' | 'anchorDayOfMonth'>;

/** Returns undefined without an interval, and stays within the dates that the server accepts. */
export function addRepeatMonths(date: CalendarDate, repeatMonths?: number, anchorDay?: number) {
  if (repeatMonths === undefined) return undefined;
  const dueDate = addMonths(date, repeatMonths, anchorDay);
  return dueDate > MAX_DATE ? MAX_DATE : dueDate;
}

/** Returns undefined without an interval, and stays within the values that the server accepts. */
export function addRepeatDistance(odometer: number, repeatDistance?: number) {
  if (repeatDistance === undefined) return undefined;
  return Math.min(odometer + repeatDistance, FIELD_LIMITS.Odometer.maximum);
}

export function isRepeating({ repeatMonths, repeatDistance }: Reminder): boolean {
  return repeatMonths !== undefined || repeatDistance !== undefined;
}

/** A completion older than the last one belongs to a past cycle and changes nothing. */
export function precedesLastCompletion(
  reminder: Reminder,
  { date, odometer }: Completion,
): boolean {
  const { lastCompletedDate, lastCompletedOdometer = 0 } = reminder;
  if (lastCompletedDate === undefined) return false;
  return date === lastCompletedDate ? odometer < lastCompletedOdometer : date < lastCompletedDate;
}

function isBackdated(history: VehicleHistory, reminder: Reminder, date: CalendarDate): boolean {
  return [
    reminder.startDate,
    history.odometerReadings.at(-1)?.date,
    history.fuelEntries.at(-1)?.date,
    history.serviceEntries.at(-1)?.date,
    history.expenseEntries.at(-1)?.date,
    history.modifications.at(-1)?.installedDate,
  ].some((knownDate) => knownDate !== undefined && date < knownDate);
}

/** A due point without an interval is dropped, since it would stay overdue for ever. */
function calculateNextDue(reminder: Reminder, completion: Completion): DueFields {
  const { dueDate, repeatMonths, repeatDistance, repeatFrom } = reminder;
  const origin = repeatFrom === 'dueDate' ? dueDate : undefined;
  const anchorDayOfMonth = origin
    ? (reminder.anchorDayOfMonth ?? getDayOfMonth(origin))
    : undefined;
  return {
    anchorDayOfMonth,
    dueDate: addRepeatMonths(origin ?? completion.date, repeatMonths, anchorDayOfMonth),
    dueOdometer: addRepeatDistance(completion.odometer, repeatDistance),
  };
}

function pickLater<Value extends string | number>(next?: Value, current?: Value) {
  return next !== undefined && current !== undefined && current > next ? current : next;
}

/**
 * Rolls a repeating reminder forward and marks any other as done. A backdated completion never
 * moves a due point backward. Returns `reminder` itself when the completion has no effect.
 */
export function completeReminder(
  history: VehicleHistory,
  reminder: Reminder,
  completion: Completion,
): Reminder {
  if (reminder.status === 'done' || precedesLastCompletion(reminder, completion)) return reminder;

  const completed: Reminder = {
    ...reminder,
    lastServiceId: completion.serviceId,
    lastCompletedDate: completion.date,
    lastCompletedOdometer: completion.odometer,
    previousDueDate: reminder.dueDate,
    previousDueOdometer: reminder.dueOdometer,
  };
  if (!isRepeating(reminder)) return { ...completed, status: 'done' };

  const next = calculateNextDue(reminder, completion);
  if (isBackdated(history, reminder, completion.date)) {
    next.dueDate = pickLater(next.dueDate, reminder.dueDate);
    next.dueOdometer = pickLater(next.dueOdometer, reminder.dueOdometer);
  }
  return { ...completed, ...next, status: 'upcoming' };
}

/** Restores the due points from before the last completion, and reopens a done reminder. */
export function undoCompletion(reminder: Reminder): Reminder {
  const { previousDueDate, previousDueOdometer } = reminder;
  const hasPreviousDue = previousDueDate !== undefined || previousDueOdometer !== undefined;
  return {
    ...reminder,
    ...(hasPreviousDue && { dueDate: previousDueDate, dueOdometer: previousDueOdometer }),
    status: 'upcoming',
    lastServiceId: undefined,
    lastCompletedDate: undefined,
    lastCompletedOdometer: undefined,
    previousDueDate: undefined,
    previousDueOdometer: undefined,
  };
}
