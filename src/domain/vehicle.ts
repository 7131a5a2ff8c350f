import { removeBidiControls } from './bidiControls';
import { FIELD_LIMITS } from './fieldLimits.gen';
import { normalizeDigits } from './numberInput';
import { ENTRY_TABLES, type CalendarDate, type Vehicle, type VehicleHistory } from './records';

const VIN_LENGTH = 17;

const VIN_PATTERN = new RegExp(FIELD_LIMITS.Vin.pattern);

/** Removes the spaces and hyphens that documents print a VIN with. */
export function normalizeVin(text: string): string {
  return removeBidiControls(normalizeDigits(text)).replace(/[\s-]/g, '').toUpperCase();
}

export function findVinError(vin: string): 'length' | 'characters' | undefined {
  if (vin.length !== VIN_LENGTH) return 'length';
  return VIN_PATTERN.test(vin) ? undefined : 'characters';
}

/** Next year's models go on sale this year. */
export function getModelYearLimits(today: CalendarDate): { minimum: number; maximum: number } {
  return { minimum: FIELD_LIMITS.ModelYear.minimum, maximum: Number(today.slice(0, 4)) + 1 };
}

/** An edit that makes stored numbers read in another unit, since nothing is converted. */
export type Reinterpretation = 'distance' | 'energy';

export function listReinterpretations(
  history: VehicleHistory,
  edited: Pick<Vehicle, 'unit' | 'fuelType'>,
): Reinterpretation[] {
  const { vehicle } = history;
  const hasRecords = [...ENTRY_TABLES, 'odometerReadings' as const, 'reminders' as const].some(
    (table) => history[table].length > 0,
  );
  const isEnergyChanged = (vehicle.fuelType === 'electric') !== (edited.fuelType === 'electric');

  const reinterpretations: Reinterpretation[] = [];
  if (edited.unit !== vehicle.unit && hasRecords) reinterpretations.push('distance');
  if (isEnergyChanged && history.fuelEntries.length > 0) reinterpretations.push('energy');
  return reinterpretations;
}
