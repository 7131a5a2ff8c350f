import { useMemo } from 'react';

import { calculateConsumptionTrend } from '../../domain/analytics/fuelTrends';
import { MAX_DATE, MIN_DATE } from '../../domain/dates';
import type { VehicleHistory } from '../../domain/records';
import { resolveVehicleUnits } from '../../domain/units';
import { ConsumptionTrendCard } from './ConsumptionTrendCard';

/** A vehicle's consumption over its whole history, so its average is the one on Overview. */
export function ConsumptionCard({ history }: { history: VehicleHistory }) {
  const props = useMemo(() => {
    const units = resolveVehicleUnits(history.vehicle);
    const trend = calculateConsumptionTrend([history], { from: MIN_DATE, to: MAX_DATE }, units);
    return { units, trend };
  }, [history]);
  return <ConsumptionTrendCard {...props} />;
}
