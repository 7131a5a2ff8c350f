import type { i18n as I18n } from 'i18next';

import { type ApiClient, createApiClient } from '../api/client';
import type { Services } from '../services/services';
import { type CalendarStore, createCalendarStore } from './calendarStore';
import { createLanguageStore, type LanguageStore, readDeviceLanguage } from './languageStore';
import { createSessionStore, type SessionStore } from './sessionStore';

/** The state that exists with or without a signed-in user. */
export interface AppStores {
  /** Sends no token; a user's requests go through `UserStores.api`. */
  api: ApiClient;
  calendar: CalendarStore;
  language: LanguageStore;
  session: SessionStore;
  close(): void;
}

/** Restores the session from the device alone, so that the app launches without a network. */
export async function openAppStores(services: Services, i18n: I18n): Promise<AppStores> {
  const api = createApiClient(services.config.apiUrl, services.httpAdapter);
  const language = createLanguageStore(services, i18n, await readDeviceLanguage(services));
  const session = createSessionStore(services, api, language);
  try {
    await session.getState().restoreSession();
  } catch (error) {
    // A retry opens the same files, which must have one writer.
    session.getState().close();
    throw error;
  }
  const calendar = createCalendarStore(services);
  return {
    api,
    calendar,
    language,
    session,
    close() {
      calendar.getState().close();
      session.getState().close();
    },
  };
}
