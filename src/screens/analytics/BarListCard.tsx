import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { spacing, useLayout, type ColorName } from '../../theme';

const MIN_VISIBLE_PROGRESS = 0.02;

interface BarListRow {
  key: string;
  label: string;
  /** Sets the length of the bar, relative to the largest value. */
  value: number;
  valueText: string;
  detail?: string;
}

interface BarListCardProps {
  title: string;
  caption?: string;
  color: ColorName;
  rows: readonly BarListRow[];
}

export function BarListCard({ title, caption, color, rows }: BarListCardProps) {
  const { isCompact } = useLayout();
  const maxValue = Math.max(...rows.map(({ value }) => value));
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {rows.map(({ key, label, value, valueText, detail }) => (
        <View key={key} accessible style={styles.row}>
          <View style={styles.line}>
            <Text style={!isCompact && styles.label}>{label}</Text>
            <Text weight="semibold">{valueText}</Text>
          </View>
          <View aria-hidden>
            <ProgressBar
              label={label}
              tone={color}
              progress={value > 0 ? Math.max(value / maxValue, MIN_VISIBLE_PROGRESS) : 0}
            />
          </View>
          {detail !== undefined && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { flex: 1, minWidth: '40%' },
});
