import { addMonths, type DateRange } from '../dates';
import type { CalendarDate } from '../records';

export type Granularity = 'day' | 'month' | 'year';

/** A bucket's key is a prefix of the dates in it: `2027-01-09`, `2027-01` or `2027`. */
export const BUCKET_KEY_LENGTHS: Record<Granularity, number> = { day: 10, month: 7, year: 4 };

const MONTHS_PER_YEAR = 12;
const LAST_DAY_OF_MONTH = 31;

function toMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

/** Counts the calendar months that `range` touches. */
export function countMonths(range: DateRange): number {
  return toMonthIndex(range.to) - toMonthIndex(range.from) + 1;
}

export function listMonthKeys(range: DateRange): string[] {
  const firstIndex = toMonthIndex(range.from);
  return Array.from({ length: countMonths(range) }, (_, offset) => {
    const year = Math.floor((firstIndex + offset) / MONTHS_PER_YEAR);
    const month = ((firstIndex + offset) % MONTHS_PER_YEAR) + 1;
    return `${year}-${String(month).padStart(2, '0')}`;
  });
}

export function listYearKeys(range: DateRange): string[] {
  const firstYear = Number(range.from.slice(0, 4));
  const yearCount = Number(range.to.slice(0, 4)) - firstYear + 1;
  return Array.from({ length: yearCount }, (_, offset) => String(firstYear + offset));
}

/** Returns the part of `range` that lies in the month or year `key`. */
export function clampToBucket(range: DateRange, key: string): DateRange {
  const isYear = key.length === BUCKET_KEY_LENGTHS.year;
  const firstDay = isYear ? `${key}-01-01` : `${key}-01`;
  const lastDay = isYear ? `${key}-12-31` : addMonths(firstDay, 0, LAST_DAY_OF_MONTH);
  return {
    from: range.from > firstDay ? range.from : firstDay,
    to: range.to < lastDay ? range.to : lastDay,
  };
}
