import { useTranslation } from 'react-i18next';

import type { Trend } from '../../domain/analytics/trend';
import type { VehicleUnits } from '../../domain/units';
import { useFormat } from '../../hooks/useFormat';
import { TrendCard } from './TrendCard';

export function ConsumptionTrendCard({ trend, units }: { trend: Trend; units: VehicleUnits }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isElectric = units.volume === 'kWh';
  return (
    <TrendCard
      title={t(isElectric ? 'analytics.trend.energyUse' : 'analytics.trend.consumption')}
      trend={trend}
      tone={isElectric ? 'success' : 'fuel'}
      minStep={0.5}
      formatValue={(value) => format.formatConsumption(value, units.consumption)}
      emptyMessage={t(isElectric ? 'analytics.trend.needsCharges' : 'analytics.trend.needsFills')}
    />
  );
}
