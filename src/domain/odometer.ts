import { toCalendarDate } from './dates';
import { getEntryDate, listEntries } from './entries';
import { memoizeByReference } from './memoize';
import {
  ENTRY_TABLES,
  type CalendarDate,
  type EntryTable,
  type Vehicle,
  type VehicleHistory,
} from './records';

/** An odometer value and the record that holds it. */
export interface OdometerPoint {
  /** `vehicles` marks the vehicle's `startOdometer`. */
  table: EntryTable | 'odometerReadings' | 'vehicles';
  recordId: string;
  date: CalendarDate;
  value: number;
}

/** Returns `startOdometer`, dated on the day the vehicle was added. */
export function getStartPoint(vehicle: Vehicle): OdometerPoint {
  return {
    table: 'vehicles',
    recordId: vehicle.id,
    date: toCalendarDate(Date.parse(vehicle.createdAt)),
    value: vehicle.startOdometer,
  };
}

/** Orders by date, then value, ascending. */
export function compareOdometerPoints(first: OdometerPoint, second: OdometerPoint): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return first.value - second.value;
}

/** Returns every reading and entry odometer, oldest first, without the start point. */
export const listOdometerPoints = memoizeByReference(
  (history: VehicleHistory): readonly OdometerPoint[] => {
    const points = history.odometerReadings.map(({ id, date, value }): OdometerPoint => ({
      table: 'odometerReadings',
      recordId: id,
      date,
      value,
    }));
    for (const table of ENTRY_TABLES) {
      for (const entry of listEntries(history, table)) {
        const { id, odometer } = entry.record;
        if (odometer === undefined) continue;
        points.push({ table, recordId: id, date: getEntryDate(entry), value: odometer });
      }
    }
    return points.sort(compareOdometerPoints);
  },
);

const getMaxEntryOdometer = memoizeByReference((records: readonly { odometer?: number }[]) => {
  let maximum = 0;
  for (const { odometer = 0 } of records) {
    if (odometer > maximum) maximum = odometer;
  }
  return maximum;
});

const getMaxReading = memoizeByReference((readings: readonly { value: number }[]) =>
  readings.reduce((maximum, { value }) => Math.max(maximum, value), 0),
);

/** Returns the maximum of `startOdometer`, all readings and all entry odometers. */
export function getCurrentOdometer(history: VehicleHistory): number {
  return Math.max(
    history.vehicle.startOdometer,
    getMaxReading(history.odometerReadings),
    ...ENTRY_TABLES.map((table) => getMaxEntryOdometer(history[table])),
  );
}

/** Returns the latest point that has the current odometer value. */
export const getCurrentOdometerPoint = memoizeByReference(
  (history: VehicleHistory): OdometerPoint =>
    listOdometerPoints(history).reduce(
      (highest, point) => (point.value >= highest.value ? point : highest),
      getStartPoint(history.vehicle),
    ),
);
