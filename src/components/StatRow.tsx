import { View } from 'react-native';

import { createThemedStyles, spacing, typography, useLayout, type TextVariant } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

export interface Stat {
  value: string;
  label: string;
  /** True when `value` is a sentence such as "Not enough data" instead of a figure. */
  isPlaceholder?: boolean;
}

/** The total length of the figures that fit side by side at full size on the narrowest phone. */
const MAX_FULL_SIZE_LENGTH = 21;
/** Figures up to this length get columns of equal width. */
const MIN_COLUMN_WEIGHT = 8;

/** A longer figure gets a wider column, so that it does not break between digits. */
function getColumnWeight({ value, isPlaceholder }: Omit<Stat, 'label'>): number {
  return isPlaceholder ? MIN_COLUMN_WEIGHT : Math.max(value.length, MIN_COLUMN_WEIGHT);
}

function selectValueVariant(stats: readonly Stat[]): TextVariant {
  const maxLength = Math.max(...stats.map((stat) => (stat.isPlaceholder ? 0 : stat.value.length)));
  return maxLength * stats.length > MAX_FULL_SIZE_LENGTH ? 'bodyStrong' : 'heading';
}

/** A card of two or three figures. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const valueVariant = selectValueVariant(stats);
  return (
    <Card isPadded={false} style={isCompact ? styles.column : styles.row}>
      {stats.map(({ value, label, isPlaceholder }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.stat,
            !isCompact && [styles.rowStat, { flexGrow: getColumnWeight({ value, isPlaceholder }) }],
            !isCompact && index > 0 && styles.divided,
          ]}
        >
          <View style={[styles.valueLine, { minHeight: typography[valueVariant].lineHeight }]}>
            <Text variant={isPlaceholder ? 'label' : valueVariant} isCentered style={styles.value}>
              {value}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingVertical: spacing.md },
  column: { gap: spacing.md, paddingVertical: spacing.md },
  stat: { paddingHorizontal: spacing.xs },
  rowStat: { flexShrink: 1, flexBasis: 0 },
  divided: { borderStartWidth: 1, borderColor: colors.border },
  valueLine: { justifyContent: 'center' },
  value: { fontVariant: ['tabular-nums'] },
}));
