import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SyncMarkLabel } from '../../components/sync/SyncMarkLabel';
import { Text } from '../../components/Text';
import type { VehicleHistory } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useReminderAssessment } from '../../hooks/useReminderAssessment';
import { spacing, useLayout } from '../../theme';
import { HEALTH_TONES } from '../reminders/reminderAppearance';
import { NextReminderLine } from './NextReminderLine';
import { VehicleHero } from './VehicleHero';

export const VehicleCard = memo(function VehicleCard({ history }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormat();
  const { open, health, odometer } = useReminderAssessment(history);
  const { isCompact } = useLayout();
  const { vehicle } = history;
  const isInUse = vehicle.archivedAt === undefined;

  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
      style={styles.card}
    >
      <VehicleHero vehicle={vehicle} />
      <View style={styles.body}>
        <View style={styles.summary}>
          <View>
            <Text variant="caption" color="textSecondary">
              {t('garage.odometer')}
            </Text>
            <Text variant="heading">{formatDistance(odometer, vehicle.unit)}</Text>
          </View>
          <View style={[styles.status, isCompact && styles.stackedStatus]}>
            {isInUse && (
              <Badge
                tone={HEALTH_TONES[health.level]}
                label={`${health.score} · ${t(`overview.health.level.${health.level}`)}`}
              />
            )}
            <SyncMarkLabel recordId={vehicle.id} />
          </View>
        </View>
        {isInUse && (
          <>
            <Divider />
            <NextReminderLine next={open[0]} unit={vehicle.unit} />
          </>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  status: { alignItems: 'flex-end', gap: spacing.xs },
  stackedStatus: { alignItems: 'flex-start' },
});
