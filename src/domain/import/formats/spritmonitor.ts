import { omitZero, parseIdCell } from '../cells/numberCell';
import type { CsvRow } from '../csv/parseCsv';
import { findTable, listIgnoredColumns, readTableRows } from '../csv/table';
import { findMostCommon } from '../findMostCommon';
import {
  UNNAMED_VEHICLE_KEY,
  type SourceCells,
  type SourceFile,
  type SourceFuel,
  type SourceRow,
} from '../sourceFile';

const COLUMNS = {
  date: ['Datum', 'Date'],
  odometer: ['Km-Stand', 'Odometer'],
  tripDistance: ['Teil-Km', 'Trip'],
  volume: ['Spritmenge', 'Quantity'],
  total: ['Kosten', 'Total price'],
  currency: ['Währung', 'Currency'],
  fillType: ['Tankart', 'Type'],
  fuelId: ['Kraftstoff', 'Fuel'],
  notes: ['Bemerkung', 'Note'],
  consumption: ['Verbrauch', 'Consumption'],
  place: ['Tankstelle', 'Fuel station', 'Company'],
};

/** Every other id is a grade of petrol. */
const FUEL_BY_ID: Partial<Record<number, SourceFuel>> = {
  1: 'diesel',
  2: 'diesel',
  3: 'diesel',
  4: 'diesel',
  25: 'diesel',
  12: 'lpg',
  13: 'cng',
  14: 'cng',
  19: 'electric',
  24: 'electric',
  21: 'adBlue',
  23: 'hydrogen',
};

/** By `Type`: invalid, full, partial, first fill. A first fill closes no interval. */
const FLAGS_BY_FILL_TYPE: SourceCells[] = [
  { fullTank: 'no', missedFill: 'yes' },
  { fullTank: 'yes' },
  { fullTank: 'no' },
  { fullTank: 'yes', missedFill: 'yes' },
];
const INVALID_FILL_TYPE = 0;

function getFuel(fuelId: string | undefined): SourceFuel {
  return FUEL_BY_ID[parseIdCell(fuelId)] ?? 'petrol';
}

export function parseSpritmonitor(csvRows: readonly CsvRow[]): SourceFile | undefined {
  const table = findTable(csvRows, COLUMNS, [
    'date',
    'tripDistance',
    'volume',
    'fillType',
    'fuelId',
  ]);
  if (!table) return undefined;

  const tableRows = readTableRows(table);
  const fuels = tableRows.map(({ cells }) => getFuel(cells.fuelId));
  const firstFuel = findMostCommon(fuels.filter((fuel) => fuel !== 'adBlue'))?.value;

  const rows = tableRows.map(({ cells, origin, problem }, index): SourceRow => {
    const fillType = parseIdCell(cells.fillType);
    return {
      origin,
      problem,
      table: 'fuelEntries',
      vehicleKey: UNNAMED_VEHICLE_KEY,
      fuel: fuels[index],
      isSecondFuel: fuels[index] !== firstFuel,
      volumeUnit: fuels[index] === 'electric' ? 'kWh' : undefined,
      notice: fillType === INVALID_FILL_TYPE ? 'invalidFill' : undefined,
      cells: {
        ...cells,
        ...(FLAGS_BY_FILL_TYPE[fillType] ?? { fullTank: cells.fillType }),
        odometer: omitZero(cells.odometer),
        total: omitZero(cells.total),
      },
    };
  });
  const vehicles = [{ key: UNNAMED_VEHICLE_KEY, cells: {} }];
  return { format: 'spritmonitor', vehicles, rows, ignoredColumns: listIgnoredColumns(table) };
}
