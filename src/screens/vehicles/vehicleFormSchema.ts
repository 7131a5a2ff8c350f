import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Form } from '../../components/form/useZodForm';
import { FIELD_LIMITS } from '../../domain/fieldLimits.gen';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  odometerSchema,
  shortTextSchema,
} from '../../domain/fieldSchemas';
import { parseIntegerInput } from '../../domain/numberInput';
import type { CalendarDate, DistanceUnit, Vehicle } from '../../domain/records';
import { getDefaultUnits } from '../../domain/units';
import { findVinError, getModelYearLimits, normalizeVin } from '../../domain/vehicle';

export function createVehicleFormSchema(t: TFunction, today: CalendarDate) {
  const yearLimits = getModelYearLimits(today);
  return z.object({
    nickname: createRequiredTextSchema(FIELD_LIMITS.Nickname),
    make: shortTextSchema.transform((text) => text ?? ''),
    model: shortTextSchema.transform((text) => text ?? ''),
    year: z
      .string()
      .transform((text) => parseIntegerInput(text) ?? 0)
      .refine(
        (year) => year >= yearLimits.minimum && year <= yearLimits.maximum,
        t('vehicles.errors.year', yearLimits),
      ),
    plate: createOptionalTextSchema(FIELD_LIMITS.Plate),
    vin: z.string().transform((text, context) => {
      const vin = normalizeVin(text);
      if (vin === '') return undefined;
      const error = findVinError(vin);
      if (error) context.addIssue({ code: 'custom', message: t(`vehicles.errors.vin.${error}`) });
      return vin;
    }),
    fuelType: z.enum(FIELD_LIMITS.FuelType.enum),
    unit: z.enum(FIELD_LIMITS.DistanceUnit.enum),
    volumeUnit: z.enum(FIELD_LIMITS.VolumeUnit.enum),
    consumptionUnit: z.enum(FIELD_LIMITS.ConsumptionUnit.enum),
    startOdometer: odometerSchema,
  });
}

type VehicleFormSchema = ReturnType<typeof createVehicleFormSchema>;
type VehicleFormInput = z.input<VehicleFormSchema>;
export type VehicleFormValues = z.output<VehicleFormSchema>;
export type VehicleForm = Form<VehicleFormInput, VehicleFormValues>;

export function createBlankInput(unit: DistanceUnit, region: string | undefined): VehicleFormInput {
  return {
    nickname: '',
    make: '',
    model: '',
    year: '',
    plate: '',
    vin: '',
    fuelType: 'petrol',
    unit,
    ...getDefaultUnits(unit, region),
    startOdometer: '',
  };
}

export function toFormValues(vehicle: Vehicle): VehicleFormValues {
  const { nickname, make, model, year, plate, vin, fuelType, unit, startOdometer } = vehicle;
  const defaults = getDefaultUnits(unit);
  const { volumeUnit = defaults.volumeUnit, consumptionUnit = defaults.consumptionUnit } = vehicle;
  const units = { unit, volumeUnit, consumptionUnit };
  return { nickname, make, model, year, plate, vin, fuelType, startOdometer, ...units };
}

export function toFormInput(values: VehicleFormValues): VehicleFormInput {
  return {
    ...values,
    year: String(values.year),
    plate: values.plate ?? '',
    vin: values.vin ?? '',
    startOdometer: String(values.startOdometer),
  };
}
