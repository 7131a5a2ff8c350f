import { parseBooleanCell } from '../cells/booleanCell';
import { findCategory } from '../cells/categories';
import { omitZero } from '../cells/numberCell';
import { joinLines } from '../cells/textCell';
import { findDistanceUnit, findVolumeUnit } from '../cells/unitNames';
import { createKeywordMatcher } from '../cells/words';
import type { CsvRow } from '../csv/parseCsv';
import { splitSections, type Section } from '../csv/sections';
import { HEADER_SEARCH_ROW_COUNT } from '../csv/table';
import { findMostCommon } from '../findMostCommon';
import { type SourceFile, type SourceFuel, type SourceRow } from '../sourceFile';
import { createVehicleCollector } from './namedVehicles';

// Drivvo translates its headers and repeats their names, so columns are read by index.
const ODOMETER = 0;
const DATE = 1;
const FIRST_FUEL_NAME = 2;
const FIRST_UNIT_PRICE = 3;
/** Each group has the fuel's name, unit price, total, volume and full-tank flag. */
const FUEL_GROUP_STARTS = [FIRST_FUEL_NAME, 7, 12];
const THIRD_FUEL_FULL_TANK = 16;
const CONSUMPTION = 17;
const SHORT_FUEL_LAYOUT = { station: 18, notes: [19, 20], isFigureOnOpeningRow: false };
const LONG_FUEL_LAYOUT = { station: 23, notes: [24, 25, 26, 27], isFigureOnOpeningRow: true };
const MIN_LONG_FUEL_HEADER_WIDTH = 25;
const COST = { total: 2, type: 3, place: 4, notes: [5, 6, 7, 8] };
const MIN_HEADER_WIDTH = 4;

type DrivvoRow = Omit<SourceRow, 'vehicleKey'>;
type CostTable = 'expenseEntries' | 'serviceEntries';

/** The column counts of the cost sections, which identify them in a language not listed below. */
const TABLE_BY_HEADER_WIDTH: Partial<Record<number, CostTable>> = {
  7: 'expenseEntries',
  6: 'serviceEntries',
};

const findCostTable = createKeywordMatcher<CostTable>([
  [
    'expenseEntries',
    'expense expenses despesa gasto gastos dépense spesa ausgabe ausgaben wydatek расход расходы gider مصروف مصاريف مصروفات نفقات',
  ],
  [
    'serviceEntries',
    'service services serviço servicio servizio entretien wartung serwis сервис servis خدمة خدمات صيانة',
  ],
]);

const findVehicleHeader = createKeywordMatcher([
  [true, 'vehicle veículo vehículo véhicule veicolo fahrzeug مركبة'],
]);

const findFuel = createKeywordMatcher<SourceFuel>([
  ['cng', 'cng gnv gnc metano метан'],
  ['lpg', 'lpg glp gpl autogas'],
  ['electric', 'electric electricity elétrico eléctrico strom كهرباء'],
  ['diesel', 'diesel gasóleo gasoil gazole дизель ديزل'],
]);

function countValues(cells: readonly string[]): number {
  return cells.filter(Boolean).length;
}

function getLastValue(cells: readonly string[]): string | undefined {
  return cells.filter(Boolean).at(-1);
}

function splitHeader({ rows }: Section): { header: string[]; dataRows: CsvRow[] } {
  const index = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex((row) => countValues(row.cells) >= MIN_HEADER_WIDTH);
  return { header: rows[index]?.cells ?? [], dataRows: rows.slice(index + 1) };
}

/** In an unknown language, the flag of the unused third fuel shows the word for "No". */
function readFullTank(cells: readonly string[], index: number): string | undefined {
  const text = cells[index];
  const noWord = cells[THIRD_FUEL_FULL_TANK];
  if (!text || !noWord || parseBooleanCell(text) !== undefined) return text;
  return text === noWord ? 'no' : 'yes';
}

/** Petrol and diesel grades have too many names to tell apart, so all liquid fuels count as one. */
function findAlternativeFuel(name: string | undefined): SourceFuel | undefined {
  const fuel = findFuel(name);
  return fuel === 'diesel' ? undefined : fuel;
}

