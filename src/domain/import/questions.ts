import type { DistanceUnit } from '../records';
import { getDefaultUnits, type FuelUnit } from '../units';
import { readDateCell, type DateOrder } from './cells/dateCell';
import { findAffix, findDecimalMark, type DecimalMark } from './cells/numberCell';
import { findDistanceUnit, findVolumeUnit, type SourceVolumeUnit } from './cells/unitNames';
import type { CsvRow } from './csv/parseCsv';
import type { SourceField, SourceFile, SourceRow } from './sourceFile';

/** How to read what the file does not say. */
export interface Answers {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  distanceUnit: DistanceUnit;
  volumeUnit: FuelUnit;
  priceMeaning: 'total' | 'unitPrice';
  /** Set only when the file has fractional odometer values. Otherwise `48.250` is 48,250. */
  odometerDecimalMark?: DecimalMark;
}

export type QuestionField = Exclude<keyof Answers, 'odometerDecimalMark'>;

/** A row that the answer changes, and the cell in question. */
export interface Sample {
  origin: CsvRow;
  value: string;
}

export type Question = {
  [Field in QuestionField]: { field: Field; options: readonly Answers[Field][]; sample: Sample };
}[QuestionField];

/** What preselects the answers. */
export interface UserDefaults {
  distanceUnit: DistanceUnit;
  /** The device's ISO 3166 region code. */
  region?: string | null;
  decimalSeparator: string;
}

const DATE_FIELDS = [
  'date',
  'dueDate',
  'startDate',
  'lastCompletedDate',
  'previousDueDate',
] as const;
const DECIMAL_FIELDS = ['volume', 'unitPrice', 'total', 'price', 'tripDistance'] as const;
const MONTH_FIRST_REGIONS = ['US', 'PH'];

/** A unit typed beside the value comes before the unit of the column. */
export function getStatedDistanceUnit(row: SourceRow): DistanceUnit | undefined {
  return findDistanceUnit(findAffix(row.cells.odometer)) ?? row.distanceUnit;
}

export function getStatedVolumeUnit(row: SourceRow): SourceVolumeUnit | undefined {
  const cellUnit = findVolumeUnit(findAffix(row.cells.volume));
  const isColumnMorePrecise = cellUnit === 'gallon' && row.volumeUnit?.endsWith('Gallon');
  return isColumnMorePrecise ? row.volumeUnit : (cellUnit ?? row.volumeUnit);
}

/**
 * Returns the convention that the cells of `fields` prove, if they prove exactly one, and the first
 * cell that needs a convention.
 */
function inferConvention<Convention extends string>(
  rows: readonly SourceRow[],
  fields: readonly SourceField[],
  findEvidence: (cell: string, field: SourceField) => Convention | 'ambiguous' | undefined,
): { proven?: Convention; sample?: Sample } {
  const conventions = new Set<Convention>();
  let sample: Sample | undefined;
  for (const { cells, origin } of rows) {
    for (const field of fields) {
      const value = cells[field];
      if (!value) continue;
      const evidence = findEvidence(value, field);
      if (evidence === 'ambiguous') sample ??= { origin, value };
      else if (evidence) conventions.add(evidence);
    }
  }
  return { proven: conventions.size === 1 ? [...conventions][0] : undefined, sample };
}

function findDateOrder(cell: string): DateOrder | 'ambiguous' | undefined {
  const { dayFirst, monthFirst } = readDateCell(cell);
  if (dayFirst === monthFirst) return undefined;
  if (!dayFirst) return 'monthFirst';
  // Every country that writes dates with points puts the day first.
  return !monthFirst || /^[^\s:/]+\./.test(cell) ? 'dayFirst' : 'ambiguous';
}

/** No fill holds a thousand litres, so the mark in a volume such as `8.331` is a decimal mark. */
function findAmountDecimalMark(cell: string, field: SourceField) {
  const mark = findDecimalMark(cell);
  if (mark !== 'ambiguous' || field !== 'volume') return mark;
  return cell.includes(',') ? ',' : '.';
}

