import { buildFuelEntry, buildHistory, buildVehicle } from '../../../../test/builders';
import { addDays, MAX_DATE, MIN_DATE } from '../../dates';
import type { FuelEntry } from '../../records';
import type { VehicleUnits } from '../../units';
import { calculateConsumptionTrend, calculateUnitPriceTrend } from '../fuelTrends';

const ALL_TIME = { from: MIN_DATE, to: MAX_DATE };
const METRIC: VehicleUnits = { distance: 'km', volume: 'litre', consumption: 'litresPer100Km' };

function buildFillHistory(fills: Partial<FuelEntry>[], vehicle = buildVehicle()) {
  return buildHistory({ vehicle, fuelEntries: fills.map((fill) => buildFuelEntry(fill)) });
}

function buildWeeklyHistory(weekCount: number) {
  return buildFillHistory(
    Array.from({ length: weekCount }, (_, index) => ({
      date: addDays('2017-01-01', index * 7),
      odometer: index * 500,
    })),
  );
}

describe('calculateConsumptionTrend', () => {
  const history = buildFillHistory([
    { date: '2026-01-01', odometer: 0 },
    { date: '2026-01-10', odometer: 100, litres: '10' },
    { date: '2026-02-01', odometer: 700, litres: '30' },
  ]);

  it('has no point before the second full fill', () => {
    const trend = calculateConsumptionTrend([buildFillHistory([{}])], ALL_TIME, METRIC);
    expect(trend).toMatchObject({ points: [], average: undefined });
  });

  it('has a point on the date of each closing fill', () => {
    expect(calculateConsumptionTrend([history], ALL_TIME, METRIC).points).toEqual([
      { key: '2026-01-10', value: 10 },
      { key: '2026-02-01', value: 5 },
    ]);
  });

  it('averages total volume over total distance', () => {
    expect(calculateConsumptionTrend([history], ALL_TIME, METRIC).average).toBe(5.7);
  });

  it('includes an interval that opens before the range', () => {
    const range = { from: '2026-02-01', to: '2026-02-28' };
    expect(calculateConsumptionTrend([history], range, METRIC).average).toBe(5);
  });

  it.each([
    [52, 'day', 51],
    [104, 'month', 24],
    [520, 'year', 10],
  ])('shows %d weekly fills by %s', (weekCount, granularity, pointCount) => {
    const trend = calculateConsumptionTrend([buildWeeklyHistory(weekCount)], ALL_TIME, METRIC);
    expect([trend.granularity, trend.points.length]).toEqual([granularity, pointCount]);
  });

  it('combines vehicles by month, after converting miles', () => {
    const fills = [
      { date: '2026-01-02', odometer: 0 },
      { date: '2026-01-20', odometer: 100, litres: '20' },
    ];
    const histories = [history, buildFillHistory(fills, buildVehicle({ unit: 'mi' }))];
    expect(calculateConsumptionTrend(histories, ALL_TIME, METRIC).points).toEqual([
      { key: '2026-01', value: 11.5 },
      { key: '2026-02', value: 5 },
    ]);
  });
});

describe('calculateUnitPriceTrend', () => {
  it('weights the average by volume', () => {
    const history = buildFillHistory([
      { date: '2026-01-01', litres: '10', pricePerLitre: '3' },
      { date: '2026-01-10', litres: '30', pricePerLitre: '2' },
    ]);
    expect(calculateUnitPriceTrend([history], ALL_TIME, METRIC).average).toBe(2.25);
  });

  it('gives the price per gallon as it was typed', () => {
    const history = buildFillHistory([{ pricePerLitre: '0.92196' }]);
    const trend = calculateUnitPriceTrend([history], ALL_TIME, { ...METRIC, volume: 'usGallon' });
    expect(trend.points[0]?.value.toFixed(3)).toBe('3.490');
  });

  it('has no point for a fill without volume', () => {
    const history = buildFillHistory([{ litres: '0' }]);
    expect(calculateUnitPriceTrend([history], ALL_TIME, METRIC).points).toEqual([]);
  });
});