function parseFuelRows(section: Section): DrivvoRow[] {
  const { header, dataRows } = splitHeader(section);
  const firstFuel = findMostCommon(
    dataRows.map(({ cells }) => findAlternativeFuel(cells[FIRST_FUEL_NAME])),
  );
  const isLong = countValues(header) >= MIN_LONG_FUEL_HEADER_WIDTH;
  const layout = isLong ? LONG_FUEL_LAYOUT : SHORT_FUEL_LAYOUT;
  const distanceUnit = findDistanceUnit(header[ODOMETER]);
  const volumeUnit = findVolumeUnit(header[FIRST_UNIT_PRICE]);

  return dataRows.flatMap((origin, rowIndex) => {
    const { cells } = origin;
    // Rows are newest first, so the opening row of this fill's interval is the next one.
    const figureRow = layout.isFigureOnOpeningRow ? dataRows[rowIndex + 1] : origin;
    return FUEL_GROUP_STARTS.flatMap((start, groupIndex): DrivvoRow[] => {
      const total = omitZero(cells[start + 2]);
      const volume = omitZero(cells[start + 3]);
      if (groupIndex > 0 && !total && !volume) return [];

      const fuel = findFuel(cells[start]);
      return [
        {
          origin,
          table: 'fuelEntries',
          distanceUnit,
          volumeUnit: fuel === 'electric' ? 'kWh' : volumeUnit,
          fuel,
          isSecondFuel: groupIndex > 0 || findAlternativeFuel(cells[start]) !== firstFuel?.value,
          cells: {
            date: cells[DATE],
            odometer: cells[ODOMETER],
            unitPrice: omitZero(cells[start + 1]),
            total,
            volume,
            fullTank: readFullTank(cells, start + 4),
            consumption: figureRow?.cells[CONSUMPTION]?.split(/\s/)[0],
            place: cells[layout.station],
            notes: joinLines(cells[start], ...layout.notes.map((index) => cells[index])),
          },
        },
      ];
    });
  });
}

function parseCostRows(section: Section): DrivvoRow[] {
  const { header, dataRows } = splitHeader(section);
  const table = findCostTable(section.title) ?? TABLE_BY_HEADER_WIDTH[countValues(header)];
  const distanceUnit = findDistanceUnit(header[ODOMETER]);

  return dataRows.map((origin) => {
    const { cells } = origin;
    return {
      origin,
      table: table ?? 'expenseEntries',
      problem: table ? undefined : 'unknownRecord',
      distanceUnit,
      cells: {
        date: cells[DATE],
        odometer: omitZero(cells[ODOMETER]),
        total: cells[COST.total],
        category: table && findCategory(table, cells[COST.type]),
        place: cells[COST.place],
        notes: joinLines(cells[COST.type], ...COST.notes.map((index) => omitZero(cells[index]))),
      },
    };
  });
}

/** Section titles are translated, and only the fuel section is this wide. */
function isFuelSection(section: Section): boolean {
  return countValues(splitHeader(section).header) >= CONSUMPTION;
}

export function parseDrivvo(csvRows: readonly CsvRow[]): SourceFile | undefined {
  const sections = splitSections(csvRows);
  // Only Fuelio has a log section, and its sections are as wide as Drivvo's.
  if (sections.some(({ key }) => key === 'log')) return undefined;
  if (!sections.some((section) => isFuelSection(section) || findCostTable(section.title))) {
    return undefined;
  }

  const { addVehicle, listVehicles } = createVehicleCollector();
  const rows = sections.flatMap((section) => {
    // An export of several vehicles names them in its last column.
    const hasVehicleColumn = findVehicleHeader(getLastValue(splitHeader(section).header));
    return (isFuelSection(section) ? parseFuelRows(section) : parseCostRows(section)).map((row) => {
      const nickname = hasVehicleColumn && getLastValue(row.origin.cells);
      return { vehicleKey: addVehicle({ nickname }), ...row };
    });
  });
  return { format: 'drivvo', vehicles: listVehicles(), rows, ignoredColumns: [] };
}
