import { createStore, type StoreApi } from 'zustand';

import { logout, type SessionResponse } from '../api/auth';
import { type ApiClient, authorizeApiClient } from '../api/client';
import type { Services } from '../services/services';
import {
  readStoredSession,
  removeStoredSession,
  type StoredSession,
  writeStoredSession,
} from '../services/session/storedSession';
import type { LanguageStore } from './languageStore';
import { openUserStores, type UserStores } from './userStores';

interface SessionState {
  /** Undefined while nobody is signed in. */
  userStores: UserStores | undefined;
  /** The server refused the last token. That user's files are still on the device. */
  hasExpired: boolean;
  restoreSession: () => Promise<void>;
  startSession: (response: SessionResponse) => Promise<void>;
  /** Removes the user's data from the device, including unsynced changes. */
  signOut: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  services: Services,
  api: ApiClient,
  language: LanguageStore,
): SessionStore {
  return createStore<SessionState>((set, get) => {
    async function openSession(session: StoredSession): Promise<void> {
      const authorizedApi = authorizeApiClient(api, {
        getToken: () => session.token,
        onUnauthorized: () => {
          if (get().userStores?.api === authorizedApi) void endSession({ hasExpired: true });
        },
      });
      const userStores = await openUserStores({ user: session.user, services, api: authorizedApi });
      set({ userStores, hasExpired: false });
      await language.getState().applyLocale(userStores.getSettings().locale);
    }

    async function endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
      get().userStores?.close();
      set({ userStores: undefined, hasExpired });
      await removeStoredSession(services);
      await services.notifications.cancelAll();
    }

    return {
      userStores: undefined,
      hasExpired: false,
      restoreSession: async () => {
        const session = await readStoredSession(services);
        if (session) await openSession(session);
        else await language.getState().applyLocale(language.getState().locale);
      },
      startSession: async (response) => {
        const session = { ...response, tokenReceivedAt: services.clock.now() };
        await writeStoredSession(services, session);
        await openSession(session);
      },
      signOut: async () => {
        const { userStores } = get();
        if (!userStores) return;
        await endSession({ hasExpired: false });
        await userStores.removeData();
        // Offline, the token is only forgotten; no copy of it remains to be used.
        logout(userStores.api).catch(() => undefined);
      },
    };
  });
}
