import { countDaysBetween } from '../dates';
import type { CalendarDate, ReminderStatus } from '../records';

export const DUE_SOON_DAYS = 14;
export const DUE_SOON_DISTANCE = 500;

export type OpenStatus = Exclude<ReminderStatus, 'done'>;

/** A higher number is more urgent. */
export const STATUS_SEVERITY: Record<OpenStatus, number> = {
  upcoming: 1,
  dueSoon: 2,
  overdue: 3,
};

export function getDateStatus(dueDate: CalendarDate, today: CalendarDate): OpenStatus {
  if (today > dueDate) return 'overdue';
  return countDaysBetween(today, dueDate) <= DUE_SOON_DAYS ? 'dueSoon' : 'upcoming';
}

export function getDistanceStatus(dueOdometer: number, odometer: number): OpenStatus {
  if (odometer >= dueOdometer) return 'overdue';
  return dueOdometer - odometer <= DUE_SOON_DISTANCE ? 'dueSoon' : 'upcoming';
}
