import fc from 'fast-check';

import { fromCents } from '../../../test/support/fromCents';
import { calculateFuelTotal, calculateFuelVolume, calculateUnitPrice, toCents } from '../money';

it.each([
  ['40.5', '2.35', '95.18'],
  ['10.5', '3.49', '36.65'],
  ['45.678', '0.105', '4.80'],
  ['1.005', '1', '1.01'],
])('totals %s at %s as %s', (volume, unitPrice, expected) => {
  expect(calculateFuelTotal(volume, unitPrice)).toBe(expected);
});

it('derives 42.918 L from 100.00 at 2.33', () => {
  expect(calculateFuelVolume('100.00', '2.33')).toBe('42.918');
});

it('derives the unit price from total and volume', () => {
  expect(calculateUnitPrice('95.18', '40.5')).toBe('2.35');
});

it('derives no volume at a price of zero', () => {
  expect(calculateFuelVolume('100.00', '0')).toBeUndefined();
});

it('converts every amount to cents and back exactly', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), (cents) => {
      expect(toCents(fromCents(cents))).toBe(cents);
    }),
    { seed: 20260908, numRuns: 2000 },
  );
});
