import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../../components/HeroCard';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { spacing, useLayout } from '../../../theme';
import type { ImportStep } from '../importSteps';
import { useImportWording } from '../useImportWording';

export function SummaryCard({ source, plans, summary }: ImportStep<'preview'>) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { describeRecordCount, joinTexts } = useImportWording();
  const { isNarrow } = useLayout();
  const { dateRange } = summary;
  const formatUnbrokenDate = (date: string) => formatDate(date).replaceAll(' ', '\u00a0');
  const route = [
    t('importing.preview.source', { format: t(`importing.format.${source.format}`) }),
    t('importing.preview.destination', {
      vehicles: joinTexts(plans.map(({ vehicle }) => vehicle.nickname)),
    }),
  ];
  return (
    <HeroCard watermark={isNarrow ? undefined : 'file-lines'}>
      <Text variant="caption" color="onHero" numberOfLines={3}>
        {route.join(' · ')}
      </Text>
      <Text role="heading" variant="title" color="onHero" style={styles.recordCount}>
        {describeRecordCount(summary.recordCount)}
      </Text>
      {dateRange && (
        <Text color="onHero">
          {t('importing.preview.dateRange', {
            from: formatUnbrokenDate(dateRange.from),
            to: formatUnbrokenDate(dateRange.to),
          })}
        </Text>
      )}
      <View accessible style={styles.total}>
        <Text variant="caption" color="onHero">
          {t('importing.preview.totalCost')}
        </Text>
        <Text variant="heading" color="onHero">
          {formatMoney(summary.totalCents)}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // Arabic vowel marks rise above the line.
  recordCount: { marginTop: spacing.xs },
  total: { marginTop: spacing.md },
});
