import { buildIntervals } from '../../consumption';
import type { DistanceUnit, Draft } from '../../records';
import { convertDistance, KILOMETRES_PER_MILE, LITRES_PER_UNIT } from '../../units';
import { parseNumberCell, parseUngroupedNumberCell } from '../cells/numberCell';
import { getStatedDistanceUnit, type Answers } from '../questions';
import type { ImportedRecord } from './importedRecord';

export interface ImportedFill {
  imported: ImportedRecord;
  record: Draft<'fuelEntries'>;
}

/** How many of the other app's consumption figures were compared with ours, and how many agree. */
export interface ConsumptionCheck {
  comparedCount: number;
  agreedCount: number;
}

/** A trip below this fraction of the odometer difference has a missed fill before it. */
const MAX_TRIP_FRACTION_AFTER_MISSED_FILL = 2 / 3;
const MIN_MISSED_DISTANCE = 50;
/** Half the last place of a figure with one decimal. */
const ROUNDING_TOLERANCE = 0.05;

const MILES_PER_KILOMETRE = 1 / Number(KILOMETRES_PER_MILE);

/** Each converts km/L to a unit that an app may report. Files often do not name theirs. */
const FIGURE_UNITS: ((kmPerLitre: number) => number)[] = [
  (kmPerLitre) => kmPerLitre,
  (kmPerLitre) => 100 / kmPerLitre,
  (kmPerLitre) => kmPerLitre * MILES_PER_KILOMETRE,
  (kmPerLitre) => kmPerLitre * MILES_PER_KILOMETRE * Number(LITRES_PER_UNIT.usGallon),
  (kmPerLitre) => kmPerLitre * MILES_PER_KILOMETRE * Number(LITRES_PER_UNIT.ukGallon),
];

/** Returns the fills in ascending order of date, then odometer. */
export function listFills(records: readonly ImportedRecord[]): ImportedFill[] {
  const fills: ImportedFill[] = [];
  for (const imported of records) {
    const { table, record } = imported.write;
    if (table === 'fuelEntries') fills.push({ imported, record });
  }
  return fills.sort(({ record: first }, { record: second }) => {
    if (first.date === second.date) return first.odometer - second.odometer;
    return first.date < second.date ? -1 : 1;
  });
}

/** Sets `hasMissedFill` where the trip distance is far below the distance from the last fill. */
export function flagMissedFills(
  fills: readonly ImportedFill[],
  answers: Answers,
  vehicleUnit: DistanceUnit,
): void {
  for (const [index, { imported, record }] of fills.entries()) {
    const previous = fills[index - 1]?.record;
    const tripCell = imported.row.cells.tripDistance;
    if (!previous || !tripCell || record.hasMissedFill) continue;

    const rowTrip = Math.round(Number(parseNumberCell(tripCell, answers.decimalMark)));
    if (!Number.isSafeInteger(rowTrip) || rowTrip <= 0) continue;
    const rowUnit = getStatedDistanceUnit(imported.row) ?? answers.distanceUnit;
    const trip = convertDistance(rowTrip, rowUnit, vehicleUnit);
    const distance = record.odometer - previous.odometer;
    if (
      trip < distance * MAX_TRIP_FRACTION_AFTER_MISSED_FILL &&
      distance - trip >= MIN_MISSED_DISTANCE
    ) {
      record.hasMissedFill = true;
      imported.notices.push('missedFill');
    }
  }
}

function getFillKey({ date, odometer }: Pick<Draft<'fuelEntries'>, 'date' | 'odometer'>): string {
  return `${date}|${odometer}`;
}

/**
 * Compares the intervals of `fills` with the figures of `records`, in the unit that agrees most.
 * `records` includes repeated rows, because only one row of a pair may carry the figure.
 */
export function checkConsumption(
  fills: readonly ImportedFill[],
  records: readonly ImportedRecord[],
  vehicleUnit: DistanceUnit,
): ConsumptionCheck {
  const figures = new Map<string, number>();
  for (const { row, write } of records) {
    if (write.table !== 'fuelEntries' || !row.cells.consumption) continue;
    const figure = Number(parseUngroupedNumberCell(row.cells.consumption));
    if (figure > 0) figures.set(getFillKey(write.record), figure);
  }

  const kilometresPerUnit = vehicleUnit === 'km' ? 1 : Number(KILOMETRES_PER_MILE);
  const comparisons = buildIntervals(fills.map(({ record }) => record)).flatMap((interval) => {
    const figure = figures.get(getFillKey(interval.closingFill));
    if (figure === undefined) return [];
    const kmPerLitre = (interval.distance * kilometresPerUnit * 1e6) / interval.microlitres;
    // Odometer values are rounded to whole units, so a distance may be off by one.
    return [{ figure, kmPerLitre, tolerance: ROUNDING_TOLERANCE + figure / interval.distance }];
  });
  const agreedCounts = FIGURE_UNITS.map(
    (convert) =>
      comparisons.filter(
        ({ figure, kmPerLitre, tolerance }) => Math.abs(convert(kmPerLitre) - figure) <= tolerance,
      ).length,
  );
  return { comparedCount: comparisons.length, agreedCount: Math.max(...agreedCounts) };
}
