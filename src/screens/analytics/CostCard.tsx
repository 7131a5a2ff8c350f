import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StackedBarChart } from '../../components/charts/StackedBarChart';
import { Text } from '../../components/Text';
import { clampToBucket } from '../../domain/analytics/buckets';
import type { CostBucket } from '../../domain/analytics/costBreakdown';
import type { ReportPeriod } from '../../domain/analytics/periods';
import type { AnalyticsReport } from '../../domain/analytics/report';
import type { DateRange } from '../../domain/dates';
import { ENTRY_TABLES } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { COST_COLORS, CostLegend } from './CostLegend';
import { PeriodChange } from './PeriodChange';
import { useBucketLabels } from './useBucketLabels';
import type { BucketSelection } from './useBucketSelection';

interface CostCardProps {
  report: AnalyticsReport;
  period: ReportPeriod;
  selection: BucketSelection<CostBucket>;
  onSelectRange: (range: DateRange) => void;
}

export function CostCard({ report, period, selection, onSelectRange }: CostCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { costs, percentChange } = report;
  const { selectedBucket, selectedIndex, selectIndex } = selection;
  const { axisLabels, formatBucket } = useBucketLabels(costs.granularity, costs.buckets);

  const shownCosts = selectedBucket ?? costs;
  const caption = selectedBucket ? formatBucket(selectedBucket.key) : t('analytics.cost.total');
  const total = format.formatMoney(shownCosts.totalCents);
  const highestBucket = costs.buckets.reduce((highest, bucket) =>
    bucket.totalCents > highest.totalCents ? bucket : highest,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.total}>
          <Text role="heading" variant="caption" color="textSecondary">
            {caption}
          </Text>
          <Text variant="title">{total}</Text>
        </View>
        {!selectedBucket && percentChange !== undefined && period.previousRange && (
          <PeriodChange percentChange={percentChange} previousRange={period.previousRange} />
        )}
      </View>
      <StackedBarChart
        bars={costs.buckets.map(({ key, centsByTable }, index) => ({
          label: axisLabels[index] ?? key,
          segments: ENTRY_TABLES.map((table) => ({
            value: centsByTable[table] / 100,
            color: COST_COLORS[table],
          })),
        }))}
        summary={t(`analytics.cost.summary.${costs.granularity}`, {
          total: format.formatMoney(costs.totalCents),
          highest: format.formatMoney(highestBucket.totalCents),
          period: formatBucket(highestBucket.key),
        })}
        selectedIndex={selectedIndex}
        selectionText={`${caption}: ${total}`}
        onSelect={selectIndex}
      />
      <CostLegend
        centsByTable={shownCosts.centsByTable}
        isElectric={report.energyReports.every(({ units }) => units.volume === 'kWh')}
      />
      {selectedBucket && (
        <View style={styles.actions}>
          <Button
            variant="link"
            label={t('analytics.cost.showTotal')}
            onPress={() => selectIndex(undefined)}
          />
          {costs.granularity === 'year' && (
            <Button
              variant="link"
              label={t('analytics.cost.showMonths', { year: selectedBucket.key })}
              onPress={() => onSelectRange(clampToBucket(period.range, selectedBucket.key))}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  total: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
