import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { resolvePeriod, type RangeSelection } from '../../domain/analytics/periods';
import { buildAnalyticsReport } from '../../domain/analytics/report';
import { hasEntries } from '../../domain/entries';
import type { VehicleHistory } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEditableVehicles } from '../../hooks/useEntitlement';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { RangePicker } from './RangePicker';
import { ReportCards } from './ReportCards';

export function AnalyticsReportView({ histories }: { histories: readonly VehicleHistory[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const { defaultUnit } = useSettings();
  const [selection, setSelection] = useState<RangeSelection>('sixMonths');
  const period = useMemo(
    () => resolvePeriod(selection, histories, today),
    [selection, histories, today],
  );
  const report = useMemo(
    () => buildAnalyticsReport(histories, period, defaultUnit),
    [histories, period, defaultUnit],
  );

  if (!histories.some(hasEntries)) {
    return <NoEntries histories={histories} />;
  }

  const hasData =
    report.costs.totalCents > 0 ||
    report.energyReports.some(({ unitPrice }) => unitPrice.points.length > 0);
  return (
    <>
      <RangePicker selection={selection} range={period.range} onChange={setSelection} />
      {hasData || selection === 'all' ? (
        <ReportCards report={report} period={period} onSelectRange={setSelection} />
      ) : (
        <EmptyState
          icon="calendar-days"
          title={t('analytics.empty.emptyRangeTitle')}
          message={t('analytics.empty.emptyRangeMessage')}
          action={{ label: t('analytics.empty.showAll'), onPress: () => setSelection('all') }}
        />
      )}
    </>
  );
}

function NoEntries({ histories }: { histories: readonly VehicleHistory[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const vehicle = useEditableVehicles().find(({ id }) =>
    histories.some((history) => history.vehicle.id === id),
  );
  return (
    <EmptyState
      icon="chart-simple"
      title={t('analytics.empty.noCostsTitle')}
      message={t('analytics.empty.noCostsMessage')}
      action={
        vehicle && {
          label: t(`entries.kinds.${vehicle.fuelType === 'electric' ? 'charge' : 'fuel'}.add`),
          onPress: () => navigation.navigate('FuelForm', { vehicleId: vehicle.id }),
        }
      }
    />
  );
}
