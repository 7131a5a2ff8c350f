import { createI18n } from '../../src/i18n/createI18n';
import { type AppStores, openAppStores } from '../../src/store/appStores';
import type { UserStores } from '../../src/store/userStores';
import type { TestDevice } from './testDevice';

/** Returns a function that opens the app's stores without its screens. They close after the test. */
export function createStoresOpener(): (device: TestDevice) => Promise<AppStores> {
  const openedStores: AppStores[] = [];
  afterEach(() => openedStores.splice(0).forEach((stores) => stores.close()));
  return async (device) => {
    const stores = await openAppStores(device, createI18n('en'));
    openedStores.push(stores);
    return stores;
  };
}

export function getUserStores({ session }: AppStores): UserStores {
  const { userStores } = session.getState();
  if (!userStores) throw new Error('session has no userStores');
  return userStores;
}

/** Runs a sync round, and returns the stores of the signed-in user. */
export async function syncUserStores(stores: AppStores): Promise<UserStores> {
  const userStores = getUserStores(stores);
  await userStores.sync.getState().requestSync();
  return userStores;
}
