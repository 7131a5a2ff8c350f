import Big from 'big.js';
import fc from 'fast-check';

import { buildVehicle } from '../../../test/builders';
import {
  convertDistance,
  fromLitres,
  fromPricePerLitre,
  getDefaultUnits,
  resolveVehicleUnits,
  toLitres,
  toPricePerLitre,
} from '../units';

it.each([
  ['km', 'GB', 'litre', 'litresPer100Km'],
  ['mi', 'US', 'usGallon', 'usMpg'],
  ['mi', 'GB', 'litre', 'ukMpg'],
] as const)('defaults %s in %s to %s and %s', (unit, region, volumeUnit, consumptionUnit) => {
  expect(getDefaultUnits(unit, region)).toEqual({ volumeUnit, consumptionUnit });
});

it.each([
  ['km', 'kWhPer100Km'],
  ['mi', 'miPerKWh'],
] as const)('measures an electric vehicle in %s by %s', (unit, consumption) => {
  const vehicle = buildVehicle({ fuelType: 'electric', unit, volumeUnit: 'usGallon' });
  expect(resolveVehicleUnits(vehicle)).toEqual({ distance: unit, volume: 'kWh', consumption });
});

it('replaces a consumption unit that belongs to the other distance unit', () => {
  const vehicle = buildVehicle({ unit: 'km', consumptionUnit: 'ukMpg' });
  expect(resolveVehicleUnits(vehicle).consumption).toBe('litresPer100Km');
});

it('stores 10.5 US gal at 3.49 per litre with 6 places', () => {
  expect([toLitres('10.5', 'usGallon'), toPricePerLitre('3.49', 'usGallon')]).toEqual([
    '39.746824',
    '0.92196',
  ]);
});

it.each(['usGallon', 'ukGallon'] as const)('converts any typed %s value back', (unit) => {
  fc.assert(
    fc.property(fc.nat(200_000_000), (thousandths) => {
      const value = new Big(thousandths).div(1000).toFixed();
      expect(fromLitres(toLitres(value, unit), unit)).toBe(value);
      expect(fromPricePerLitre(toPricePerLitre(value, unit), unit)).toBe(value);
    }),
    { seed: 20260908, numRuns: 1000 },
  );
});

it('converts miles to whole kilometres', () => {
  expect(convertDistance(1000, 'mi', 'km')).toBe(1609);
});
