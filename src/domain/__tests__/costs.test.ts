import {
  buildExpenseEntry,
  buildFuelEntry,
  buildHistory,
  buildModification,
  buildServiceEntry,
  buildVehicle,
} from '../../../test/builders';
import { calculateCostPerDistance, sumCostCents, sumMonthToDateCents } from '../costs';

const history = buildHistory({
  vehicle: buildVehicle({ startOdometer: 9000 }),
  fuelEntries: [
    buildFuelEntry({ date: '2026-08-31', total: '100.00' }),
    buildFuelEntry({ date: '2026-09-01', total: '0.10' }),
  ],
  serviceEntries: [buildServiceEntry({ date: '2026-09-08', cost: '0.20' })],
  expenseEntries: [buildExpenseEntry({ date: '2026-09-09', amount: '40.00' })],
  modifications: [buildModification({ installedDate: '2026-09-05', cost: '450.00' })],
});

it('sums all kinds from the first of the month through today', () => {
  expect(sumMonthToDateCents(history, '2026-09-08')).toBe(45_030);
});

it('sums only the given tables', () => {
  const range = { from: '2026-01-01', to: '2026-12-31' };
  expect(sumCostCents(history, range, ['fuelEntries'])).toBe(10_010);
});

it('divides all costs by the distance since the lowest odometer', () => {
  expect(calculateCostPerDistance(history)).toBe('0.590');
});

it('has no cost per distance before the vehicle has moved', () => {
  const expenseEntries = [buildExpenseEntry()];
  expect(calculateCostPerDistance(buildHistory({ expenseEntries }))).toBeUndefined();
});
