import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import type { RejectionActions } from '../../components/sync/useRejectionActions';
import { Text } from '../../components/Text';
import type { Operation } from '../../domain/operations';
import { isTombstone } from '../../domain/recordTable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useVehicleHistory } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import { describeChange, getChangeKind } from './describeChange';

/** At a font scale of 1. */
const MAX_BUTTONS_WIDTH = 360;

interface UnsyncedChangeRowProps {
  change: Operation;
  actions: RejectionActions;
}

export function UnsyncedChangeRow({ change, actions }: UnsyncedChangeRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const { table, record, rejectionCode } = change;
  const vehicleId = 'vehicleId' in record ? record.vehicleId : record.id;
  const vehicle = useVehicleHistory(vehicleId)?.vehicle;
  const description = describeChange(change, vehicle, t, format);
  const upgradeAction = actions.getUpgradeAction(change);

  const route =
    vehicle && !isTombstone(record) ? getChangeKind(table, vehicle, t).route : undefined;

  function openForm() {
    if (route === 'VehicleForm') navigation.navigate(route, { vehicleId });
    else if (route) navigation.navigate(route, { vehicleId, recordId: record.id });
  }

  return (
    <>
      <ListRow {...description} onPress={route && openForm} />
      {rejectionCode && (
        <View style={styles.rejection}>
          <Text variant="caption" color="danger">
            {t(`sync.rejections.${rejectionCode}`)}
          </Text>
          <View style={[styles.buttons, { maxWidth: MAX_BUTTONS_WIDTH * fontScale }]}>
            {upgradeAction && <Button variant="tinted" {...upgradeAction} style={styles.button} />}
            <Button
              variant={upgradeAction ? 'secondary' : 'tinted'}
              size="small"
              style={styles.button}
              label={t('common.retry')}
              accessibilityLabel={`${t('common.retry')}: ${description.title}`}
              onPress={() => actions.retryChanges([change])}
            />
            <Button
              variant="secondary"
              size="small"
              style={styles.button}
              label={t('sync.discard')}
              accessibilityLabel={`${t('sync.discard')}: ${description.title}`}
              onPress={() => void actions.discardChanges([change])}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rejection: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
