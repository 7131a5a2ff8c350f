import Big from 'big.js';
import fc from 'fast-check';

import { divideDecimal } from '../decimalDivision';

function createDecimalArbitrary(minMillionths: number) {
  return fc
    .integer({ min: minMillionths, max: 1e12 })
    .map((millionths) => new Big(millionths).div(1e6).toFixed());
}

describe('divideDecimal', () => {
  it.each([
    ['100.00', '2.33', 3, '42.918'],
    ['1', '8', 2, '0.13'],
    ['0', '3', 6, '0'],
    ['250', '2.5', 0, '100'],
    ['0.001', '4', 6, '0.00025'],
  ])('divides %s by %s to %i places', (dividend, divisor, places, expected) => {
    expect(divideDecimal(dividend, divisor, places)).toBe(expected);
  });

  it('agrees with big.js', () => {
    fc.assert(
      fc.property(
        createDecimalArbitrary(0),
        createDecimalArbitrary(1),
        fc.integer({ min: 0, max: 8 }),
        (dividend, divisor, places) => {
          const expected = new Big(dividend).div(divisor).round(places, Big.roundHalfUp).toFixed();
          expect(divideDecimal(dividend, divisor, places)).toBe(expected);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
