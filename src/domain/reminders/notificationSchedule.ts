import { addDays, toCalendarDate, toLocalDate } from '../dates';
import { getCurrentOdometer } from '../odometer';
import type { CalendarDate, Reminder, Vehicle, VehicleHistory } from '../records';
import { assessReminders, type OpenReminder } from './assessment';
import { getDistanceStatus, STATUS_SEVERITY } from './status';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_SCHEDULED_COUNT = 60;
const NOTIFICATION_HOUR = 9;
const ADVANCE_NOTICE_DAYS = 7;

interface ReminderEvent {
  /** Derived from the reminder id, so that it is the same on every run. */
  id: string;
  vehicle: Vehicle;
  reminder: Reminder;
}

export interface DateEvent extends ReminderEvent {
  kind: 'dueDate' | 'advanceNotice' | 'forecast';
  /** The due date or, for `forecast`, the estimated date. */
  date: CalendarDate;
  /** Epoch milliseconds. */
  fireAt: number;
}

export interface DistanceEvent extends ReminderEvent {
  kind: 'dueSoon' | 'overdue';
  dueOdometer: number;
  remainingDistance: number;
}

/** The current odometer by vehicle id. */
export type OdometerSnapshot = Record<string, number>;

function shouldNotify(vehicle: Vehicle, reminder: Reminder): boolean {
  return reminder.notify && reminder.status !== 'done' && vehicle.archivedAt === undefined;
}

function listDateEvents(vehicle: Vehicle, { reminder, nearest, other }: OpenReminder): DateEvent[] {
  function createEvent(kind: DateEvent['kind'], date: CalendarDate, daysBefore: number): DateEvent {
    const fireAt = toLocalDate(addDays(date, -daysBefore)).setHours(NOTIFICATION_HOUR);
    return { id: `${reminder.id}:${kind}`, kind, vehicle, reminder, date, fireAt };
  }

  const { dueDate } = reminder;
  const events = dueDate
    ? [
        createEvent('advanceNotice', dueDate, ADVANCE_NOTICE_DAYS),
        createEvent('dueDate', dueDate, 0),
      ]
    : [];

  const forecastDate = [nearest, other].find((point) => point?.kind === 'distance')?.forecastDate;
  // When the due date comes first, its own notifications give the warning.
  if (forecastDate && (!dueDate || forecastDate < dueDate)) {
    events.push(createEvent('forecast', forecastDate, ADVANCE_NOTICE_DAYS));
  }
  return events;
}

/** Returns the nearest 60 notifications after `now`, each at 09:00 local time. */
export function computeNotificationSchedule(
  histories: readonly VehicleHistory[],
  now: number,
): DateEvent[] {
  const today = toCalendarDate(now);
  return histories
    .flatMap((history) =>
      assessReminders(history, today)
        .open.filter(({ reminder }) => shouldNotify(history.vehicle, reminder))
        .flatMap((openReminder) => listDateEvents(history.vehicle, openReminder)),
    )
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_SCHEDULED_COUNT);
}

export function takeOdometerSnapshot(histories: readonly VehicleHistory[]): OdometerSnapshot {
  return Object.fromEntries(
    histories.map((history) => [history.vehicle.id, getCurrentOdometer(history)]),
  );
}

/**
 * Returns the reminders that the distance driven since `previous` made due soon or overdue. A
 * vehicle that `previous` lacks has no new reading, and yields none.
 */
export function listDistanceEvents(
  histories: readonly VehicleHistory[],
  previous: OdometerSnapshot,
): DistanceEvent[] {
  return histories.flatMap((history) => {
    const { vehicle } = history;
    const odometer = getCurrentOdometer(history);
    const previousOdometer = previous[vehicle.id] ?? odometer;

    return history.reminders.flatMap((reminder): DistanceEvent[] => {
      const { dueOdometer } = reminder;
      if (dueOdometer === undefined || !shouldNotify(vehicle, reminder)) return [];
      const kind = getDistanceStatus(dueOdometer, odometer);
      const previousStatus = getDistanceStatus(dueOdometer, previousOdometer);
      if (kind === 'upcoming' || STATUS_SEVERITY[kind] <= STATUS_SEVERITY[previousStatus])
        return [];

      const remainingDistance = dueOdometer - odometer;
      const id = `${reminder.id}:${kind}`;
      return [{ id, kind, vehicle, reminder, dueOdometer, remainingDistance }];
    });
  });
}
