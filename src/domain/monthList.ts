import { countLeading } from './binarySearch';
import { getMonthStart } from './dates';
import type { CalendarDate } from './records';

export interface MonthHeader<Row> {
  monthStart: CalendarDate;
  /** The month's rows, newest first. A header sums them only when it is on screen. */
  rows: readonly Row[];
}

export type MonthListItem<Row> = MonthHeader<Row> | Row;

export function isMonthHeader<Row extends object>(
  item: MonthListItem<Row>,
): item is MonthHeader<Row> {
  return 'monthStart' in item;
}

/** Lists `rows`, which are oldest first, newest first with a header before each month. */
export function buildMonthList<Row extends object>(
  rows: readonly Row[],
  getDate: (row: Row) => CalendarDate,
): MonthListItem<Row>[] {
  const sections: MonthListItem<Row>[][] = [];
  let end = rows.length;
  // A binary search finds each month's first row, so the loop runs once per month, not per row.
  for (let lastRow = rows[end - 1]; lastRow; lastRow = rows[end - 1]) {
    const monthStart = getMonthStart(getDate(lastRow));
    const earlierCount = countLeading(rows, (row) => getDate(row) < monthStart);
    // The bound keeps the loop advancing even if `rows` is out of order.
    const start = Math.min(earlierCount, end - 1);
    const monthRows = rows.slice(start, end).reverse();
    sections.push([{ monthStart, rows: monthRows }], monthRows);
    end = start;
  }
  return ([] as MonthListItem<Row>[]).concat(...sections);
}
