import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

/** Also shows on a device that received its reminders by sync, and so was never asked. */
export function NotificationsOffBanner() {
  const { t } = useTranslation();
  const { status, enable } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;
  return (
    <Banner
      icon="bell-slash"
      message={t('reminders.permission.message')}
      actions={[{ label: t('reminders.permission.enable'), onPress: () => void enable() }]}
    />
  );
}
