import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Product } from '../../domain/products';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles, radii, spacing, useLayout } from '../../theme';

const MARK_SIZE = 20;

interface ProductOptionProps {
  product: Product;
  savingsPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function ProductOption({
  product,
  savingsPercent,
  isSelected,
  isDisabled,
  onSelect,
}: ProductOptionProps) {
  const { t } = useTranslation();
  const { isolateUserText } = useFormat();
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.mark}>
        {isSelected ? (
          <Icon name="circle-check" size={MARK_SIZE} color="accent" />
        ) : (
          <View style={styles.ring} />
        )}
      </View>
      <View style={[styles.description, !isCompact && styles.columns]}>
        <View style={[styles.labels, !isCompact && styles.growing]}>
          <Text variant="bodyStrong">{t(`paywall.period.${product.period}`)}</Text>
          {savingsPercent > 0 && (
            <Badge tone="success" label={t('paywall.savings', { percent: savingsPercent })} />
          )}
        </View>
        <Text variant="bodyStrong">{isolateUserText(product.displayPrice)}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // The padding gives way to the wider border, so selecting moves nothing.
  selectedOption: { borderWidth: 2, padding: spacing.lg - 1, borderColor: colors.primary },
  mark: { width: MARK_SIZE, alignItems: 'center' },
  ring: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: radii.pill,
  },
  description: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  growing: { flex: 1 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));
