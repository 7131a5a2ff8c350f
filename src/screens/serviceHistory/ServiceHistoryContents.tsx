import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { VehicleHistory } from '../../domain/records';
import { summarizeServiceHistory } from '../../domain/serviceHistory';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';

export function ServiceHistoryContents({ history }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { vehicle, serviceEntries, modifications, reminders } = history;
  const { currentPoint, firstPoint } = summarizeServiceHistory(history);
  const openReminderCount = reminders.filter(({ status }) => status !== 'done').length;
  return (
    <>
      <HeroCard watermark="file-lines" style={styles.hero}>
        <Text variant="heading" color="onHero">
          {vehicle.nickname}
        </Text>
        <Text variant="caption" color="onHero">
          {t('serviceHistory.introduction')}
        </Text>
      </HeroCard>
      <ListGroup title={t('serviceHistory.contents')}>
        <ListRow
          icon="gauge-high"
          title={t('serviceHistory.odometer')}
          subtitle={t('serviceHistory.since', { date: format.formatDate(firstPoint.date) })}
          value={format.formatDistance(currentPoint.value, vehicle.unit)}
        />
        <ListRow
          icon="wrench"
          tone="service"
          title={t('serviceHistory.services')}
          value={format.formatNumber(serviceEntries.length)}
        />
        <ListRow
          icon="gears"
          tone="modification"
          title={t('serviceHistory.modifications')}
          value={format.formatNumber(modifications.length)}
        />
        <ListRow
          icon="bell"
          tone="success"
          title={t('serviceHistory.upcoming')}
          value={format.formatNumber(openReminderCount)}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 120, gap: spacing.xs },
});
