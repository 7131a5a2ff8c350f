import { useStore } from 'zustand';

import { useServices } from './useServices';
import { useUserStores } from './useUserStores';

/**
 * `status` is undefined until it has been read, and is read again on return to the foreground.
 * `enable` shows the system prompt or, once that has been refused, opens the system settings.
 */
export function useNotificationPermission() {
  const { links } = useServices();
  const { notifications } = useUserStores();
  const status = useStore(notifications, (state) => state.permission);

  function enable(): Promise<void> {
    return status === 'denied'
      ? links.openAppSettings()
      : notifications.getState().requestPermission();
  }

  return { status, enable };
}
