import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { VehicleHistory } from '../../domain/records';
import { getFindingRecord, type Finding } from '../../domain/recordsCheck/findings';
import { useIsVehicleReadOnly } from '../../hooks/useEntitlement';
import { useFormat } from '../../hooks/useFormat';
import { spacing, useLayout } from '../../theme';
import { usePointSource } from '../odometer/usePointSource';
import { useFindingDetails } from './useFindingDetails';

interface FindingCardProps {
  finding: Finding;
  history: VehicleHistory;
  onDismiss: () => void;
}

export function FindingCard({ finding, history, onDismiss }: FindingCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { isCompact } = useLayout();
  const isReadOnly = useIsVehicleReadOnly(history.vehicle.id);
  const record = getFindingRecord(finding);
  const source = usePointSource(record, history.vehicle);
  const { icon, title, explanation, fix } = useFindingDetails(finding, history, source.openRecord);

  return (
    <Card isPadded={false}>
      <ListRow
        icon={icon}
        tone="warning"
        title={title}
        subtitle={`${source.label} · ${formatDate(record.date)}`}
        detail={!isCompact && <Icon name="chevron-right" size={13} color="textSecondary" />}
        onPress={source.openRecord}
      />
      <View style={styles.body}>
        <Text>{explanation}</Text>
        <View style={!isCompact && styles.actions}>
          {!isReadOnly && <Button variant="tinted" {...fix} />}
          <Button variant="link" label={t('recordsCheck.dismiss')} onPress={onDismiss} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
