import type { DateRange } from '../dates';
import { getStartPoint } from '../odometer';
import type { CalendarDate, VehicleHistory } from '../records';

/**
 * Returns the distance, in the vehicle's unit, from the highest odometer value before `range` to
 * the highest in it. Without an earlier record, it counts from the lowest known value.
 */
export function calculateDistanceInRange(history: VehicleHistory, range: DateRange): number {
  const start = getStartPoint(history.vehicle);
  let highestBefore: number | undefined;
  let highestInRange = 0;
  let lowest = start.value;

  // One pass over the tables is several times faster than sorting them into odometer points.
  function includeValue(date: CalendarDate, value: number | undefined) {
    if (value === undefined || date > range.to) return;
    if (value < lowest) lowest = value;
    if (date >= range.from) {
      if (value > highestInRange) highestInRange = value;
    } else if (highestBefore === undefined || value > highestBefore) {
      highestBefore = value;
    }
  }

  includeValue(start.date, start.value);
  for (const reading of history.odometerReadings) includeValue(reading.date, reading.value);
  for (const record of history.modifications) includeValue(record.installedDate, record.odometer);
  for (const records of [history.fuelEntries, history.serviceEntries, history.expenseEntries]) {
    for (const record of records) includeValue(record.date, record.odometer);
  }
  return Math.max(highestInRange - (highestBefore ?? lowest), 0);
}
