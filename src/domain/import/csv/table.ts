import { isUnitName } from '../cells/unitNames';
import { splitWords, toKey } from '../cells/words';
import { findMostCommon } from '../findMostCommon';
import type { CsvRow } from './parseCsv';

/** The header names of each field, best first. An earlier field takes a contested column. */
export type ColumnNames<Field extends string> = Readonly<Record<Field, readonly string[]>>;

/** The zero-based column index of each field that the file has. */
export type ColumnMapping<Field extends string> = Partial<Record<Field, number>>;

export interface Table<Field extends string> {
  header: readonly string[];
  columns: ColumnMapping<Field>;
  rows: readonly CsvRow[];
}

export interface TableRow<Field extends string> {
  origin: CsvRow;
  /** An empty cell is absent. */
  cells: Partial<Record<Field, string>>;
  problem?: 'extraCells';
}

/** How many rows a title or export details may take above the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_HEADER_LENGTH = 80;
const BRACKETED_TEXT = /\([^)]*\)|\[[^\]]*]/g;
const EMPTY_VALUE = /^(0([.,]0+)?)?$/;

/** `Odometer (km)` and `Odometer km` both match the name `odometer`. */
function listHeaderKeys(headerCell: string): string[] {
  if (headerCell === '' || headerCell.length > MAX_HEADER_LENGTH) return [];
  const words = splitWords(headerCell.replace(BRACKETED_TEXT, ' '));
  return [toKey(headerCell), words.join(''), words.filter((word) => !isUnitName(word)).join('')];
}

export function listFields<Field extends string>(record: Partial<Record<Field, unknown>>): Field[] {
  return Object.keys(record) as Field[];
}

export function matchColumns<Field extends string>(
  header: readonly string[],
  columnNames: ColumnNames<Field>,
): ColumnMapping<Field> {
  const unmatchedKeys = header.map(listHeaderKeys);
  const columns: ColumnMapping<Field> = {};
  for (const field of listFields(columnNames)) {
    for (const name of columnNames[field]) {
      const key = toKey(name);
      const index = unmatchedKeys.findIndex((keys) => keys.includes(key));
      if (index === -1) continue;
      columns[field] = index;
      unmatchedKeys[index] = [];
      break;
    }
  }
  return columns;
}

/** Returns the table below the first row that names all of `requiredFields`. */
export function findTable<Field extends string>(
  rows: readonly CsvRow[],
  columnNames: ColumnNames<Field>,
  requiredFields: readonly NoInfer<Field>[],
): Table<Field> | undefined {
  for (const [index, { cells }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const columns = matchColumns(cells, columnNames);
    if (requiredFields.every((field) => columns[field] !== undefined)) {
      return { header: cells, columns, rows: rows.slice(index + 1) };
    }
  }
  return undefined;
}

export function getHeaderName<Field extends string>(table: Table<Field>, field: Field): string {
  return table.header[table.columns[field] ?? -1] ?? '';
}

/** A row wider than its header has a delimiter in an unquoted value, so its cells have shifted. */
export function readTableRows<Field extends string>(table: Table<Field>): TableRow<Field>[] {
  const { header, columns, rows } = table;
  const fields = listFields(columns);
  const mostCommonWidth = findMostCommon(rows.map((row) => row.cells.length))?.value ?? 0;
  const maxWidth = Math.max(header.length, mostCommonWidth);

  return rows.map((origin) => {
    const cells: Partial<Record<Field, string>> = {};
    for (const field of fields) {
      const text = origin.cells[columns[field] ?? -1];
      if (text) cells[field] = text;
    }
    const hasExtraCells =
      origin.cells.length > maxWidth || origin.cells.slice(header.length).some(Boolean);
    return { origin, cells, problem: hasExtraCells ? 'extraCells' : undefined };
  });
}

/** Returns `A` for index 0 and `AA` for index 26, as spreadsheets do. */
export function getColumnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnLetter(Math.floor(index / 26) - 1) + letter;
}

/** Returns the names of the columns that hold values and that no field reads. */
export function listIgnoredColumns<Field extends string>(table: Table<Field>): string[] {
  const usedIndexes = new Set(Object.values(table.columns));
  return table.header.flatMap((name, index) =>
    usedIndexes.has(index) || table.rows.every((row) => EMPTY_VALUE.test(row.cells[index] ?? ''))
      ? []
      : [name || getColumnLetter(index)],
  );
}
