import type { User } from '../../domain/records';
import type { Services } from '../services';

const TOKEN_KEY = 'session.token';
const ACCOUNT_KEY = 'session.account';

export interface StoredSession {
  token: string;
  /** Epoch milliseconds of the device's clock. */
  tokenReceivedAt: number;
  user: User;
}

type SessionStorage = Pick<Services, 'secureStorage' | 'keyValueStorage'>;

/**
 * The iOS keychain outlives the app, so a token counts only together with the account entry, which
 * is removed with the app.
 */
export async function readStoredSession(
  storage: SessionStorage,
): Promise<StoredSession | undefined> {
  const [token, account] = await Promise.all([
    storage.secureStorage.getItem(TOKEN_KEY),
    storage.keyValueStorage.getItem(ACCOUNT_KEY),
  ]);
  if (token === null) return undefined;
  if (account === null) {
    await storage.secureStorage.removeItem(TOKEN_KEY);
    return undefined;
  }
  return { ...(JSON.parse(account) as Omit<StoredSession, 'token'>), token };
}

export async function writeStoredSession(
  storage: SessionStorage,
  { token, ...account }: StoredSession,
): Promise<void> {
  await storage.secureStorage.setItem(TOKEN_KEY, token);
  await storage.keyValueStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export async function removeStoredSession(storage: SessionStorage): Promise<void> {
  await storage.keyValueStorage.removeItem(ACCOUNT_KEY);
  await storage.secureStorage.removeItem(TOKEN_KEY);
}
