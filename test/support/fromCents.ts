import Big from 'big.js';

/** Returns the stored form of an amount, such as `95.10`. */
export function fromCents(cents: number): string {
  return new Big(cents).div(100).toFixed(2);
}
