import type { EntryTable, ExpenseCategory } from '../../records';
import { parseBooleanCell } from '../cells/booleanCell';
import { findExpenseCategory, findReminderCategory, findServiceType } from '../cells/categories';
import { parseDateCell } from '../cells/dateCell';
import { omitZero, parseIdCell } from '../cells/numberCell';
import { joinLines } from '../cells/textCell';
import type { CsvRow } from '../csv/parseCsv';
import { findTable, readTableRows, type TableRow } from '../csv/table';
import type { SourceCells, SourceRow } from '../sourceFile';

export const COST_COLUMNS = {
  title: ['CostTitle'],
  date: ['Date'],
  odometer: ['Odo'],
  categoryId: ['CostTypeID'],
  notes: ['Notes'],
  total: ['Cost'],
  isDone: ['read'],
  dueOdometer: ['RemindOdo'],
  dueDate: ['RemindDate'],
  repeatDistance: ['RepeatOdo'],
  repeatMonths: ['RepeatMonths'],
  isTemplate: ['isTemplate'],
  isIncome: ['isIncome'],
};
type CostRow = TableRow<keyof typeof COST_COLUMNS>;

/** A row before it is assigned to its vehicle. */
export type FuelioRow = Omit<SourceRow, 'vehicleKey'>;

const CATEGORY_COLUMNS = { id: ['CostTypeID'], name: ['Name'] };
const NO_REMINDER_DATE = '2011-01-01';

/** Fuelio translates the names of its own categories, and keeps their ids. */
const BUILT_IN_CATEGORIES: Partial<Record<number, [EntryTable, ExpenseCategory?]>> = {
  1: ['serviceEntries'],
  2: ['serviceEntries'],
  4: ['expenseEntries', 'tax'],
  5: ['expenseEntries', 'parking'],
  6: ['expenseEntries', 'wash'],
  7: ['expenseEntries', 'toll'],
  8: ['expenseEntries', 'other'],
  9: ['modifications'],
  31: ['expenseEntries', 'insurance'],
};

export function readCategoryNames(csvRows: readonly CsvRow[]): Map<number, string | undefined> {
  const table = findTable(csvRows, CATEGORY_COLUMNS, ['id', 'name']);
  const rows = table ? readTableRows(table) : [];
  return new Map(rows.map(({ cells }) => [parseIdCell(cells.id), cells.name]));
}

function isSet(cell: string | undefined): boolean {
  return parseBooleanCell(cell ?? '') === true;
}

function readReminder(
  { cells }: CostRow,
  categoryName: string | undefined,
): SourceCells | undefined {
  const hasDueDate = cells.dueDate && parseDateCell(cells.dueDate, 'dayFirst') !== NO_REMINDER_DATE;
  const dueOdometer = omitZero(cells.dueOdometer);
  if (!hasDueDate && !dueOdometer) return undefined;

  return {
    title: cells.title ?? categoryName,
    category: findReminderCategory(joinLines(cells.title, categoryName)),
    dueDate: hasDueDate ? cells.dueDate : undefined,
    dueOdometer,
    repeatMonths: omitZero(cells.repeatMonths),
    repeatDistance: omitZero(cells.repeatDistance),
    status: isSet(cells.isDone) ? 'done' : 'upcoming',
    startDate: cells.date,
    startOdometer: omitZero(cells.odometer),
  };
}

function readCost({ cells, origin }: CostRow, categoryName: string | undefined): FuelioRow {
  const builtIn = BUILT_IN_CATEGORIES[parseIdCell(cells.categoryId)];
  const customName = builtIn ? undefined : categoryName;
  const table = builtIn?.[0] ?? (findServiceType(customName) ? 'serviceEntries' : 'expenseEntries');
  const category =
    table === 'serviceEntries'
      ? findServiceType(joinLines(customName, cells.title))
      : (builtIn?.[1] ?? findExpenseCategory(customName));

  const common = { date: cells.date, odometer: omitZero(cells.odometer), total: cells.total };
  const texts =
    table === 'modifications'
      ? { title: cells.title ?? categoryName, notes: cells.notes }
      : { category, notes: joinLines(customName, cells.title, cells.notes) };
  return { origin, table, cells: { ...common, ...texts } };
}

/** A row is a cost, a reminder, or both. A cost of 0 is kept only when it has notes to lose. */
export function parseCostRow(row: CostRow, categoryName: string | undefined): FuelioRow[] {
  const { cells, origin, problem } = row;
  const cost = readCost(row, categoryName);
  if (problem) return [{ ...cost, problem }];
  if (isSet(cells.isTemplate)) return [{ ...cost, problem: 'template' }];
  if (isSet(cells.isIncome)) return [{ ...cost, problem: 'income' }];

  const reminderCells = readReminder(row, categoryName);
  if (!reminderCells) return [cost];
  const reminder: FuelioRow = { origin, table: 'reminders', cells: reminderCells };
  return omitZero(cells.total) || cells.notes ? [cost, reminder] : [reminder];
}
