import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { getCurrentOdometerPoint } from '../../domain/odometer';
import type { VehicleHistory } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsVehicleReadOnly } from '../../hooks/useEntitlement';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';

export function OdometerCard({ history }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance, formatShortDate } = useFormat();
  const { id: vehicleId, unit } = history.vehicle;
  const isReadOnly = useIsVehicleReadOnly(vehicleId);
  const { date, value } = getCurrentOdometerPoint(history);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.reading}>
        <Text variant="caption" color="textSecondary">
          {t('overview.odometerOn', { date: formatShortDate(date) })}
        </Text>
        <Text variant="heading">{formatDistance(value, unit)}</Text>
      </View>
      {!isReadOnly && (
        <Button
          variant="tinted"
          label={t('overview.updateOdometer')}
          onPress={() => navigation.navigate('OdometerForm', { vehicleId })}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  // The button keeps its width beside the reading, and fills a line of its own when it wraps.
  reading: { flexGrow: 1000, flexShrink: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});
