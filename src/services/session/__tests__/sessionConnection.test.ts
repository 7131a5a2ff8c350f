import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeKeyValueStorage } from '../../../../dev/fakes/fakeKeyValueStorage';
import { createFakeAppLifecycle, createFakeClock } from '../../../../dev/fakes/fakePlatform';
import { ApiError } from '../../../api/apiError';
import type { User } from '../../../domain/records';
import { openSessionConnection } from '../sessionConnection';
import { readStoredSession, removeStoredSession, writeStoredSession } from '../storedSession';

const DAY_MS = 86_400_000;
const user = { id: 'user-1', email: 'owner@example.com', isEmailConfirmed: true } as User;

async function openConnection() {
  const services = {
    appLifecycle: createFakeAppLifecycle(),
    clock: createFakeClock(),
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeKeyValueStorage(),
  };
  const session = { user, token: 'first', tokenReceivedAt: services.clock.now() };
  await writeStoredSession(services, session);
  const request = jest.fn().mockResolvedValue({ token: 'second' });
  const onUnauthorized = jest.fn();
  const connection = openSessionConnection({
    session,
    services,
    api: { request },
    onUnauthorized,
    onUserChange: jest.fn(),
  });
  return { ...services, services, connection, request, onUnauthorized };
}

it('sends no request while the token is less than a day old', async () => {
  const { connection, clock, request } = await openConnection();
  clock.advance(DAY_MS / 2);

  await connection.refresh();

  expect(request).not.toHaveBeenCalled();
});

it('stores and uses a new token when the app becomes active after a month', async () => {
  const { connection, clock, appLifecycle, services } = await openConnection();
  clock.advance(31 * DAY_MS);

  appLifecycle.setState('active');
  await flushPromises();

  expect(connection.api.getToken()).toBe('second');
  expect(await readStoredSession(services)).toMatchObject({ token: 'second' });
});

it('renews the token after the clock was set back', async () => {
  const { connection, clock } = await openConnection();
  clock.offsetMs = -365 * DAY_MS;

  await connection.refresh();

  expect(connection.api.getToken()).toBe('second');
});

it('keeps the current token when the response is lost', async () => {
  const { connection, clock, request, onUnauthorized } = await openConnection();
  clock.advance(31 * DAY_MS);
  request.mockRejectedValue(new ApiError('NETWORK', 'timeout'));

  await connection.refresh();

  expect(connection.api.getToken()).toBe('first');
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('does not store a token that arrives after sign-out', async () => {
  const { connection, clock, services } = await openConnection();
  clock.advance(31 * DAY_MS);

  const refresh = connection.refresh();
  connection.close();
  await Promise.all([removeStoredSession(services), refresh]);

  expect([...services.secureStorage.items]).toEqual([]);
});

it('ignores a 401 that arrives after sign-out', async () => {
  const { connection, request, onUnauthorized } = await openConnection();
  request.mockRejectedValue(new ApiError('UNAUTHORIZED', 'revoked', { status: 401 }));

  const response = connection.api.request({ url: '/sync/status' });
  connection.close();

  await expect(response).rejects.toThrow('revoked');
  expect(onUnauthorized).not.toHaveBeenCalled();
});
