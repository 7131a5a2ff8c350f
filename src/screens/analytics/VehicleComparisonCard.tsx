import { useTranslation } from 'react-i18next';

import type { AnalyticsReport, VehicleSummary } from '../../domain/analytics/report';
import { useFormat } from '../../hooks/useFormat';
import { BarListCard } from './BarListCard';

export function VehicleComparisonCard({ report }: { report: AnalyticsReport }) {
  const { t } = useTranslation();
  const format = useFormat();

  function describeVehicle({ totalCents, distance, consumption, units }: VehicleSummary): string {
    const parts = [format.formatMoney(totalCents), format.formatDistance(distance, units.distance)];
    if (consumption !== undefined) {
      parts.push(format.formatConsumption(consumption, units.consumption));
    }
    return parts.join(' · ');
  }

  return (
    <BarListCard
      title={t('analytics.comparison')}
      caption={t('units.perUnit', {
        numerator: format.currencyLabel,
        unit: t(`units.distance.${report.distanceUnit}`),
      })}
      color="fuelBar"
      rows={report.vehicleSummaries.map((summary) => ({
        key: summary.vehicle.id,
        label: summary.vehicle.nickname,
        value: Number(summary.costPerDistance ?? 0),
        valueText: summary.costPerDistance
          ? format.formatCostPerDistance(summary.costPerDistance)
          : t('common.notEnoughData'),
        detail: describeVehicle(summary),
      }))}
    />
  );
}
