import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';

import type { Locale } from '../domain/records';
import type { Services } from '../services/services';

const LOCALE_KEY = 'language.locale';
/** The locale that the last reload was for. It stops a reload that has no effect from repeating. */
const RELOADED_LOCALE_KEY = 'language.reloadedLocale';

interface LanguageState {
  locale: Locale;
  /** Switches the translations, and reloads the app if the layout direction has to change. */
  applyLocale: (locale: Locale) => Promise<void>;
}

export type LanguageStore = StoreApi<LanguageState>;

/** The language last used on this device, or else the device's own. */
export async function readDeviceLanguage(
  services: Pick<Services, 'keyValueStorage' | 'deviceLocale'>,
): Promise<Locale> {
  const storedLocale = await services.keyValueStorage.getItem(LOCALE_KEY);
  return storedLocale === 'en' || storedLocale === 'ar'
    ? storedLocale
    : services.deviceLocale.language;
}

export function createLanguageStore(
  { keyValueStorage, layoutDirection }: Pick<Services, 'keyValueStorage' | 'layoutDirection'>,
  i18n: I18n,
  initialLocale: Locale,
): LanguageStore {
  /** Every launch applies its locale, and must succeed while the disk is full. */
  async function saveLocaleIfChanged(locale: Locale): Promise<void> {
    const storedLocale = await keyValueStorage.getItem(LOCALE_KEY);
    if (storedLocale !== locale) await keyValueStorage.setItem(LOCALE_KEY, locale);
  }

  async function applyDirection(locale: Locale): Promise<void> {
    const isRightToLeft = locale === 'ar';
    const reloadedLocale = await keyValueStorage.getItem(RELOADED_LOCALE_KEY);
    if (isRightToLeft === layoutDirection.isRightToLeft) {
      if (reloadedLocale !== null) await keyValueStorage.removeItem(RELOADED_LOCALE_KEY);
    } else if (reloadedLocale !== locale) {
      await keyValueStorage.setItem(RELOADED_LOCALE_KEY, locale);
      await layoutDirection.reloadWithDirection(isRightToLeft);
    }
  }

  return createStore<LanguageState>((set) => ({
    locale: initialLocale,
    applyLocale: async (locale) => {
      await saveLocaleIfChanged(locale);
      await applyDirection(locale);
      await i18n.changeLanguage(locale);
      set({ locale });
    },
  }));
}
