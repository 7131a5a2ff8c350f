import type { AuthorizedApiClient } from '../api/client';
import type { User } from '../domain/records';
import { type EditableSettings, resolveSettings } from '../domain/settings';
import type { Services } from '../services/services';
import { createNotificationStore } from './notificationStore';
import { createPendingDeletionStore } from './pendingDeletionStore';
import { createPhotoStore } from './photoStore';
import { openProStores } from './proStores';
import { openUserRecords, type UserRecords } from './userRecords';

interface UserStoreOptions {
  user: User;
  services: Services;
  api: AuthorizedApiClient;
}

/** The state of one signed-in user. */
export type UserStores = Awaited<ReturnType<typeof openUserStores>>;

export async function openUserStores(options: UserStoreOptions) {
  const { user, services, api } = options;
  const userRecords = await openUserRecords({ userId: user.id, services, api });
  try {
    return await openFeatureStores(options, userRecords);
  } catch (error) {
    // A retry opens the same queue file, which must have one writer.
    userRecords.close();
    throw error;
  }
}

async function openFeatureStores(
  { user, services, api }: UserStoreOptions,
  userRecords: UserRecords,
) {
  const { records, sync } = userRecords;
  const dependencies = { userId: user.id, services, api, records, sync };
  // The stores that can fail to open come first, so that the others never need closing.
  const photos = createPhotoStore(dependencies);
  const pro = await openProStores(dependencies);
  const pendingDeletions = createPendingDeletionStore({ ...services, records });
  const notifications = createNotificationStore(dependencies);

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
