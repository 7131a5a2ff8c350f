import { findServiceType } from '../cells/categories';
import { omitZero } from '../cells/numberCell';
import { joinLines } from '../cells/textCell';
import type { CsvRow } from '../csv/parseCsv';
import { findTable, listIgnoredColumns, matchColumns, readTableRows } from '../csv/table';
import { UNNAMED_VEHICLE_KEY, type SourceFile, type SourceRow } from '../sourceFile';
import { SPREADSHEET_COLUMNS } from './spreadsheetColumns';

const COLUMNS = {
  date: ['Date'],
  odometer: ['Odometer'],
  volume: ['FuelConsumed'],
  total: ['Cost'],
  consumption: ['FuelEconomy'],
  fullTank: ['IsFillToFull'],
  partialFill: ['PartialFuelUp'],
  missedFill: ['MissedFuelUp'],
  description: ['Description'],
  notes: ['Notes'],
  tags: ['Tags'],
};

/** The service columns have common names, so any further known column means a plain spreadsheet. */
function hasSpreadsheetColumns(header: readonly string[]): boolean {
  const { vehicle, type, volume, place } = matchColumns(header, SPREADSHEET_COLUMNS);
  return [vehicle, type, volume, place].some((index) => index !== undefined);
}

export function parseLubeLogger(csvRows: readonly CsvRow[]): SourceFile | undefined {
  const fuelTable = findTable(csvRows, COLUMNS, ['date', 'odometer', 'volume']);
  const table =
    fuelTable ?? findTable(csvRows, COLUMNS, ['date', 'odometer', 'description', 'total', 'notes']);
  if (!table || (!fuelTable && hasSpreadsheetColumns(table.header))) return undefined;

  const rows = readTableRows(table).map(({ cells, origin, problem }): SourceRow => ({
    origin,
    problem,
    table: fuelTable ? 'fuelEntries' : 'serviceEntries',
    vehicleKey: UNNAMED_VEHICLE_KEY,
    cells: {
      ...cells,
      odometer: fuelTable ? cells.odometer : omitZero(cells.odometer),
      category: findServiceType(cells.description),
      notes: joinLines(cells.description, cells.notes, cells.tags),
    },
  }));
  const vehicles = [{ key: UNNAMED_VEHICLE_KEY, cells: {} }];
  return { format: 'lubelogger', vehicles, rows, ignoredColumns: listIgnoredColumns(table) };
}
