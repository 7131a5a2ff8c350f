import {
  buildFuelEntry,
  buildHistory,
  buildOdometerReading,
  buildVehicle,
} from '../../../../test/builders';
import { calculateUsageRate, forecastDueDate } from '../forecast';

const TODAY = '2026-09-08';

function buildReadings(valueByDate: Record<string, number>) {
  return Object.entries(valueByDate).map(([date, value]) => buildOdometerReading({ date, value }));
}

function getDistancePerDay(valueByDate: Record<string, number>, vehicle = buildVehicle()) {
  const history = buildHistory({ vehicle, odometerReadings: buildReadings(valueByDate) });
  return calculateUsageRate(history, TODAY)?.distancePerDay;
}

describe('calculateUsageRate', () => {
  it('uses two readings 14 days apart', () => {
    expect(getDistancePerDay({ '2026-08-25': 1000, [TODAY]: 1700 })).toBe(50);
  });

  it('has no rate for readings 13 days apart', () => {
    expect(getDistancePerDay({ '2026-08-26': 1000, [TODAY]: 1700 })).toBeUndefined();
  });

  it('has no rate for one reading', () => {
    expect(getDistancePerDay({ [TODAY]: 1700 })).toBeUndefined();
  });

  it('has no rate for a vehicle that did not move', () => {
    expect(getDistancePerDay({ '2026-08-01': 1000, [TODAY]: 1000 })).toBeUndefined();
  });

  it('ignores readings older than 180 days', () => {
    expect(getDistancePerDay({ '2026-03-11': 0, '2026-03-12': 9000, [TODAY]: 10_800 })).toBe(10);
  });

  it('counts the odometer of an entry as a reading', () => {
    const history = buildHistory({
      odometerReadings: buildReadings({ '2026-08-19': 1000 }),
      fuelEntries: [buildFuelEntry({ date: TODAY, odometer: 1600 })],
    });

    expect(calculateUsageRate(history, TODAY)).toEqual({
      distancePerDay: 30,
      lastReadingDate: TODAY,
    });
  });

  it('counts startOdometer as the first reading', () => {
    const vehicle = buildVehicle({ createdAt: '2026-08-19T12:00:00', startOdometer: 5000 });

    expect(getDistancePerDay({ [TODAY]: 5400 }, vehicle)).toBe(20);
  });

  it('ignores startOdometer when older history was added later', () => {
    const vehicle = buildVehicle({ createdAt: '2026-09-08T12:00:00', startOdometer: 100 });

    expect(getDistancePerDay({ '2026-08-01': 5000, '2026-08-21': 5400 }, vehicle)).toBe(20);
  });
});

describe('forecastDueDate', () => {
  const usageRate = { distancePerDay: 50, lastReadingDate: '2026-09-01' };

  it('counts from the last reading', () => {
    expect(forecastDueDate(1000, usageRate, TODAY)).toBe('2026-09-21');
  });

  it('is today when the distance has probably been driven since the last reading', () => {
    expect(forecastDueDate(100, usageRate, TODAY)).toBe(TODAY);
  });

  it('has no date once the due odometer is reached', () => {
    expect(forecastDueDate(0, usageRate, TODAY)).toBeUndefined();
  });

  it('has no date more than ten years away', () => {
    expect(forecastDueDate(1_000_000, usageRate, TODAY)).toBeUndefined();
  });
});
