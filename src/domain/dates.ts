import dayjs from 'dayjs';

import type { CalendarDate } from './records';

export const MIN_DATE: CalendarDate = '1900-01-01';
export const MAX_DATE: CalendarDate = '2199-12-31';

const DATE_FORMAT = 'YYYY-MM-DD';
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** Returns the date of `epochMs` in the device's time zone. */
export function toCalendarDate(epochMs: number): CalendarDate {
  return dayjs(epochMs).format(DATE_FORMAT);
}

/** Returns the start of `date` in the device's time zone, for pickers and formatters. */
export function toLocalDate(date: CalendarDate): Date {
  return dayjs(date).toDate();
}

/** Tells whether `text` is an existing `YYYY-MM-DD` date from `MIN_DATE` to `MAX_DATE`. */
export function isCalendarDate(text: string): boolean {
  if (!DATE_PATTERN.test(text) || text < MIN_DATE || text > MAX_DATE) return false;
  // Depending on the engine, a month or day that is out of range yields NaN or overflows.
  const date = new Date(text);
  return (
    date.getUTCMonth() + 1 === Number(text.slice(5, 7)) && date.getUTCDate() === getDayOfMonth(text)
  );
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** The result falls on `anchorDay`, or on the last day of a shorter month. */
export function addMonths(
  date: CalendarDate,
  monthCount: number,
  anchorDay: number = getDayOfMonth(date),
): CalendarDate {
  const month = dayjs(date).startOf('month').add(monthCount, 'month');
  return month.date(Math.min(anchorDay, month.daysInMonth())).format(DATE_FORMAT);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  // A date-only ISO string parses as UTC, so daylight saving time has no effect.
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** Returns `YYYY-MM`. */
export function getMonthKey(date: CalendarDate): string {
  return date.slice(0, 7);
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${getMonthKey(date)}-01`;
}
