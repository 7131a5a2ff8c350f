import { divideCostByDistance, sumCostCents } from '../costs';
import type { DateRange } from '../dates';
import type { DistanceUnit, Vehicle, VehicleHistory } from '../records';
import { convertDistance, resolveVehicleUnits, type VehicleUnits } from '../units';
import {
  calculateCostBreakdown,
  calculatePercentChange,
  type CostBreakdown,
} from './costBreakdown';
import { calculateDistanceInRange } from './distance';
import {
  calculateConsumptionTrend,
  calculateUnitPriceTrend,
  calculateConsumptionInRange,
} from './fuelTrends';
import type { ReportPeriod } from './periods';
import type { Trend } from './trend';

/** The trends of the vehicles that burn fuel, or of those that charge. */
export interface EnergyReport {
  units: VehicleUnits;
  consumption: Trend;
  unitPrice: Trend;
}

/** Figures in the report's units, which may differ from the vehicle's own. */
export interface VehicleSummary {
  vehicle: Vehicle;
  units: VehicleUnits;
  totalCents: number;
  distance: number;
  costPerDistance: string | undefined;
  consumption: number | undefined;
}

export interface AnalyticsReport {
  costs: CostBreakdown;
  percentChange: number | undefined;
  distanceUnit: DistanceUnit;
  distance: number;
  costPerDistance: string | undefined;
  energyReports: EnergyReport[];
  /** Highest cost per distance first. */
  vehicleSummaries: VehicleSummary[];
}

/** `defaultUnit` applies when the vehicles do not share a distance unit. */
export function buildAnalyticsReport(
  histories: readonly VehicleHistory[],
  { range, previousRange }: ReportPeriod,
  defaultUnit: DistanceUnit,
): AnalyticsReport {
  const firstUnit = histories[0]?.vehicle.unit ?? defaultUnit;
  const isUnitShared = histories.every(({ vehicle }) => vehicle.unit === firstUnit);
  const distanceUnit = isUnitShared ? firstUnit : defaultUnit;
  const groups = groupByEnergy(histories, distanceUnit);

  const costs = calculateCostBreakdown(histories, range);
  const previousCents = previousRange
    ? histories.reduce((cents, history) => cents + sumCostCents(history, previousRange), 0)
    : 0;
  const vehicleSummaries = groups
    .flatMap(({ members, units }) =>
      members.map((member) => summarizeVehicle(member, range, units)),
    )
    .sort(
      (first, second) => Number(second.costPerDistance ?? 0) - Number(first.costPerDistance ?? 0),
    );
  const distance = vehicleSummaries.reduce((sum, summary) => sum + summary.distance, 0);

  return {
    costs,
    percentChange: calculatePercentChange(costs.totalCents, previousCents),
    distanceUnit,
    distance,
    costPerDistance: divideCostByDistance(costs.totalCents, distance),
    energyReports: groups.map(({ members, units }) => ({
      units,
      consumption: calculateConsumptionTrend(members, range, units),
      unitPrice: calculateUnitPriceTrend(members, range, units),
    })),
    vehicleSummaries,
  };
}

/** Each group takes the units of its first vehicle that is measured in `unit`, or the defaults. */
function groupByEnergy(histories: readonly VehicleHistory[], unit: DistanceUnit) {
  return [false, true].flatMap((isElectric) => {
    const members = histories.filter(
      ({ vehicle }) => (vehicle.fuelType === 'electric') === isElectric,
    );
    if (members.length === 0) return [];
    const reference = members.find(({ vehicle }) => vehicle.unit === unit)?.vehicle;
    const fuelType = isElectric ? 'electric' : 'petrol';
    return [{ members, units: resolveVehicleUnits(reference ?? { unit, fuelType }) }];
  });
}

function summarizeVehicle(
  history: VehicleHistory,
  range: DateRange,
  units: VehicleUnits,
): VehicleSummary {
  const { vehicle } = history;
  const totalCents = sumCostCents(history, range);
  const ownDistance = calculateDistanceInRange(history, range);
  const distance = convertDistance(ownDistance, vehicle.unit, units.distance);
  return {
    vehicle,
    units,
    totalCents,
    distance,
    costPerDistance: divideCostByDistance(totalCents, distance),
    consumption: calculateConsumptionInRange(history, range, units),
  };
}
