import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../components/Button';
import type { Reminder } from '../../domain/records';
import { getReminderServiceType } from '../../domain/reminders/templates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsVehicleReadOnly } from '../../hooks/useEntitlement';

interface ReminderActions {
  openForm: () => void;
  /** Log service for workshop jobs, otherwise Mark done. Absent for a read-only vehicle. */
  primaryAction: (ButtonAction & { accessibilityLabel: string }) | undefined;
}

export function useReminderActions(reminder: Reminder): ReminderActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: reminderId, vehicleId, title } = reminder;
  const isReadOnly = useIsVehicleReadOnly(vehicleId);
  const isService = getReminderServiceType(reminder) !== undefined;
  const label = t(isService ? 'reminders.action.logService' : 'reminders.action.markDone');

  return {
    openForm: () => navigation.navigate('ReminderForm', { vehicleId, recordId: reminderId }),
    primaryAction: isReadOnly
      ? undefined
      : {
          label,
          accessibilityLabel: t('reminders.action.forReminder', { action: label, title }),
          onPress: () =>
            navigation.navigate(isService ? 'ServiceForm' : 'CompleteReminder', {
              vehicleId,
              reminderId,
            }),
        },
  };
}
