import {
  buildExpenseEntry,
  buildFuelEntry,
  buildHistory,
  buildModification,
  buildOdometerReading,
  buildVehicle,
} from '../../../test/builders';
import { getCurrentOdometer, getCurrentOdometerPoint, listOdometerPoints } from '../odometer';

const history = buildHistory({
  odometerReadings: [buildOdometerReading({ date: '2026-03-01', value: 3000 })],
  fuelEntries: [buildFuelEntry({ date: '2026-02-01', odometer: 20_000 })],
  expenseEntries: [buildExpenseEntry({ date: '2026-04-01' })],
  modifications: [buildModification({ installedDate: '2026-01-15', odometer: 1000 })],
});

it('lists readings and entries that have an odometer by date', () => {
  expect(listOdometerPoints(history).map(({ table, value }) => [table, value])).toEqual([
    ['modifications', 1000],
    ['fuelEntries', 20_000],
    ['odometerReadings', 3000],
  ]);
});

it('takes the maximum of readings and entries as the current odometer', () => {
  expect(getCurrentOdometer(history)).toBe(20_000);
});

it('dates the current odometer by the record that holds it', () => {
  expect(getCurrentOdometerPoint(history).date).toBe('2026-02-01');
});

it('lowers the current odometer when a typo is deleted', () => {
  expect(getCurrentOdometer({ ...history, fuelEntries: [] })).toBe(3000);
});

it('uses the starting odometer while no record is higher', () => {
  const vehicle = buildVehicle({ startOdometer: 50_000 });
  expect(getCurrentOdometer({ ...history, vehicle })).toBe(50_000);
});
