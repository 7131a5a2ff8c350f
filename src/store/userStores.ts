import type { AuthorizedApiClient } from '../api/client';
import type { User } from '../domain/records';
import { type EditableSettings, resolveSettings } from '../domain/settings';
import type { Services } from '../services/services';
import { createNotificationStore } from './notificationStore';
import { createPendingDeletionStore } from './pendingDeletionStore';
import { createPhotoStore } from './photoStore';
import { openProStores } from './proStores';
import { openUserRecords } from './userRecords';

interface UserStoreOptions {
  user: User;
  services: Services;
  api: AuthorizedApiClient;
}

/** The state of one signed-in user. */
export type UserStores = Awaited<ReturnType<typeof openUserStores>>;

export async function openUserStores({ user, services, api }: UserStoreOptions) {
  const userRecords = await openUserRecords({ userId: user.id, services, api });
  const { records, sync } = userRecords;
  const dependencies = { userId: user.id, services, api, records, sync };
  const pendingDeletions = createPendingDeletionStore({ ...services, records });
  const notifications = createNotificationStore(dependencies);
  const photos = createPhotoStore(dependencies);
  const pro = await openProStores(dependencies);

  const getSettings = () => resolveSettings(user, records.getState().settings);

  /** Stops all background work. The user's data stays on the device. */
  function close() {
    pendingDeletions.getState().close();
    notifications.getState().close();
    photos.getState().close();
    pro.close();
    userRecords.close();
  }

  return {
    user,
    api,
    records,
    sync,
    pendingDeletions,
    notifications,
    photos,
    entitlement: pro.entitlement,
    purchases: pro.purchases,
    getSettings,
    updateSettings: (changes: Partial<EditableSettings>) => {
      const record = { ...getSettings(), ...changes, id: user.id };
      records.getState().saveChanges([{ table: 'settings', record }]);
    },
    close,
    /** Closes, then removes the user's records, unsynced changes and photos from the device. */
    async removeData() {
      close();
      await pro.removeData();
      await userRecords.removeData();
    },
  };
}
