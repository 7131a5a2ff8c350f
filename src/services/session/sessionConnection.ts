import type { ApiError } from '../../api/apiError';
import { getAccount, refreshToken } from '../../api/auth';
import { type ApiClient, type AuthorizedApiClient, authorizeApiClient } from '../../api/client';
import type { User } from '../../domain/records';
import type { Services } from '../services';
import { type StoredSession, writeStoredSession } from './storedSession';

/** A token lasts 90 days, so any use of the app within 89 days keeps the user signed in. */
const TOKEN_REFRESH_AGE_MS = 24 * 60 * 60 * 1000;

interface SessionConnectionOptions {
  session: StoredSession;
  services: Pick<Services, 'appLifecycle' | 'clock' | 'keyValueStorage' | 'secureStorage'>;
  api: ApiClient;
  onUnauthorized: (error: ApiError) => void;
  onUserChange: (user: User) => void;
}

export interface SessionConnection {
  api: AuthorizedApiClient;
  /**
   * Renews a token that is due, and reads the account while its email is unconfirmed. Also runs
   * each time the app becomes active. Never rejects.
   */
  refresh(): Promise<void>;
  /** Stops refreshing and drops every response that arrives later. */
  close(): void;
}

export function openSessionConnection(options: SessionConnectionOptions): SessionConnection {
  const { services, onUnauthorized, onUserChange } = options;
  let { session } = options;
  let isClosed = false;

  const api = authorizeApiClient(options.api, {
    getToken: () => session.token,
    onUnauthorized: (error) => {
      if (!isClosed) onUnauthorized(error);
    },
  });

  async function updateSession(changes: Partial<StoredSession>): Promise<void> {
    if (isClosed) return;
    session = { ...session, ...changes };
    if (changes.user) onUserChange(changes.user);
    await writeStoredSession(services, session);
  }

  async function refresh(): Promise<void> {
    try {
      // The age is negative after the device's clock was set back.
      if (Math.abs(services.clock.now() - session.tokenReceivedAt) >= TOKEN_REFRESH_AGE_MS) {
        const { token } = await refreshToken(api);
        await updateSession({ token, tokenReceivedAt: services.clock.now() });
      }
      if (!session.user.isEmailConfirmed) await updateSession({ user: await getAccount(api) });
    } catch {
      // The current token stays valid, and the next activation tries again.
    }
  }

  const unsubscribe = services.appLifecycle.subscribe((state) => {
    if (state === 'active') void refresh();
  });

  return {
    api,
    refresh,
    close() {
      isClosed = true;
      unsubscribe();
    },
  };
}
