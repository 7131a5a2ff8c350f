import { parseDateCell } from '../cells/dateCell';
import type { CsvRow } from '../csv/parseCsv';
import {
  HEADER_SEARCH_ROW_COUNT,
  listFields,
  matchColumns,
  type ColumnMapping,
  type Table,
} from '../csv/table';
import { findMostCommon } from '../findMostCommon';
import { SPREADSHEET_COLUMNS, type SpreadsheetField } from './spreadsheetColumns';

export type Spreadsheet = Table<SpreadsheetField>;
export type SpreadsheetMapping = ColumnMapping<SpreadsheetField>;

export interface SpreadsheetColumn {
  index: number;
  name: string;
  field?: SpreadsheetField;
  sampleValues: string[];
}

const VALUE_FIELDS = ['odometer', 'volume', 'total', 'price'] as const;
const SAMPLE_ROW_COUNT = 200;
const SAMPLE_VALUE_COUNT = 2;

function hasDate({ cells }: CsvRow): boolean {
  return cells.some((cell) => /\D/.test(cell) && parseDateCell(cell, 'dayFirst') !== undefined);
}

/**
 * The header is the row with the most known names. Without any, it is the first row as wide as the
 * table, and a table that starts with a date has none. Returns undefined for text without columns.
 */
export function findSpreadsheet(csvRows: readonly CsvRow[]): Spreadsheet | undefined {
  const topRows = csvRows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const width = findMostCommon(topRows.map(({ cells }) => cells.length))?.value ?? 0;
  const mappings = topRows.map(({ cells }) => matchColumns(cells, SPREADSHEET_COLUMNS));
  const matchCounts = mappings.map((columns, index) =>
    topRows.slice(index, index + 1).some(hasDate) ? 0 : Object.keys(columns).length,
  );
  const bestMatchCount = Math.max(...matchCounts);
  const index =
    bestMatchCount >= 2
      ? matchCounts.indexOf(bestMatchCount)
      : topRows.findIndex(({ cells }) => cells.filter(Boolean).length > width / 2);

  const firstRow = topRows[index];
  if (!firstRow || firstRow.cells.length < 2) return undefined;
  if (hasDate(firstRow)) {
    return { header: Array<string>(width).fill(''), columns: {}, rows: csvRows.slice(index) };
  }
  return { header: firstRow.cells, columns: mappings[index] ?? {}, rows: csvRows.slice(index + 1) };
}

/** A row needs a date and something to record on it. */
export function isMappingComplete(columns: SpreadsheetMapping): boolean {
  return columns.date !== undefined && VALUE_FIELDS.some((field) => columns[field] !== undefined);
}

/** Returns the columns that have a name or a value, for the user to match. */
export function listColumns({ header, columns, rows }: Spreadsheet): SpreadsheetColumn[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return header.flatMap((name, index) => {
    const values = sampleRows.map(({ cells }) => cells[index] ?? '').filter(Boolean);
    if (!name && values.length === 0) return [];
    const field = listFields(columns).find((candidate) => columns[candidate] === index);
    return [
      { index, name, field, sampleValues: [...new Set(values)].slice(0, SAMPLE_VALUE_COUNT) },
    ];
  });
}

/** A field has one column, so `field` leaves the column that it had. */
export function assignColumn(
  spreadsheet: Spreadsheet,
  index: number,
  field: SpreadsheetField | undefined,
): Spreadsheet {
  const columns: SpreadsheetMapping = {};
  for (const otherField of listFields(spreadsheet.columns)) {
    if (spreadsheet.columns[otherField] !== index)
      columns[otherField] = spreadsheet.columns[otherField];
  }
  if (field) columns[field] = index;
  return { ...spreadsheet, columns };
}
