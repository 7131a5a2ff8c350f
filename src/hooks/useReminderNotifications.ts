import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { createNotificationText } from '../i18n/notificationText';
import { useAppNavigation } from './useAppNavigation';
import { useFormat } from './useFormat';
import { useServices } from './useServices';
import { useUserStores } from './useUserStores';

/**
 * Keeps notifications in the app's language, and opens the reminder of a tapped one. A tap only
 * navigates, so the lock still covers what it opens. Mount it once, in a screen of the root stack.
 */
export function useReminderNotifications(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const services = useServices();
  const { records, notifications } = useUserStores();

  useEffect(() => {
    notifications.getState().setText(createNotificationText(t, format));
  }, [notifications, t, format]);

  useEffect(
    () =>
      services.notifications.subscribeToTaps(({ vehicleId, reminderId }) => {
        const reminders = records.getState().histories.get(vehicleId)?.reminders ?? [];
        if (!reminders.some(({ id }) => id === reminderId)) return;
        // Pushing keeps a half-filled form, to which the user returns afterwards.
        navigation.push('ReminderForm', { vehicleId, recordId: reminderId });
      }),
    [services, records, navigation],
  );
}
