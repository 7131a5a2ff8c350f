import { useTranslation } from 'react-i18next';

import { StatRow } from '../../components/StatRow';
import type { AnalyticsReport } from '../../domain/analytics/report';
import { useFormat } from '../../hooks/useFormat';

export function DistanceStats({ report }: { report: AnalyticsReport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { costPerDistance, distance } = report;
  const unit = t(`units.distance.${report.distanceUnit}`);
  return (
    <StatRow
      stats={[
        {
          label: t('units.perUnit', { numerator: format.currencyLabel, unit }),
          value: costPerDistance
            ? format.formatCostPerDistance(costPerDistance)
            : t('common.notEnoughData'),
          isPlaceholder: costPerDistance === undefined,
        },
        { label: t('analytics.distanceDriven', { unit }), value: format.formatNumber(distance) },
      ]}
    />
  );
}
