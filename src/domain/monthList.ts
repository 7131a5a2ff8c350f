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
  const items: MonthListItem<Row>[] = [];
  let month: { monthStart: CalendarDate; rows: Row[] } | undefined;

  for (const row of [...rows].reverse()) {
    const date = getDate(row);
    if (!month || date < month.monthStart) {
      month = { monthStart: getMonthStart(date), rows: [] };
      items.push(month);
    }
    month.rows.push(row);
    items.push(row);
  }
  return items;
}