function findSample(
  rows: readonly SourceRow[],
  getValue: (row: SourceRow) => string | false | undefined,
): Sample | undefined {
  for (const row of rows) {
    const value = getValue(row);
    if (value) return { origin: row.origin, value };
  }
  return undefined;
}

function findVolumeQuestion(rows: readonly SourceRow[]): Question | undefined {
  const fills = rows.filter((row) => row.table === 'fuelEntries' && !row.isSecondFuel);
  const getQuantity = ({ cells }: SourceRow) => cells.volume ?? cells.unitPrice;

  const gallonSample = findSample(
    fills,
    (row) => getStatedVolumeUnit(row) === 'gallon' && getQuantity(row),
  );
  if (gallonSample)
    return { field: 'volumeUnit', options: ['usGallon', 'ukGallon'], sample: gallonSample };

  const sample = findSample(
    fills,
    (row) => !getStatedVolumeUnit(row) && row.fuel !== 'cng' && getQuantity(row),
  );
  return (
    sample && { field: 'volumeUnit', options: ['litre', 'usGallon', 'ukGallon', 'kWh'], sample }
  );
}

function preselectVolumeUnit(question: Question | undefined, defaults: UserDefaults): FuelUnit {
  const isGallonStated = question?.field === 'volumeUnit' && !question.options.includes('litre');
  if (isGallonStated) return defaults.region === 'GB' ? 'ukGallon' : 'usGallon';
  return getDefaultUnits(defaults.distanceUnit, defaults.region).volumeUnit;
}

/** Returns what the file leaves open, and answers from the file or else from `defaults`. */
export function findQuestions(
  source: SourceFile,
  defaults: UserDefaults,
): { questions: Question[]; answers: Answers } {
  const rows = source.rows.filter((row) => !row.problem);
  const dateOrder = inferConvention(rows, DATE_FIELDS, findDateOrder);
  const decimalMark = inferConvention(rows, DECIMAL_FIELDS, findAmountDecimalMark);
  const odometerMark = inferConvention(rows, ['odometer'], findDecimalMark);
  const distanceSample = findSample(
    rows,
    (row) => !getStatedDistanceUnit(row) && (row.cells.odometer ?? row.cells.dueOdometer),
  );
  const volumeQuestion = findVolumeQuestion(rows);
  const priceSample = findSample(rows, (row) => row.cells.price);

  const questions: Question[] = [];
  if (dateOrder.sample && !dateOrder.proven) {
    questions.push({
      field: 'dateOrder',
      options: ['dayFirst', 'monthFirst'],
      sample: dateOrder.sample,
    });
  }
  if (decimalMark.sample && !decimalMark.proven) {
    questions.push({ field: 'decimalMark', options: ['.', ','], sample: decimalMark.sample });
  }
  if (distanceSample) {
    questions.push({ field: 'distanceUnit', options: ['km', 'mi'], sample: distanceSample });
  }
  if (volumeQuestion) questions.push(volumeQuestion);
  if (priceSample) {
    questions.push({ field: 'priceMeaning', options: ['total', 'unitPrice'], sample: priceSample });
  }

  const isMonthFirstRegion = MONTH_FIRST_REGIONS.includes(defaults.region ?? '');
  return {
    questions,
    answers: {
      dateOrder:
        dateOrder.proven ?? (isMonthFirstRegion && dateOrder.sample ? 'monthFirst' : 'dayFirst'),
      decimalMark: decimalMark.proven ?? (defaults.decimalSeparator === ',' ? ',' : '.'),
      distanceUnit: defaults.distanceUnit,
      volumeUnit: preselectVolumeUnit(volumeQuestion, defaults),
      priceMeaning: 'total',
      odometerDecimalMark: odometerMark.proven,
    },
  };
}
