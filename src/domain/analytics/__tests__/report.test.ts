import { buildFuelEntry, buildHistory, buildVehicle } from '../../../../test/builders';
import { calculateCostPerDistance } from '../../costs';
import type { Vehicle } from '../../records';
import { resolvePeriod } from '../periods';
import { buildAnalyticsReport } from '../report';

const PERIOD = resolvePeriod('threeMonths', [], '2026-09-30');

/** 100.00 in the previous period, then 80.00 and 40 litres for 500 distance units. */
function buildDrivenHistory(vehicle: Partial<Vehicle> = {}) {
  return buildHistory({
    vehicle: buildVehicle(vehicle),
    fuelEntries: [
      buildFuelEntry({ date: '2026-06-30', odometer: 1000, total: '100.00' }),
      buildFuelEntry({ date: '2026-07-20', odometer: 1500, total: '80.00' }),
    ],
  });
}

describe('buildAnalyticsReport', () => {
  it('has no derived figure without records', () => {
    expect(buildAnalyticsReport([buildHistory()], PERIOD, 'km')).toMatchObject({
      distance: 0,
      costPerDistance: undefined,
      percentChange: undefined,
    });
  });

  it('compares the total with the previous period', () => {
    expect(buildAnalyticsReport([buildDrivenHistory()], PERIOD, 'km').percentChange).toBe(-20);
  });

  it('divides the cost by the distance of the period', () => {
    expect(buildAnalyticsReport([buildDrivenHistory()], PERIOD, 'km').costPerDistance).toBe(
      '0.160',
    );
  });

  it("has Overview's cost per distance over all time", () => {
    const history = buildDrivenHistory();
    const report = buildAnalyticsReport(
      [history],
      resolvePeriod('all', [history], '2026-09-30'),
      'km',
    );
    expect(report.costPerDistance).toBe(calculateCostPerDistance(history));
  });

  it("keeps a single vehicle's own units", () => {
    const history = buildDrivenHistory({
      unit: 'mi',
      volumeUnit: 'litre',
      consumptionUnit: 'ukMpg',
    });
    expect(buildAnalyticsReport([history], PERIOD, 'km').energyReports[0]?.units).toEqual({
      distance: 'mi',
      volume: 'litre',
      consumption: 'ukMpg',
    });
  });

  it('compares vehicles of different units in the default unit, costliest first', () => {
    const histories = [buildDrivenHistory({ unit: 'mi' }), buildDrivenHistory()];
    expect(buildAnalyticsReport(histories, PERIOD, 'km').vehicleSummaries).toMatchObject([
      { distance: 500, costPerDistance: '0.160', consumption: 8 },
      { distance: 805, costPerDistance: '0.099', consumption: 5 },
    ]);
  });

  it('keeps kWh apart from litres', () => {
    const histories = [buildDrivenHistory({ fuelType: 'electric' }), buildDrivenHistory()];
    const { energyReports } = buildAnalyticsReport(histories, PERIOD, 'km');
    expect(energyReports.map(({ units }) => units.volume)).toEqual(['litre', 'kWh']);
  });
});
