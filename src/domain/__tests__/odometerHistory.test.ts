import { buildHistory, buildOdometerReading, buildVehicle } from '../../../test/builders';
import { findLastReading, listOdometerRows } from '../odometerHistory';

const history = buildHistory({
  vehicle: buildVehicle({ createdAt: '2026-02-15T12:00:00.000Z', startOdometer: 1500 }),
  odometerReadings: [
    buildOdometerReading({ date: '2026-01-01', value: 1000 }),
    buildOdometerReading({ date: '2026-03-01', value: 20_000 }),
    buildOdometerReading({ date: '2026-04-01', value: 3000 }),
    buildOdometerReading({ date: '2026-05-01', value: 4000 }),
  ],
});

it('lists the starting odometer at the date the vehicle was added', () => {
  expect(listOdometerRows(history).map(({ point }) => point.value)).toEqual([
    1000, 1500, 20_000, 3000, 4000,
  ]);
});

it('flags both values of a decrease', () => {
  const flaggedRows = listOdometerRows(history).filter(({ isOutOfOrder }) => isOutOfOrder);
  expect(flaggedRows.map(({ point }) => point.value)).toEqual([20_000, 3000]);
});

it.each([
  ['2025-12-31', undefined],
  ['2026-01-01', 1000],
  ['2026-02-20', 1500],
  ['2026-06-01', 4000],
])('finds the last reading on %s', (date, expected) => {
  expect(findLastReading(history, date)).toBe(expected);
});
