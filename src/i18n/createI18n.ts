// Hermes has no Intl.PluralRules, without which i18next picks the wrong Arabic plural form.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Locale } from '../domain/records';
import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  // With inline resources and `initAsync` off, initialization is synchronous.
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ar: { translation: ar } },
    initAsync: false,
    // Translations are rendered as text, and HTML output escapes at its own boundary.
    interpolation: { escapeValue: false },
  });
  return instance;
}
