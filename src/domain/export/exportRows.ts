import Big from 'big.js';

import { divideDecimal } from '../decimalDivision';
import type { FuelEntry, Vehicle, VehicleHistory } from '../records';
import {
  fromLitres,
  fromPricePerLitre,
  LITRES_PER_UNIT,
  resolveVehicleUnits,
  STORED_QUANTITY_PLACES,
  toLitres,
  toPricePerLitre,
  type FuelUnit,
} from '../units';
import { RECORD_KINDS, type ExportField } from './exportFormat';

export type ExportRow = Partial<Record<ExportField, string | number | boolean>>;

/** Enough for gallons to convert back to the stored litres exactly. */
const EXACT_GALLON_PLACES = STORED_QUANTITY_PLACES + 2;

/** Returns the volume as the app shows it, or with more places where that would lose precision. */
function formatVolume(litres: string, unit: FuelUnit): string {
  if (LITRES_PER_UNIT[unit] === '1') return litres;
  const volume = fromLitres(litres, unit);
  if (toLitres(volume, unit) === litres) return volume;
  return divideDecimal(litres, LITRES_PER_UNIT[unit], EXACT_GALLON_PLACES);
}

function formatUnitPrice(pricePerLitre: string, unit: FuelUnit): string {
  if (LITRES_PER_UNIT[unit] === '1') return pricePerLitre;
  const unitPrice = fromPricePerLitre(pricePerLitre, unit);
  if (toPricePerLitre(unitPrice, unit) === pricePerLitre) return unitPrice;
  return new Big(pricePerLitre)
    .times(LITRES_PER_UNIT[unit])
    .round(STORED_QUANTITY_PLACES)
    .toFixed();
}

function buildVehicleRow(vehicle: Vehicle): ExportRow {
  return { ...vehicle, kind: RECORD_KINDS.vehicles, title: vehicle.nickname };
}

function buildFuelRow(entry: FuelEntry, unit: FuelUnit): ExportRow {
  return {
    ...entry,
    kind: RECORD_KINDS.fuelEntries,
    volume: formatVolume(entry.litres, unit),
    volumeUnit: unit,
    unitPrice: formatUnitPrice(entry.pricePerLitre, unit),
    missedFill: entry.hasMissedFill,
    place: entry.station,
    latitude: entry.lat,
    longitude: entry.lng,
  };
}

/** Gives each reminder, and each service that last completed one, a short name to link to. */
function assignReferences({
  reminders,
  serviceEntries,
}: VehicleHistory): Map<string | undefined, string> {
  const linkedIds = new Set(reminders.map((reminder) => reminder.lastServiceId));
  const linkedServices = serviceEntries.filter(({ id }) => linkedIds.has(id));
  return new Map([
    ...reminders.map(({ id }, index) => [id, `R${index + 1}`] as const),
    ...linkedServices.map(({ id }, index) => [id, `S${index + 1}`] as const),
  ]);
}

/** Returns a row for the vehicle and each record. A field named like its column is spread as is. */
export function listExportRows(history: VehicleHistory): ExportRow[] {
  const volumeUnit = resolveVehicleUnits(history.vehicle).volume;
  const references = assignReferences(history);
  return [
    buildVehicleRow(history.vehicle),
    ...history.fuelEntries.map((entry) => buildFuelRow(entry, volumeUnit)),
    ...history.serviceEntries.map((entry) => ({
      ...entry,
      kind: RECORD_KINDS.serviceEntries,
      category: entry.type,
      total: entry.cost,
      place: entry.provider,
      reference: references.get(entry.id),
      linkedReference: references.get(entry.reminderId),
    })),
    ...history.expenseEntries.map((entry) => ({
      ...entry,
      kind: RECORD_KINDS.expenseEntries,
      total: entry.amount,
    })),
    ...history.modifications.map((entry) => ({
      kind: RECORD_KINDS.modifications,
      date: entry.installedDate,
      odometer: entry.odometer,
      title: entry.part,
      total: entry.cost,
      notes: entry.description,
    })),
    ...history.odometerReadings.map((reading) => ({
      kind: RECORD_KINDS.odometerReadings,
      date: reading.date,
      odometer: reading.value,
      category: reading.source,
    })),
    ...history.reminders.map((reminder) => ({
      ...reminder,
      kind: RECORD_KINDS.reminders,
      reference: references.get(reminder.id),
      linkedReference: references.get(reminder.lastServiceId),
    })),
  ];
}
