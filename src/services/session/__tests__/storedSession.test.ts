import { createFakeKeyValueStorage } from '../../../../dev/fakes/fakeKeyValueStorage';
import type { User } from '../../../domain/records';
import { readStoredSession, writeStoredSession } from '../storedSession';

async function storeSession() {
  const storage = {
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeKeyValueStorage(),
  };
  const user = { id: 'user-1' } as User;
  await writeStoredSession(storage, { token: 'session-token', tokenReceivedAt: 0, user });
  return storage;
}

it('keeps the token out of the unencrypted storage', async () => {
  const { keyValueStorage } = await storeSession();

  expect([...keyValueStorage.items.values()].join()).not.toContain('session-token');
});

it('removes a token that outlived a reinstall', async () => {
  const { secureStorage } = await storeSession();

  const session = await readStoredSession({
    secureStorage,
    keyValueStorage: createFakeKeyValueStorage(),
  });

  expect(session).toBeUndefined();
  expect([...secureStorage.items]).toEqual([]);
});
