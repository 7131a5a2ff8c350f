import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../components/SettingsRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';

export function NotificationsRow() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { status, enable } = useNotificationPermission();

  if (status === 'denied' || status === 'undetermined') {
    return (
      <SettingsRow
        icon="bell-slash"
        label={t('settings.enableNotifications')}
        description={t('settings.notificationsOffDescription')}
        onPress={() => void enable()}
      />
    );
  }
  return (
    <SettingsRow
      icon="bell"
      label={t('settings.notifications')}
      value={status && t('settings.notificationsOn')}
      onPress={() => void links.openAppSettings()}
    />
  );
}
