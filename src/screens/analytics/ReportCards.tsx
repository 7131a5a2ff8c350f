import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportPeriod } from '../../domain/analytics/periods';
import type { AnalyticsReport } from '../../domain/analytics/report';
import type { DateRange } from '../../domain/dates';
import { spacing, useLayout } from '../../theme';
import { ConsumptionTrendCard } from './ConsumptionTrendCard';
import { CostCard } from './CostCard';
import { DistanceStats } from './DistanceStats';
import { ExpenseCategoriesCard } from './ExpenseCategoriesCard';
import { UnitPriceTrendCard } from './UnitPriceTrendCard';
import { useBucketLabels } from './useBucketLabels';
import { useBucketSelection } from './useBucketSelection';
import { VehicleComparisonCard } from './VehicleComparisonCard';

interface ReportCardsProps {
  report: AnalyticsReport;
  period: ReportPeriod;
  onSelectRange: (range: DateRange) => void;
}

export function ReportCards({ report, period, onSelectRange }: ReportCardsProps) {
  const { hasColumns } = useLayout();
  const { costs } = report;
  const selection = useBucketSelection(costs.buckets);
  const { selectedBucket } = selection;
  const { formatBucket } = useBucketLabels(costs.granularity, costs.buckets);

  // Fuel or charging without data is left out, unless that leaves no chart to explain.
  const reportsWithData = report.energyReports.filter(
    ({ unitPrice }) => unitPrice.points.length > 0,
  );
  const energyReports = reportsWithData.length > 0 ? reportsWithData : report.energyReports;

  const expensesCard = (
    <ExpenseCategoriesCard
      costs={selectedBucket ?? costs}
      caption={selectedBucket && formatBucket(selectedBucket.key)}
    />
  );

  return (
    <View style={[styles.cards, hasColumns && styles.columns]}>
      <View style={[styles.cards, hasColumns && styles.column]}>
        <CostCard
          report={report}
          period={period}
          selection={selection}
          onSelectRange={onSelectRange}
        />
        <DistanceStats report={report} />
        {report.vehicleSummaries.length > 1 && <VehicleComparisonCard report={report} />}
        {hasColumns && expensesCard}
      </View>
      <View style={[styles.cards, hasColumns && styles.column]}>
        {energyReports.map(({ units, consumption, unitPrice }) => (
          <Fragment key={units.volume}>
            <ConsumptionTrendCard trend={consumption} units={units} />
            <UnitPriceTrendCard trend={unitPrice} units={units} />
          </Fragment>
        ))}
        {!hasColumns && expensesCard}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
