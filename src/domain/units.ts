import Big from 'big.js';

import { divideDecimal } from './decimalDivision';
import { QUANTITY_PLACES } from './money';
import type { ConsumptionUnit, DistanceUnit, Vehicle, VolumeUnit } from './records';

export type FuelUnit = VolumeUnit | 'kWh';
export type EfficiencyUnit = ConsumptionUnit | 'kWhPer100Km' | 'miPerKWh';

export interface VehicleUnits {
  distance: DistanceUnit;
  volume: FuelUnit;
  consumption: EfficiencyUnit;
}

/** The consumption units that a vehicle may choose with each distance unit. */
export const CONSUMPTION_UNITS = {
  km: ['litresPer100Km', 'kmPerLitre'],
  mi: ['usMpg', 'ukMpg'],
} as const satisfies Record<DistanceUnit, readonly ConsumptionUnit[]>;

/** An electric vehicle stores kWh unconverted in the `litres` field. */
export const LITRES_PER_UNIT: Record<FuelUnit, string> = {
  litre: '1',
  usGallon: '3.785411784',
  ukGallon: '4.54609',
  kWh: '1',
};

export const KILOMETRES_PER_MILE = '1.609344';

/** Enough for a gallon value to convert back exactly when rounded to `QUANTITY_PLACES`. */
export const STORED_QUANTITY_PLACES = 6;

/** `region` is the device's ISO 3166 region code. */
export function getDefaultUnits(
  unit: DistanceUnit,
  region?: string | null,
): { volumeUnit: VolumeUnit; consumptionUnit: ConsumptionUnit } {
  if (unit === 'km') return { volumeUnit: 'litre', consumptionUnit: 'litresPer100Km' };
  if (region === 'GB') return { volumeUnit: 'litre', consumptionUnit: 'ukMpg' };
  return { volumeUnit: 'usGallon', consumptionUnit: 'usMpg' };
}

/** An absent unit, or a consumption unit of the other distance unit, takes the default. */
export function resolveVehicleUnits(
  vehicle: Pick<Vehicle, 'unit' | 'fuelType' | 'volumeUnit' | 'consumptionUnit'>,
): VehicleUnits {
  const distance = vehicle.unit;
  if (vehicle.fuelType === 'electric') {
    return { distance, volume: 'kWh', consumption: distance === 'km' ? 'kWhPer100Km' : 'miPerKWh' };
  }
  const defaults = getDefaultUnits(distance);
  const chosenUnit = CONSUMPTION_UNITS[distance].find((unit) => unit === vehicle.consumptionUnit);
  return {
    distance,
    volume: vehicle.volumeUnit ?? defaults.volumeUnit,
    consumption: chosenUnit ?? defaults.consumptionUnit,
  };
}

/** Converts a volume in `unit` to the stored `litres`. */
export function toLitres(volume: string, unit: FuelUnit): string {
  return roundQuantity(new Big(volume).times(LITRES_PER_UNIT[unit]), STORED_QUANTITY_PLACES);
}

/** Converts the stored `litres` to the displayed volume in `unit`. */
export function fromLitres(litres: string, unit: FuelUnit): string {
  return divideDecimal(litres, LITRES_PER_UNIT[unit], QUANTITY_PLACES);
}

/** Converts a price per `unit` to the stored `pricePerLitre`. */
export function toPricePerLitre(unitPrice: string, unit: FuelUnit): string {
  return divideDecimal(unitPrice, LITRES_PER_UNIT[unit], STORED_QUANTITY_PLACES);
}

/** Converts the stored `pricePerLitre` to the displayed price per `unit`. */
export function fromPricePerLitre(pricePerLitre: string, unit: FuelUnit): string {
  return roundQuantity(new Big(pricePerLitre).times(LITRES_PER_UNIT[unit]), QUANTITY_PLACES);
}

/** The result is rounded half-up to a whole number. */
export function convertDistance(distance: number, from: DistanceUnit, to: DistanceUnit): number {
  if (from === to) return distance;
  if (to === 'mi') return Number(divideDecimal(String(distance), KILOMETRES_PER_MILE, 0));
  return Number(roundQuantity(new Big(distance).times(KILOMETRES_PER_MILE), 0));
}

function roundQuantity(value: Big, places: number): string {
  return value.round(places, Big.roundHalfUp).toFixed();
}
