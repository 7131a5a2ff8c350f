import { z } from 'zod';

import { calculateConsumption, previewFuelUsage } from './consumption';
import { toDatedInput, type InputContext, type RecordFields } from './entryForms';
import {
  createAmountSchema,
  createQuantitySchema,
  dateSchema,
  longTextSchema,
  odometerSchema,
  shortTextSchema,
  type FieldErrorCode,
} from './fieldSchemas';
import { MAX_AMOUNT } from './money';
import { formatDecimalInput, parseDecimalInput, parseIntegerInput } from './numberInput';
import type { FuelEntry, VehicleHistory } from './records';
import {
  fromLitres,
  fromPricePerLitre,
  resolveVehicleUnits,
  toLitres,
  toPricePerLitre,
  type FuelUnit,
} from './units';

interface FuelSchemaOptions {
  decimalSeparator: string;
  unit: FuelUnit;
  /** The entry being edited. If it has no volume, as an imported one may not, it can stay so. */
  stored?: FuelEntry;
}

export function createFuelSchema({ decimalSeparator, unit, stored }: FuelSchemaOptions) {
  const allowsZeroVolume = stored !== undefined && fromLitres(stored.litres, unit) === '0';
  const quantitySchema = createQuantitySchema(decimalSeparator);
  const litresSchema = z
    .string()
    .refine((litres) => allowsZeroVolume || litres !== '0', 'notPositive' satisfies FieldErrorCode)
    .refine((litres) => Number(litres) <= MAX_AMOUNT, 'tooLarge' satisfies FieldErrorCode);

  return z
    .object({
      volume: quantitySchema.transform((volume) => toLitres(volume, unit)).pipe(litresSchema),
      unitPrice: quantitySchema.transform((unitPrice) => toPricePerLitre(unitPrice, unit)),
      total: createAmountSchema(decimalSeparator),
      odometer: odometerSchema,
      date: dateSchema,
      fullTank: z.boolean(),
      station: shortTextSchema,
      location: z.object({ lat: z.number(), lng: z.number() }).nullable(),
      hasMissedFill: z.boolean(),
      notes: longTextSchema,
    })
    .transform(({ volume, unitPrice, location, ...fields }): RecordFields<'fuelEntries'> => ({
      ...fields,
      litres: volume,
      pricePerLitre: unitPrice,
      lat: location?.lat,
      lng: location?.lng,
    }));
}

export type FuelInput = z.input<ReturnType<typeof createFuelSchema>>;

export function toFuelInput(
  fill: Partial<FuelEntry>,
  unit: FuelUnit,
  context: InputContext,
): FuelInput {
  const { litres, pricePerLitre, lat, lng } = fill;
  const formatInput = (value = '') => formatDecimalInput(value, context.decimalSeparator);
  return {
    volume: formatInput(litres && fromLitres(litres, unit)),
    unitPrice: formatInput(pricePerLitre && fromPricePerLitre(pricePerLitre, unit)),
    total: formatInput(fill.total),
    ...toDatedInput(fill.date, fill.odometer, context),
    fullTank: fill.fullTank ?? true,
    station: fill.station ?? '',
    location: lat === undefined || lng === undefined ? null : { lat, lng },
    hasMissedFill: fill.hasMissedFill ?? false,
    notes: fill.notes ?? '',
  };
}

/** Returns the figure that the typed fill `recordId` would show, if it gives one. */
export function previewConsumption(
  history: VehicleHistory,
  input: Pick<FuelInput, 'volume' | 'odometer' | 'date' | 'fullTank' | 'hasMissedFill'>,
  recordId: string,
  decimalSeparator: string,
): number | undefined {
  const volume = parseDecimalInput(input.volume, decimalSeparator);
  const odometer = parseIntegerInput(input.odometer);
  if (volume === undefined || odometer === undefined) return undefined;

  const units = resolveVehicleUnits(history.vehicle);
  const draft = { ...input, odometer, litres: toLitres(volume, units.volume) };
  const usage = previewFuelUsage(history.fuelEntries, draft, recordId);
  return usage && calculateConsumption(usage, units.consumption);
}
