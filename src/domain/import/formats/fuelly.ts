import { findCategory } from '../cells/categories';
import { omitZero } from '../cells/numberCell';
import { joinLines } from '../cells/textCell';
import { findDistanceUnit, findVolumeUnit } from '../cells/unitNames';
import { toKey } from '../cells/words';
import type { CsvRow } from '../csv/parseCsv';
import { findTable, getHeaderName, listIgnoredColumns, readTableRows } from '../csv/table';
import type { SourceFile, SourceRow, SourceVehicle } from '../sourceFile';
import { createVehicleCollector } from './namedVehicles';

const COMMON_COLUMNS = {
  carName: ['car_name'],
  model: ['model'],
  odometer: ['odometer'],
  tags: ['tags'],
  notes: ['notes'],
};

const FUEL_COLUMNS = {
  ...COMMON_COLUMNS,
  date: ['fuelup_date'],
  consumption: ['mpg', 'km/l', 'l/100km'],
  trip: ['miles', 'km'],
  volume: ['gallons', 'litres', 'liters'],
  unitPrice: ['price'],
  missedFill: ['missed_fuelup'],
  partialFill: ['partial_fuelup'],
  latitude: ['latitude'],
  longitude: ['longitude'],
  place: ['brand'],
};

const SERVICE_COLUMNS = {
  ...COMMON_COLUMNS,
  date: ['service_date'],
  total: ['price'],
  kind: ['service_type'],
  items: ['sub_service_types'],
};

/** Fuelly's `model` starts with the make, and a car's name often holds its year. */
function describeVehicle(cells: { carName?: string; model?: string }): SourceVehicle['cells'] {
  const [make, ...modelWords] = (cells.model ?? '').split(/\s+/);
  const year = /\b(19|20)\d\d\b/.exec(cells.carName ?? '')?.[0];
  return { nickname: cells.carName, make, model: modelWords.join(' '), year };
}

function parseFuelUps(csvRows: readonly CsvRow[]): SourceFile | undefined {
  const table = findTable(csvRows, FUEL_COLUMNS, ['date', 'volume']);
  if (!table || (table.columns.carName ?? table.columns.partialFill) === undefined)
    return undefined;

  const distanceUnit = findDistanceUnit(getHeaderName(table, 'trip'));
  const volumeUnit = findVolumeUnit(getHeaderName(table, 'volume'));
  const { addVehicle, listVehicles } = createVehicleCollector();
  const rows = readTableRows(table).map(({ cells, origin, problem }): SourceRow => ({
    origin,
    problem,
    table: 'fuelEntries',
    vehicleKey: addVehicle(describeVehicle(cells)),
    distanceUnit,
    volumeUnit,
    cells: {
      ...cells,
      unitPrice: omitZero(cells.unitPrice),
      partialFill: cells.partialFill ?? '0',
      notes: joinLines(cells.notes, cells.tags),
    },
  }));
  const ignoredColumns = listIgnoredColumns(table);
  return { format: 'fuelly', vehicles: listVehicles(), rows, ignoredColumns };
}

function parseServices(csvRows: readonly CsvRow[]): SourceFile | undefined {
  const table = findTable(csvRows, SERVICE_COLUMNS, ['date', 'kind', 'items']);
  if (!table) return undefined;

  const { addVehicle, listVehicles } = createVehicleCollector();
  const rows = readTableRows(table).map(({ cells, origin, problem }): SourceRow => {
    const kind = toKey(cells.kind ?? '');
    const entryTable = kind === 'service' ? 'serviceEntries' : 'expenseEntries';
    const items = cells.items?.replaceAll('_', ' ').replace(/,\s*/g, ', ');
    const otherKind = kind === 'service' || kind === 'expense' ? undefined : kind;
    return {
      origin,
      problem,
      table: entryTable,
      vehicleKey: addVehicle(describeVehicle(cells)),
      cells: {
        date: cells.date,
        odometer: omitZero(cells.odometer),
        total: cells.total,
        category: findCategory(entryTable, items),
        notes: joinLines(otherKind, items, cells.notes, cells.tags),
      },
    };
  });
  const ignoredColumns = listIgnoredColumns(table);
  return { format: 'fuelly', vehicles: listVehicles(), rows, ignoredColumns };
}

export function parseFuelly(csvRows: readonly CsvRow[]): SourceFile | undefined {
  return parseFuelUps(csvRows) ?? parseServices(csvRows);
}
