import type { DateRange } from '../dates';
import type { CalendarDate } from '../records';

export type Granularity = 'day' | 'month' | 'year';

/** A bucket's key is a prefix of the dates in it: `2027-01-09`, `2027-01` or `2027`. */
export const BUCKET_KEY_LENGTHS: Record<Granularity, number> = { day: 10, month: 7, year: 4 };

const MONTHS_PER_YEAR = 12;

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

/** Returns the part of `range` that lies in the year `yearKey`. */
export function clampToYear(range: DateRange, yearKey: string): DateRange {
  const [firstDay, lastDay] = [`${yearKey}-01-01`, `${yearKey}-12-31`];
  return {
    from: range.from > firstDay ? range.from : firstDay,
    to: range.to < lastDay ? range.to : lastDay,
  };
}
