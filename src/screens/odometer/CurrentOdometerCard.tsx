import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { getCurrentOdometerPoint } from '../../domain/odometer';
import type { VehicleHistory } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { spacing, useLayout } from '../../theme';

export function CurrentOdometerCard({ history }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayout();
  const { value, date } = getCurrentOdometerPoint(history);
  return (
    <Card style={styles.card}>
      {!isCompact && <IconCircle icon="gauge-high" size={52} />}
      <View accessible style={styles.reading}>
        <Text variant="caption" color="textSecondary">
          {`${t('odometer.current')} · ${format.formatShortDate(date)}`}
        </Text>
        <Text variant={isCompact ? 'heading' : 'title'}>
          {format.formatDistance(value, history.vehicle.unit)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  reading: { flex: 1 },
});
