import { buildFuelEntry, buildVehicle } from '../../../test/builders';
import { summarizeFuel } from '../fuelSummary';
import { resolveVehicleUnits } from '../units';

const METRIC_UNITS = resolveVehicleUnits(buildVehicle());

it('summarizes consumption, price and distance per tank', () => {
  const fills = [
    buildFuelEntry({ odometer: 10_000, litres: '38', total: '76.00' }),
    buildFuelEntry({ odometer: 10_600, litres: '42', total: '105.00' }),
  ];
  expect(summarizeFuel(fills, METRIC_UNITS)).toEqual({
    averageConsumption: 7,
    averageUnitPrice: '2.263',
    distancePerTank: 600,
  });
});

it('gives the price per gallon for a vehicle in gallons', () => {
  const fills = [buildFuelEntry({ litres: '39.746824', total: '36.65' })];
  const units = resolveVehicleUnits(buildVehicle({ unit: 'mi' }));
  expect(summarizeFuel(fills, units).averageUnitPrice).toBe('3.490');
});

it('has no figures without fills', () => {
  expect(summarizeFuel([], METRIC_UNITS)).toEqual({});
});
