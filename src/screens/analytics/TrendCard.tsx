import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { Text } from '../../components/Text';
import type { Trend } from '../../domain/analytics/trend';
import { spacing, useLayout, type Tone } from '../../theme';
import { useBucketLabels } from './useBucketLabels';
import { useBucketSelection } from './useBucketSelection';

interface TrendCardProps {
  title: string;
  trend: Trend;
  tone: Tone;
  /** The smallest step of the value axis. */
  minStep: number;
  formatValue: (value: number) => string;
  /** Shown instead of the chart when the trend has no point. */
  emptyMessage: string;
}

export function TrendCard({
  title,
  trend: { granularity, points, average },
  tone,
  minStep,
  formatValue,
  emptyMessage,
}: TrendCardProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { axisLabels, formatBucket } = useBucketLabels(granularity, points);
  const { selectedBucket, selectedIndex, selectIndex } = useBucketSelection(points);
  const heading = (
    <Text role="heading" variant="bodyStrong" style={styles.title}>
      {title}
    </Text>
  );

  if (average === undefined) {
    return (
      <Card>
        {heading}
        <Text color="textSecondary">{emptyMessage}</Text>
      </Card>
    );
  }

  const values = points.map(({ value }) => value);
  const caption = selectedBucket ? formatBucket(selectedBucket.key) : t('analytics.trend.average');
  const figure = formatValue(selectedBucket?.value ?? average);
  return (
    <Card style={styles.card}>
      <View style={!isCompact && styles.header}>
        {heading}
        <View style={!isCompact && styles.figure}>
          <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.7}>
            {figure}
          </Text>
          <Text variant="small" color="textSecondary">
            {caption}
          </Text>
        </View>
      </View>
      <LineChart
        points={points.map(({ key, value }, index) => ({
          time: Date.parse(key),
          value,
          label: axisLabels[index] ?? key,
        }))}
        tone={tone}
        minStep={minStep}
        summary={t('analytics.trend.summary', {
          title,
          average: formatValue(average),
          lowest: formatValue(Math.min(...values)),
          highest: formatValue(Math.max(...values)),
        })}
        selectedIndex={selectedIndex}
        selectionText={`${caption}: ${figure}`}
        onSelect={selectIndex}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { flexShrink: 1 },
  figure: { flexGrow: 1, alignItems: 'flex-end' },
});
