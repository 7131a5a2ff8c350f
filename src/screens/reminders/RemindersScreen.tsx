import { useTranslation } from 'react-i18next';

import { FloatingAddButton } from '../../components/FloatingAddButton';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsVehicleReadOnly } from '../../hooks/useEntitlement';
import { useVehicleHistory } from '../../hooks/useRecords';
import type { VehicleTabProps } from '../../navigation/routes';
import { ReminderList } from './ReminderList';

export function RemindersScreen({ vehicleId }: VehicleTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const history = useVehicleHistory(vehicleId);
  const isReadOnly = useIsVehicleReadOnly(vehicleId);
  if (!history) return null;

  return (
    <Screen edges={[]} layout="fixed">
      <ReminderList history={history} />
      {!isReadOnly && (
        <FloatingAddButton
          label={t('reminders.add')}
          onPress={() => navigation.navigate('ReminderForm', { vehicleId })}
        />
      )}
    </Screen>
  );
}
