import { buildHistory, buildOdometerReading, buildVehicle } from '../../../../test/builders';
import { calculateDistanceInRange } from '../distance';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

function buildHistoryWithReadings(createdAt: string, readings: Record<string, number>) {
  return buildHistory({
    vehicle: buildVehicle({ createdAt: `${createdAt}T12:00:00.000Z`, startOdometer: 1000 }),
    odometerReadings: Object.entries(readings).map(([date, value]) =>
      buildOdometerReading({ date, value }),
    ),
  });
}

describe('calculateDistanceInRange', () => {
  it('counts from the last reading before the range to the last in it', () => {
    const readings = { '2026-02-27': 2000, '2026-03-20': 2900, '2026-04-01': 3500 };
    expect(calculateDistanceInRange(buildHistoryWithReadings('2026-01-05', readings), MARCH)).toBe(
      900,
    );
  });

  it('counts from the starting odometer of a vehicle added in the range', () => {
    const history = buildHistoryWithReadings('2026-03-05', { '2026-03-20': 1400 });
    expect(calculateDistanceInRange(history, MARCH)).toBe(400);
  });

  it('counts records that are older than the day the vehicle was added', () => {
    const history = buildHistoryWithReadings('2026-09-05', {
      '2026-03-02': 100,
      '2026-03-20': 350,
    });
    expect(calculateDistanceInRange(history, MARCH)).toBe(250);
  });

  it('is zero without a reading in the range', () => {
    const history = buildHistoryWithReadings('2026-01-05', { '2026-02-27': 2000 });
    expect(calculateDistanceInRange(history, MARCH)).toBe(0);
  });
});
