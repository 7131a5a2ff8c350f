import Big from 'big.js';

import { divideDecimal } from './decimalDivision';

/** The upper limit of an amount, a volume and a unit price. */
export const MAX_AMOUNT = 1_000_000;
export const AMOUNT_PLACES = 2;
/** The decimal places of a volume or unit price as typed and displayed. */
export const QUANTITY_PLACES = 3;

/** Exact for every stored amount, which has at most 9 significant digits and 2 places. */
export function toCents(amount: string): number {
  return Math.round(Number(amount) * 100);
}

/** Rounds a decimal string half-up to the stored form of an amount, such as `95.10`. */
export function toAmount(value: string): string {
  return new Big(value).toFixed(AMOUNT_PLACES, Big.roundHalfUp);
}

export function calculateFuelTotal(volume: string, unitPrice: string): string {
  return new Big(volume).times(unitPrice).toFixed(AMOUNT_PLACES, Big.roundHalfUp);
}

/** Returns undefined when `unitPrice` is zero. */
export function calculateFuelVolume(total: string, unitPrice: string): string | undefined {
  return divideTotal(total, unitPrice);
}

/** Returns undefined when `volume` is zero. */
export function calculateUnitPrice(total: string, volume: string): string | undefined {
  return divideTotal(total, volume);
}

function divideTotal(total: string, divisor: string): string | undefined {
  if (new Big(divisor).eq(0)) return undefined;
  return divideDecimal(total, divisor, QUANTITY_PLACES);
}
