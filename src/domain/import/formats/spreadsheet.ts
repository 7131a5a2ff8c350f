import { parseBooleanCell } from '../cells/booleanCell';
import {
  findCategory,
  findEntryTable,
  findExpenseCategory,
  findServiceType,
} from '../cells/categories';
import { omitZero } from '../cells/numberCell';
import { joinLines } from '../cells/textCell';
import { findDistanceUnit, findVolumeUnit } from '../cells/unitNames';
import { splitWords, toKey } from '../cells/words';
import { getHeaderName, listIgnoredColumns, readTableRows } from '../csv/table';
import { ImportError } from '../importError';
import type { ImportTable, SourceCells, SourceFile, SourceRow } from '../sourceFile';
import { createVehicleCollector } from './namedVehicles';
import type { SpreadsheetField } from './spreadsheetColumns';
import { isMappingComplete, type Spreadsheet, type SpreadsheetMapping } from './spreadsheetTable';

type SpreadsheetCells = Partial<Record<SpreadsheetField, string>>;

const TABLE_NAME_KEYS = new Set(
  splitWords('fuel service expense modification other وقود صيانة مصروف تعديل أخرى'),
);

function findTableByKeyword(text: string | undefined): ImportTable | undefined {
  if (findServiceType(text)) return 'serviceEntries';
  return findExpenseCategory(text) ? 'expenseEntries' : findEntryTable(text);
}

/** Returns undefined when nothing in the row says what its cost was for. */
function classifyRow(cells: SpreadsheetCells, isFuelLog: boolean): ImportTable | undefined {
  const statedTable = findEntryTable(cells.type) ?? findTableByKeyword(cells.type);
  const isStatedCost = statedTable !== undefined && statedTable !== 'fuelEntries';
  if (omitZero(cells.volume) && !isStatedCost) return 'fuelEntries';
  if (statedTable) return statedTable;

  const describedTable = findTableByKeyword(cells.description ?? cells.notes);
  if (describedTable && describedTable !== 'fuelEntries') return describedTable;
  if (cells.type ?? cells.description) return undefined;
  if (cells.total ?? cells.price) return isFuelLog ? 'fuelEntries' : undefined;
  return (cells.notes ?? cells.place) ? undefined : 'odometerReadings';
}

/** A bare "Price" is the total, or the unit price beside a total; on a fill alone, it is unclear. */
function assignPrice(
  table: ImportTable,
  { price, total, unitPrice }: SpreadsheetCells,
  columns: SpreadsheetMapping,
): SourceCells {
  if (table !== 'fuelEntries' || columns.unitPrice !== undefined) {
    return { total: total ?? price, unitPrice };
  }
  return columns.total === undefined ? { price } : { total, unitPrice: price };
}

function assignTexts(table: ImportTable, cells: SpreadsheetCells): SourceCells {
  const category =
    findCategory(table, cells.type) ?? findCategory(table, cells.description ?? cells.notes);
  // A type such as "Service" or "Oil" says nothing that the record does not.
  const typeKey = toKey(cells.type ?? '');
  const type = typeKey === category || TABLE_NAME_KEYS.has(typeKey) ? undefined : cells.type;

  if (table === 'modifications') {
    return { title: cells.description ?? cells.type, notes: joinLines(type, cells.notes) };
  }
  return { category, notes: joinLines(type, cells.description, cells.notes) };
}

export function parseSpreadsheet(spreadsheet: Spreadsheet): SourceFile {
  const { columns } = spreadsheet;
  if (!isMappingComplete(columns)) throw new ImportError('missingColumns');
  const distanceUnit = findDistanceUnit(getHeaderName(spreadsheet, 'odometer'));
  const volumeUnit =
    findVolumeUnit(getHeaderName(spreadsheet, 'volume')) ??
    findVolumeUnit(getHeaderName(spreadsheet, 'unitPrice'));
  const isFuelLog = (columns.volume ?? columns.unitPrice) !== undefined;

  const tableRows = readTableRows(spreadsheet);
  // Where full fills are ticked, a blank is a partial fill.
  const hasFullTankTicks = tableRows.some(({ cells }) => parseBooleanCell(cells.fullTank ?? ''));
  const { addVehicle, listVehicles } = createVehicleCollector();

  const rows = tableRows.map(({ cells, origin, problem }): SourceRow => {
    const knownTable = classifyRow(cells, isFuelLog);
    const table = knownTable ?? 'expenseEntries';
    return {
      origin,
      problem,
      table,
      vehicleKey: addVehicle({ nickname: cells.vehicle }),
      distanceUnit,
      volumeUnit,
      notice: knownTable ? undefined : 'assumedExpense',
      cells: {
        date: cells.date,
        odometer: cells.odometer,
        volume: cells.volume,
        currency: cells.currency,
        fullTank: cells.fullTank ?? (hasFullTankTicks ? 'no' : undefined),
        partialFill: cells.partialFill ?? (columns.partialFill === undefined ? undefined : 'no'),
        missedFill: cells.missedFill,
        consumption: cells.consumption,
        place: cells.place,
        ...assignPrice(table, cells, columns),
        ...assignTexts(table, cells),
      },
    };
  });
  const ignoredColumns = listIgnoredColumns(spreadsheet);
  return { format: 'spreadsheet', vehicles: listVehicles(), rows, ignoredColumns };
}
