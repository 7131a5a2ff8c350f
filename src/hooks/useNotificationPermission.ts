import { useEffect, useState } from 'react';

import type { NotificationPermission } from '../services/notifications/notifications';
import { useServices } from './useServices';

/**
 * `status` is undefined until it has been read, and is read again on return to the foreground.
 * `enable` shows the system prompt or, once that has been refused, opens the system settings.
 */
export function useNotificationPermission() {
  const { notifications, appLifecycle, links } = useServices();
  const [status, setStatus] = useState<NotificationPermission>();

  useEffect(() => {
    const refreshStatus = () => void notifications.getPermissionStatus().then(setStatus);
    refreshStatus();
    return appLifecycle.subscribe((state) => {
      if (state === 'active') refreshStatus();
    });
  }, [notifications, appLifecycle]);

  async function enable() {
    if (status === 'undetermined') setStatus(await notifications.requestPermission());
    else await links.openAppSettings();
  }

  return { status, enable };
}
