import { Fragment } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, spacing, typography, useLayout, type TextVariant } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

export interface Stat {
  value: string;
  label: string;
  /** True when `value` is a sentence such as "Not enough data" instead of a figure. */
  isPlaceholder?: boolean;
}

interface StatRowProps {
  stats: readonly Stat[];
}

/** The total length of the figures that fit side by side at full size on the narrowest phone. */
const MAX_FULL_SIZE_LENGTH = 21;
/** Figures up to this length get columns of equal width. */
const MIN_COLUMN_WEIGHT = 8;
const PLACEHOLDER_COLUMN_WEIGHT = 11;

/** A longer value gets a wider column, so that it stays on one line. */
function getColumnWeight({ value, isPlaceholder }: Stat): number {
  return isPlaceholder ? PLACEHOLDER_COLUMN_WEIGHT : Math.max(value.length, MIN_COLUMN_WEIGHT);
}

function selectValueVariant(stats: readonly Stat[]): TextVariant {
  const maxLength = Math.max(...stats.map((stat) => (stat.isPlaceholder ? 0 : stat.value.length)));
  return maxLength * stats.length > MAX_FULL_SIZE_LENGTH ? 'bodyStrong' : 'heading';
}

/** A card of two or three figures: side by side, or one under another with large text. */
export function StatRow({ stats }: StatRowProps) {
  const { isCompact } = useLayout();
  return isCompact ? <StatLines stats={stats} /> : <StatColumns stats={stats} />;
}

function StatColumns({ stats }: StatRowProps) {
  const styles = useStyles();
  const valueVariant = selectValueVariant(stats);
  const valueHeight = typography[valueVariant].lineHeight * useWindowDimensions().fontScale;
  return (
    <Card isPadded={false} style={styles.columns}>
      {stats.map((stat, index) => (
        <View
          key={stat.label}
          accessible
          style={[styles.column, { flexGrow: getColumnWeight(stat) }, index > 0 && styles.divided]}
        >
          <View style={[styles.valueBox, { minHeight: valueHeight }]}>
            <StatValue stat={stat} variant={valueVariant} />
          </View>
          <Text variant="caption" color="textSecondary" isCentered>
            {stat.label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function StatLines({ stats }: StatRowProps) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.lines}>
      {stats.map((stat, index) => (
        <Fragment key={stat.label}>
          {index > 0 && <Divider />}
          <View accessible style={styles.line}>
            <StatValue stat={stat} variant="bodyStrong" />
            <Text variant="caption" color="textSecondary" style={styles.lineLabel}>
              {stat.label}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

function StatValue({ stat, variant }: { stat: Stat; variant: TextVariant }) {
  const styles = useStyles();
  return (
    <Text
      variant={stat.isPlaceholder ? 'small' : variant}
      weight={stat.isPlaceholder ? 'semibold' : undefined}
      isCentered
      style={styles.value}
    >
      {stat.value}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flexDirection: 'row', paddingVertical: spacing.md },
  column: { flexShrink: 1, flexBasis: 0, paddingHorizontal: spacing.xs },
  divided: { borderStartWidth: 1, borderColor: colors.border },
  valueBox: { justifyContent: 'center' },
  lines: { paddingHorizontal: spacing.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  lineLabel: { flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
}));
