import { MIN_DATE } from '../../dates';
import { FIELD_LIMITS } from '../../fieldLimits.gen';
import type { CalendarDate, Draft } from '../../records';
import { toTimestamp } from '../../timestamps';
import { getDefaultUnits } from '../../units';
import { findVinError, getModelYearLimits, normalizeVin } from '../../vehicle';
import { parseDateCell } from '../cells/dateCell';
import { parseNumberCell } from '../cells/numberCell';
import { isBlank, isWithinLength } from '../cells/textCell';
import { findEnumValue } from '../cells/words';
import { findMostCommon } from '../findMostCommon';
import { getStatedDistanceUnit, getStatedVolumeUnit, type Answers } from '../questions';
import type { SourceRow, SourceVehicle, VehicleField } from '../sourceFile';
import type { Range } from './rowReader';

/** Without `createdAt`, it is added now; without `startOdometer`, it starts at its lowest reading. */
export type NewVehicle = Omit<Draft<'vehicles'>, 'id' | 'createdAt' | 'startOdometer'> &
  Partial<Pick<Draft<'vehicles'>, 'createdAt' | 'startOdometer'>>;

export interface VehicleProposal {
  vehicle: NewVehicle;
  /** True when the file has no model year, and `vehicle.year` is that of its first record. */
  isYearAssumed: boolean;
  hasIgnoredDetail: boolean;
}

export interface ProposalContext {
  answers: Answers;
  today: CalendarDate;
  /** For a file that does not name its vehicle. */
  defaultNickname: string;
}

const TIMESTAMP = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?Z$/;

function parseInteger(cell: string, { minimum, maximum }: Range): number | undefined {
  const value = Number(parseNumberCell(cell, cell.includes(',') ? '.' : ','));
  return Number.isInteger(value) && value >= minimum && value <= maximum ? value : undefined;
}

function parseTimestamp(cell: string): string | undefined {
  const epochMs =
    TIMESTAMP.test(cell) && cell >= MIN_DATE ? Date.parse(cell.replace(' ', 'T')) : NaN;
  return Number.isNaN(epochMs) ? undefined : toTimestamp(epochMs);
}

/** Files are in date order, ascending or descending, so the first record is at one end. */
function findFirstYear(rows: readonly SourceRow[], { answers, today }: ProposalContext): number {
  const dates = [rows[0], rows.at(-1)].map(
    (row) => parseDateCell(row?.cells.date ?? '', answers.dateOrder) ?? today,
  );
  return Math.min(...[today, ...dates].map((date) => Number(date.slice(0, 4))));
}

/** Returns the units and the fuel that most of `rows` have. */
function findMostCommonUnits(rows: readonly SourceRow[], answers: Answers) {
  const fills = rows.filter((row) => row.table === 'fuelEntries' && !row.isSecondFuel);
  const statedUnit = findMostCommon(fills.map(getStatedVolumeUnit));
  const isAnswered = statedUnit && (statedUnit.value ?? 'gallon') === 'gallon';
  return {
    distanceUnit: findMostCommon(rows.map(getStatedDistanceUnit))?.value ?? answers.distanceUnit,
    volumeUnit: isAnswered ? answers.volumeUnit : statedUnit?.value,
    fuel: findMostCommon(fills.map((row) => row.fuel))?.value,
  };
}

/** Describes the vehicle to create for `rows`, in the file's own units. */
export function proposeVehicle(
  { cells }: SourceVehicle,
  rows: readonly SourceRow[],
  context: ProposalContext,
): VehicleProposal {
  let hasIgnoredDetail = false;
  function readField<Value>(field: VehicleField, parse: (cell: string) => Value | undefined) {
    const cell = cells[field];
    const value = cell ? parse(cell) : undefined;
    if (cell && value === undefined) hasIgnoredDetail = true;
    return value;
  }
  const readText = (field: VehicleField, limit: { maxLength: number }) =>
    readField(field, (cell) => (isWithinLength(cell, limit) && !isBlank(cell) ? cell : undefined));
  const readEnum = <Value extends string>(field: VehicleField, values: readonly Value[]) =>
    readField(field, (cell) => findEnumValue(values, cell));

  const mostCommon = findMostCommonUnits(rows, context.answers);
  const unit = readEnum('distanceUnit', FIELD_LIMITS.DistanceUnit.enum) ?? mostCommon.distanceUnit;
  const statedVolumeUnit = readEnum('volumeUnit', FIELD_LIMITS.VolumeUnit.enum);
  const mostCommonVolumeUnit = findEnumValue(FIELD_LIMITS.VolumeUnit.enum, mostCommon.volumeUnit);
  const hasNonDefaultVolumeUnit =
    !statedVolumeUnit &&
    mostCommonVolumeUnit &&
    mostCommonVolumeUnit !== getDefaultUnits(unit).volumeUnit;
  const mostCommonFuel = mostCommon.volumeUnit === 'kWh' ? 'electric' : mostCommon.fuel;
  const year = readField('year', (cell) => parseInteger(cell, getModelYearLimits(context.today)));

  const vehicle: NewVehicle = {
    nickname: readText('nickname', FIELD_LIMITS.Nickname) ?? context.defaultNickname,
    make: readText('make', FIELD_LIMITS.ShortText) ?? '',
    model: readText('model', FIELD_LIMITS.ShortText) ?? '',
    year: year ?? findFirstYear(rows, context),
    plate: readText('plate', FIELD_LIMITS.Plate),
    vin: readField('vin', (cell) =>
      findVinError(normalizeVin(cell)) ? undefined : normalizeVin(cell),
    ),
    fuelType:
      readEnum('fuelType', FIELD_LIMITS.FuelType.enum) ??
      findEnumValue(FIELD_LIMITS.FuelType.enum, mostCommonFuel) ??
      'petrol',
    unit,
    volumeUnit: hasNonDefaultVolumeUnit ? mostCommonVolumeUnit : statedVolumeUnit,
    // Miles with litres or UK gallons are British.
    consumptionUnit:
      readEnum('consumptionUnit', FIELD_LIMITS.ConsumptionUnit.enum) ??
      (hasNonDefaultVolumeUnit && unit === 'mi' ? 'ukMpg' : undefined),
    startOdometer: readField('startOdometer', (cell) => parseInteger(cell, FIELD_LIMITS.Odometer)),
    createdAt: readField('createdAt', parseTimestamp),
    archivedAt: readField('archivedAt', parseTimestamp),
  };
  return { vehicle, isYearAssumed: year === undefined, hasIgnoredDetail };
}
