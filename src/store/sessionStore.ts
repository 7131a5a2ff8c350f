import { createStore, type StoreApi } from 'zustand';

import { deleteAccount, logout, type SessionResponse } from '../api/auth';
import type { ApiClient } from '../api/client';
import type { Services } from '../services/services';
import {
  openSessionConnection,
  type SessionConnection,
} from '../services/session/sessionConnection';
import {
  readStoredSession,
  removeStoredSession,
  type StoredSession,
  writeStoredSession,
} from '../services/session/storedSession';
import type { LanguageStore } from './languageStore';
import { openUserStores, type UserStores } from './userStores';

/**
 * After `expired`, the server refused the token and the user's records stay on the device, because
 * some may exist nowhere else. The other endings remove them.
 */
export type SessionEnding =
  { reason: 'signedOut' | 'accountDeleted' } | { reason: 'expired'; email: string };

interface SessionState {
  /** Undefined while nobody is signed in. */
  userStores: UserStores | undefined;
  isEmailConfirmed: boolean;
  /** The session was read from the device at launch, not started with credentials. */
  isRestored: boolean;
  lastEnding: SessionEnding | undefined;
  restoreSession: () => Promise<void>;
  /** Of sign-ins that overlap, only the first to get its response takes effect. */
  startSession: (response: SessionResponse) => Promise<void>;
  /** Updates the token and `isEmailConfirmed`. Never rejects. */
  refreshSession: () => Promise<void>;
  /** Removes the user's data from the device, including unsynced changes. */
  signOut: () => Promise<void>;
  /** Rejects, and changes nothing on the device, unless the server confirms the deletion. */
  deleteAccount: () => Promise<void>;
  /** Stops all background work. The session stays on the device. */
  close: () => void;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  services: Services,
  api: ApiClient,
  language: LanguageStore,
): SessionStore {
  let connection: SessionConnection | undefined;
  let isStarting = false;

  return createStore<SessionState>((set, get) => {
    async function openSession(session: StoredSession, isRestored: boolean): Promise<void> {
      const { user } = session;
      connection?.close();
      connection = openSessionConnection({
        session,
        services,
        api,
        onUserChange: ({ isEmailConfirmed }) => set({ isEmailConfirmed }),
        onUnauthorized: ({ code }) =>
          void endSession(
            code === 'ACCOUNT_DELETED'
              ? { reason: 'accountDeleted' }
              : { reason: 'expired', email: user.email },
          ),
      });
      const userStores = await openUserStores({ user, services, api: connection.api });
      set({ userStores, isRestored, isEmailConfirmed: user.isEmailConfirmed });
      await language.getState().applyLocale(userStores.getSettings().locale);
    }

    async function endSession(lastEnding: SessionEnding): Promise<void> {
      const { userStores } = get();
      if (!userStores) return;
      get().close();
      set({ userStores: undefined, lastEnding });
      await Promise.all([
        removeStoredSession(services),
        services.notifications.cancelAll(),
        services.temporaryFiles.removeAll(),
        lastEnding.reason === 'expired' ? undefined : userStores.removeData(),
      ]);
    }

    return {
      userStores: undefined,
      isEmailConfirmed: false,
      isRestored: false,
      lastEnding: undefined,
      restoreSession: async () => {
        const session = await readStoredSession(services);
        if (!session) return language.getState().applyLocale(language.getState().locale);
        await openSession(session, true);
        void get().refreshSession();
      },
      startSession: async (response) => {
        if (isStarting || get().userStores) return;
        isStarting = true;
        try {
          const session = { ...response, tokenReceivedAt: services.clock.now() };
          await writeStoredSession(services, session);
          await openSession(session, false);
        } finally {
          isStarting = false;
        }
      },
      refreshSession: async () => connection?.refresh(),
      signOut: async () => {
        const { userStores } = get();
        if (!userStores) return;
        // Offline, the token is only forgotten; no copy of it remains to be used.
        logout(userStores.api).catch(() => undefined);
        await endSession({ reason: 'signedOut' });
      },
      deleteAccount: async () => {
        const { userStores } = get();
        if (!userStores) return;
        await deleteAccount(userStores.api);
        await endSession({ reason: 'accountDeleted' });
      },
      close: () => {
        connection?.close();
        connection = undefined;
        get().userStores?.close();
      },
    };
  });
}
