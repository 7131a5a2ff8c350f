import { View } from 'react-native';

import { createThemedStyles, spacing, useLayout, type TextVariant } from '../theme';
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
            !isCompact && styles.rowStat,
            !isCompact && index > 0 && styles.divided,
          ]}
        >
          <Text variant={isPlaceholder ? 'label' : valueVariant} isCentered style={styles.value}>
            {value}
          </Text>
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
  rowStat: { flexGrow: 1, flexShrink: 1, flexBasis: 0, justifyContent: 'center' },
  divided: { borderStartWidth: 1, borderColor: colors.border },
  value: { fontVariant: ['tabular-nums'] },
}));
