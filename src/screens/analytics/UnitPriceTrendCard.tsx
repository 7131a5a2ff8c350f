import { useTranslation } from 'react-i18next';

import type { Trend } from '../../domain/analytics/trend';
import type { VehicleUnits } from '../../domain/units';
import { useFormat } from '../../hooks/useFormat';
import { TrendCard } from './TrendCard';

/** The axis steps by at least this fraction of the price, so that a small change looks small. */
const MIN_STEP_FRACTION = 0.02;
const MIN_STEP = 0.001;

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
      minStep={Math.max((trend.average ?? 0) * MIN_STEP_FRACTION, MIN_STEP)}
      formatValue={formatPrice}
      emptyMessage={t(isElectric ? 'analytics.trend.noCharges' : 'analytics.trend.noFills')}
    />
  );
}
