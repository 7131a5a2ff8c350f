import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import type { ReminderAssessment } from '../../domain/reminders/assessment';
import { spacing, useLayout } from '../../theme';
import { HEALTH_TONES } from '../reminders/reminderAppearance';
import { ScoreRing } from './ScoreRing';

function describeCounts({ health, open, completed }: ReminderAssessment, t: TFunction): string {
  if (open.length + completed.length === 0) return t('overview.health.noReminders');
  const counts = [
    health.overdueCount > 0 && t('overview.health.overdueCount', { count: health.overdueCount }),
    health.dueSoonCount > 0 && t('overview.health.dueSoonCount', { count: health.dueSoonCount }),
  ].filter(Boolean);
  return counts.length > 0 ? counts.join(' · ') : t('overview.health.nothingDue');
}

export function HealthCard({ assessment }: { assessment: ReminderAssessment }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { score, level } = assessment.health;
  const tone = HEALTH_TONES[level];

  return (
    <HeroCard style={isCompact ? styles.stacked : styles.sideBySide}>
      <ScoreRing score={score} tone={tone} />
      <View accessible style={!isCompact && styles.summary}>
        <Text variant="caption" color="onHero" isCentered={isCompact}>
          {t('overview.health.title')}
        </Text>
        <Text variant="title" color={tone} isCentered={isCompact}>
          {t(`overview.health.level.${level}`)}
        </Text>
        <Text variant="caption" color="onHero" isCentered={isCompact}>
          {describeCounts(assessment, t)}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center', gap: spacing.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summary: { flex: 1 },
});
