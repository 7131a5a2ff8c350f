import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import type { DateRange } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { spacing, useLayout } from '../../theme';

const TRENDS = {
  increase: { tone: 'warning', icon: 'arrow-up' },
  decrease: { tone: 'success', icon: 'arrow-down' },
  unchanged: { tone: 'neutral', icon: undefined },
} as const;

interface PeriodChangeProps {
  percentChange: number;
  previousRange: DateRange;
}

export function PeriodChange({ percentChange, previousRange }: PeriodChangeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayout();
  const direction = percentChange > 0 ? 'increase' : 'decrease';
  const trend = percentChange === 0 ? 'unchanged' : direction;
  const percent = format.formatNumber(Math.abs(percentChange));
  const period = t('analytics.range.span', {
    from: format.formatDate(previousRange.from),
    to: format.formatDate(previousRange.to),
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t(`analytics.cost.${trend}`, { percent, period })}
      style={isCompact ? styles.underTotal : styles.besideTotal}
    >
      <Text variant="small" color="textSecondary">
        {t('analytics.cost.comparedWith')}
      </Text>
      <Badge {...TRENDS[trend]} label={t('analytics.cost.change', { percent })} />
    </View>
  );
}

const styles = StyleSheet.create({
  besideTotal: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.sm },
  underTotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    width: '100%',
    columnGap: spacing.sm,
  },
});
