import type { AuthorizedApiClient } from '../api/client';
import type { User } from '../domain/records';
import { type EditableSettings, resolveSettings } from '../domain/settings';
import type { Services } from '../services/services';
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

  const getSettings = () => resolveSettings(user, records.getState().settings);

  return {
    user,
    api,
    records,
    sync,
    getSettings,
    updateSettings: (changes: Partial<EditableSettings>) => {
      const record = { ...getSettings(), ...changes, id: user.id };
      records.getState().saveChanges([{ table: 'settings', record }]);
    },
    /** Stops all background work. The user's data stays on the device. */
    close() {
      userRecords.close();
    },
    async removeData() {
      await userRecords.removeData();
    },
  };
}
