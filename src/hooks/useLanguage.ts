import { useStore } from 'zustand';

import type { Locale } from '../domain/records';
import { useAppStores } from './useAppStores';

export function useLocale(): Locale {
  return useStore(useAppStores().language, (state) => state.locale);
}

/**
 * The returned function reloads the app in `locale`. For a signed-in user it first saves the
 * setting, and rejects without reloading if that write fails.
 */
export function useChangeLanguage(): (locale: Locale) => Promise<void> {
  const { language, session } = useAppStores();
  return async (locale) => {
    const { userStores } = session.getState();
    // The reload would drop a deletion that is waiting for its undo timeout.
    userStores?.pendingDeletions.getState().flushDeletions();
    userStores?.updateSettings({ locale });
    await language.getState().applyLocale(locale);
  };
}
