import { FIELD_LIMITS } from '../../fieldLimits.gen';
import type { ConsumptionUnit, DistanceUnit } from '../../records';
import { omitZero, parseIdCell } from '../cells/numberCell';
import { findDistanceUnit, findVolumeUnit, type SourceVolumeUnit } from '../cells/unitNames';
import { findEnumValue } from '../cells/words';
import type { CsvRow } from '../csv/parseCsv';
import { splitSections, type Section } from '../csv/sections';
import {
  findTable,
  getHeaderName,
  listIgnoredColumns,
  readTableRows,
  type Table,
} from '../csv/table';
import type { SourceFile, SourceFuel, SourceVehicle } from '../sourceFile';
import { COST_COLUMNS, parseCostRow, readCategoryNames, type FuelioRow } from './fuelioCosts';

const VEHICLE_COLUMNS = {
  nickname: ['Name'],
  distanceUnitId: ['DistUnit'],
  volumeUnitId: ['FuelUnit'],
  secondVolumeUnitId: ['FuelUnitTank2'],
  consumptionUnitId: ['ConsumptionUnit'],
  vin: ['VIN'],
  plate: ['Plate'],
  make: ['Make'],
  model: ['Model'],
  year: ['Year'],
  firstFuelId: ['Tank1Type'],
  secondFuelId: ['Tank2Type'],
};
type VehicleCells = Partial<Record<keyof typeof VEHICLE_COLUMNS, string>>;

const LOG_COLUMNS = {
  date: ['Data', 'Date'],
  odometer: ['Odo'],
  consumption: ['l/100km', 'mpg', 'km/l', 'kWh/100km', 'km/kWh', 'mi/kWh', 'kg/100km', 'km/kg'],
  volume: ['Fuel', 'kg', 'kWh'],
  fullTank: ['Full'],
  total: ['Price'],
  unitPrice: ['VolumePrice'],
  latitude: ['latitude'],
  longitude: ['longitude'],
  place: ['City'],
  notes: ['Notes'],
  missedFill: ['Missed'],
  tankNumber: ['TankNumber'],
  fuelId: ['FuelType'],
};

const VEHICLE_KEY = 'vehicle';
const READ_SECTION_KEYS = ['vehicle', 'log', 'costcategories', 'costs'];
/** Fuelio's own ids and settings, which hold nothing that the user entered. */
const INTERNAL_COLUMNS =
  /^(ImportCSVDateFormat|TankCount|TankCalc|Active|StationID|UniqueId|guid|lastupdated|flag|idR|FuelConsumptionTank2)/i;
const DISTANCE_UNITS: DistanceUnit[] = ['km', 'mi'];
const CONSUMPTION_UNITS: ConsumptionUnit[] = ['litresPer100Km', 'usMpg', 'ukMpg', 'kmPerLitre'];
const VOLUME_UNITS: Partial<Record<number, SourceVolumeUnit>> = {
  0: 'litre',
  1: 'usGallon',
  2: 'ukGallon',
  4: 'kg',
};
/** By the hundreds digit of the fuel id. */
const FUELS: Partial<Record<number, SourceFuel>> = {
  1: 'petrol',
  2: 'diesel',
  4: 'lpg',
  5: 'cng',
  6: 'electric',
};

function getFuel(fuelId: string | undefined): SourceFuel | undefined {
  return FUELS[Math.floor(parseIdCell(fuelId) / 100)];
}

function describeVehicle(cells: VehicleCells): SourceVehicle['cells'] {
  const fuels = [getFuel(cells.firstFuelId), getFuel(cells.secondFuelId)];
  return {
    ...cells,
    year: omitZero(cells.year),
    fuelType: fuels.find((fuel) => findEnumValue(FIELD_LIMITS.FuelType.enum, fuel)),
    volumeUnit: findEnumValue(
      FIELD_LIMITS.VolumeUnit.enum,
      VOLUME_UNITS[parseIdCell(cells.volumeUnitId)],
    ),
    consumptionUnit: CONSUMPTION_UNITS[parseIdCell(cells.consumptionUnitId)],
  };
}

function parseLog(table: Table<keyof typeof LOG_COLUMNS>, vehicle: VehicleCells): FuelioRow[] {
  const firstUnit =
    VOLUME_UNITS[parseIdCell(vehicle.volumeUnitId)] ??
    findVolumeUnit(getHeaderName(table, 'volume'));
  const secondUnit = VOLUME_UNITS[parseIdCell(vehicle.secondVolumeUnitId)] ?? firstUnit;

  return readTableRows(table).map(({ cells, origin, problem }) => {
    const isSecondFuel = parseIdCell(cells.tankNumber) === 2;
    const fuel =
      getFuel(cells.fuelId) ?? getFuel(isSecondFuel ? vehicle.secondFuelId : vehicle.firstFuelId);
    const tankUnit = isSecondFuel ? secondUnit : firstUnit;
    return {
      origin,
      problem,
      table: 'fuelEntries',
      fuel,
      isSecondFuel,
      volumeUnit: fuel === 'electric' ? 'kWh' : tankUnit,
      cells: { ...cells, total: omitZero(cells.total), unitPrice: omitZero(cells.unitPrice) },
    };
  });
}

function getSectionRows(sections: readonly Section[], key: string): CsvRow[] {
  return sections.filter((section) => section.key === key).flatMap((section) => section.rows);
}

export function parseFuelio(csvRows: readonly CsvRow[]): SourceFile | undefined {
  const sections = splitSections(csvRows);
  const log = findTable(getSectionRows(sections, 'log'), LOG_COLUMNS, ['date', 'odometer']);
  const costs = findTable(getSectionRows(sections, 'costs'), COST_COLUMNS, ['date', 'total']);
  if (!log) return undefined;

  const vehicleTable = findTable(getSectionRows(sections, 'vehicle'), VEHICLE_COLUMNS, [
    'nickname',
  ]);
  const vehicleRows = vehicleTable ? readTableRows(vehicleTable) : [];
  const vehicleRow = vehicleRows.find(({ cells }) => cells.nickname) ?? vehicleRows[0];
  const vehicle = vehicleRow?.cells ?? {};
  const distanceUnit =
    DISTANCE_UNITS[parseIdCell(vehicle.distanceUnitId)] ??
    findDistanceUnit(getHeaderName(log, 'odometer'));

  const categoryNames = readCategoryNames(getSectionRows(sections, 'costcategories'));
  const costRows = costs
    ? readTableRows(costs).flatMap((row) =>
        parseCostRow(row, categoryNames.get(parseIdCell(row.cells.categoryId))),
      )
    : getSectionRows(sections, 'costs').map((origin): FuelioRow => ({
        origin,
        table: 'expenseEntries',
        cells: {},
        problem: 'unknownRecord',
      }));

  return {
    format: 'fuelio',
    vehicles: [
      {
        key: VEHICLE_KEY,
        origin: vehicleRow?.origin,
        cells: { ...describeVehicle(vehicle), distanceUnit },
      },
    ],
    rows: [...parseLog(log, vehicle), ...costRows].map((row) => ({
      vehicleKey: VEHICLE_KEY,
      distanceUnit,
      ...row,
    })),
    ignoredColumns: [
      ...(vehicleTable ? listIgnoredColumns(vehicleTable) : []),
      ...listIgnoredColumns(log),
      ...(costs ? listIgnoredColumns(costs) : []),
      ...sections.filter(({ key }) => !READ_SECTION_KEYS.includes(key)).map(({ title }) => title),
    ].filter((name) => !INTERNAL_COLUMNS.test(name)),
  };
}
