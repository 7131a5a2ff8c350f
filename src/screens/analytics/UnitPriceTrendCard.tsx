import { useTranslation } from 'react-i18next';

import type { Trend } from '../../domain/analytics/fuelTrends';
import type { VehicleUnits } from '../../domain/units';
import { useFormat } from '../../hooks/useFormat';
import { TrendCard } from './TrendCard';

export function UnitPriceTrendCard({ trend, units }: { trend: Trend; units: VehicleUnits }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isElectric = units.volume === 'kWh';
  const formatPrice = (price: number) =>
    t('units.perUnit', {
      numerator: t('units.money', {
        amount: format.formatUnitPrice(price),
        currency: format.currencyLabel,
      }),
      unit: t(`units.volume.${units.volume}`),
    });
  return (
    <TrendCard
      title={t(isElectric ? 'analytics.trend.chargingPrice' : 'analytics.trend.fuelPrice')}
      trend={trend}
      tone="service"
      minStep={0.01}
      formatValue={formatPrice}
      emptyMessage={t(isElectric ? 'analytics.trend.noCharges' : 'analytics.trend.noFills')}
    />
  );
}
