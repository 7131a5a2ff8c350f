import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { Sample } from '../../../domain/import/questions';
import { useFormat } from '../../../hooks/useFormat';
import { createThemedStyles, radii, spacing } from '../../../theme';

const VISIBLE_CELL_COUNT = 5;

/** Shows the cell in question among its neighbours. */
export function SampleRow({ sample: { origin, value } }: { sample: Sample }) {
  const { t } = useTranslation();
  const { isolateUserText } = useFormat();
  const styles = useStyles();
  const cells = origin.cells.filter(Boolean);
  const valueIndex = cells.indexOf(value);
  const start = Math.max(0, valueIndex + 2 - VISIBLE_CELL_COUNT);
  return (
    <View accessible style={styles.sample}>
      <Text variant="small" color="textSecondary">
        {t('importing.line', { line: origin.line })}
      </Text>
      <View style={styles.cells}>
        {cells.slice(start, start + VISIBLE_CELL_COUNT).map((cell, offset) => {
          const isValue = start + offset === valueIndex;
          return (
            <Text
              key={offset}
              variant="caption"
              numberOfLines={1}
              color={isValue ? 'accent' : 'textSecondary'}
              weight={isValue ? 'semibold' : undefined}
              style={[styles.cell, isValue && styles.valueCell]}
            >
              {isolateUserText(cell)}
            </Text>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sample: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.badge,
    borderColor: colors.border,
  },
  valueCell: { borderColor: colors.accent },
}));
