import type { TFunction } from 'i18next';

import { toCents } from '../../domain/money';
import type { OdometerPoint } from '../../domain/odometer';
import type { CalendarDate, Locale, VehicleHistory } from '../../domain/records';
import { assessReminders } from '../../domain/reminders/assessment';
import type { Formatters } from '../../i18n/formatters';
import { type Content, markup } from '../html';

export interface ServiceHistoryOptions {
  history: VehicleHistory;
  today: CalendarDate;
  includesCosts: boolean;
  /** The document's language, which `t` and `format` are in. */
  locale: Locale;
  t: TFunction;
  format: Formatters;
}

interface Column<Row> {
  title: string;
  className?: 'fixed' | 'number';
  renderCell: (row: Row) => Content;
}

interface WorkRow {
  date: CalendarDate;
  odometer?: number;
  title: string;
  provider?: string;
  notes?: string;
  cost: string;
}

/** The header row repeats on every printed page. */
function renderTable<Row>(rows: readonly Row[], columns: readonly Column<Row>[]): Content {
  const renderRow = (row: Row) =>
    columns.map(
      ({ className, renderCell }) => markup`<td class="${className}">${renderCell(row)}</td>`,
    );
  return markup`
    <table>
      <thead><tr>${columns.map(({ className, title }) => markup`<th class="${className}">${title}</th>`)}</tr></thead>
      <tbody>${rows.map((row) => markup`<tr>${renderRow(row)}</tr>`)}</tbody>
    </table>`;
}

function renderWork({ title, provider, notes }: WorkRow): Content {
  return markup`
    <strong><bdi>${title}</bdi></strong>${provider && markup` · <bdi>${provider}</bdi>`}
    ${notes && markup`<div class="secondary notes"><bdi>${notes}</bdi></div>`}`;
}

/** Lists services or modifications, given oldest first, with the newest on top. */
export function renderWorkTable(
  rows: readonly WorkRow[],
  totalCents: number,
  { history, includesCosts, t, format }: ServiceHistoryOptions,
): Content {
  const columns: Column<WorkRow>[] = [
    {
      title: t('entries.fields.date'),
      className: 'fixed',
      renderCell: ({ date }) => format.formatDate(date),
    },
    {
      title: t('entries.fields.odometer'),
      className: 'fixed',
      renderCell: ({ odometer }) =>
        odometer !== undefined && format.formatDistance(odometer, history.vehicle.unit),
    },
    { title: t('serviceHistory.document.work'), renderCell: renderWork },
  ];
  const newestFirst = [...rows].reverse();
  if (!includesCosts) return renderTable(newestFirst, columns);

  const costColumn: Column<WorkRow> = {
    title: t('entries.fields.cost'),
    className: 'number',
    renderCell: ({ cost }) => format.formatMoney(toCents(cost)),
  };
  const total = t('serviceHistory.document.total', { amount: format.formatMoney(totalCents) });
  return [
    renderTable(newestFirst, [...columns, costColumn]),
    markup`<p class="total">${total}</p>`,
  ];
}

export function renderReadingList(
  points: readonly OdometerPoint[],
  { history, format }: ServiceHistoryOptions,
): Content {
  return renderFacts(
    points.map(({ date, value }) => [
      format.formatDate(date),
      format.formatDistance(value, history.vehicle.unit),
    ]),
  );
}

/** Omits a fact without a value. */
export function renderFacts(facts: readonly (readonly [string, Content])[]): Content {
  const items = facts.map(
    ([label, value]) =>
      value !== undefined && markup`<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  return markup`<dl>${items}</dl>`;
}

export function renderReminderTable({ history, today, t, format }: ServiceHistoryOptions): Content {
  const { open } = assessReminders(history, today);
  if (open.length === 0) return undefined;
  return renderTable(open, [
    {
      title: t('serviceHistory.document.work'),
      renderCell: ({ reminder }) => markup`<strong><bdi>${reminder.title}</bdi></strong>`,
    },
    {
      title: t('serviceHistory.document.dueDate'),
      className: 'fixed',
      renderCell: ({ reminder: { dueDate } }) => dueDate && format.formatDate(dueDate),
    },
    {
      title: t('serviceHistory.document.dueOdometer'),
      className: 'fixed',
      renderCell: ({ reminder: { dueOdometer } }) =>
        dueOdometer !== undefined && format.formatDistance(dueOdometer, history.vehicle.unit),
    },
    {
      title: t('serviceHistory.document.status'),
      className: 'number',
      renderCell: ({ nearest }) => t(`reminders.status.${nearest.status}`),
    },
  ]);
}
