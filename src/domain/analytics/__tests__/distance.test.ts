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
  it('spreads the distance between two readings evenly over their days', () => {
    const history = buildHistoryWithReadings('2026-01-05', {
      '2026-02-18': 2000,
      '2026-04-10': 7100,
    });
    expect(calculateDistanceInRange(history, MARCH)).toBe(3100);
  });

  it('gives a short range only its share of a long gap', () => {
    const history = buildHistoryWithReadings('2025-03-31', { '2026-03-31': 37_500 });
    expect(calculateDistanceInRange(history, MARCH)).toBe(3100);
  });

  it('counts from the starting odometer of a vehicle added in the range', () => {
    const history = buildHistoryWithReadings('2026-03-05', { '2026-03-20': 1400 });
    expect(calculateDistanceInRange(history, MARCH)).toBe(400);
  });

  it('counts records that are older than the day the vehicle was added', () => {
    const history = buildHistoryWithReadings('2026-09-05', {
      '2026-03-02': 100,
      '2026-03-31': 350,
    });
    expect(calculateDistanceInRange(history, MARCH)).toBe(250);
  });

  it('is zero after the last reading', () => {
    const history = buildHistoryWithReadings('2026-01-05', { '2026-02-27': 2000 });
    expect(calculateDistanceInRange(history, MARCH)).toBe(0);
  });
});
