import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createFakeAppLifecycle, createFakeClock } from '../../../dev/fakes/fakePlatform';
import { buildEntitlement } from '../../../test/proBuilders';
import { openProStorage } from '../../services/billing/proStorage';
import { openEntitlementStore } from '../entitlementStore';

const DAY_MS = 24 * 60 * 60 * 1000;

function createDevice() {
  const clock = createFakeClock();
  const appLifecycle = createFakeAppLifecycle();
  const keyValueStorage = createFakeKeyValueStorage();

  async function launch(userId = 'user') {
    const store = await openEntitlementStore({
      services: { clock, appLifecycle },
      storage: openProStorage(keyValueStorage, userId).entitlement,
      signal: new AbortController().signal,
    });
    return {
      getPlan: () => store.getState().plan,
      receiveTier: (tier: 'free' | 'pro', fetchedAt = clock.now()) =>
        store.getState().receiveEntitlement({ entitlement: buildEntitlement({ tier }), fetchedAt }),
    };
  }
  return { clock, appLifecycle, keyValueStorage, launch };
}

async function launchWithPro() {
  const device = createDevice();
  const app = await device.launch();
  app.receiveTier('pro');
  return { ...device, ...app };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps Pro across a relaunch on the sixth day', async () => {
  const { clock, launch } = await launchWithPro();
  clock.advance(6 * DAY_MS);

  expect((await launch()).getPlan()).toBe('pro');
});

test('keeps the cache of each user apart', async () => {
  const { launch } = await launchWithPro();

  expect((await launch('another user')).getPlan()).toBe('free');
});

test('ends Pro while the app stays open past the seventh day', async () => {
  const { clock, getPlan } = await launchWithPro();
  clock.advance(7 * DAY_MS);

  jest.advanceTimersByTime(60_000);

  expect(getPlan()).toBe('unconfirmed');
});

test('ends Pro when the app returns to the foreground after 8 days', async () => {
  const { clock, appLifecycle, getPlan } = await launchWithPro();
  clock.advance(8 * DAY_MS);

  appLifecycle.setState('active');

  expect(getPlan()).toBe('unconfirmed');
});

test('counts the 7 days from the last response', async () => {
  const { clock, receiveTier, launch } = await launchWithPro();
  clock.advance(6 * DAY_MS);
  receiveTier('pro');
  clock.advance(6 * DAY_MS);

  expect((await launch()).getPlan()).toBe('pro');
});

test('does not regain Pro when the clock is set back between launches', async () => {
  const { clock, launch } = await launchWithPro();
  clock.advance(8 * DAY_MS);
  await launch();

  clock.offsetMs = DAY_MS;

  expect((await launch()).getPlan()).toBe('unconfirmed');
});

test('trusts a new response after the clock was set back', async () => {
  const { clock, appLifecycle, receiveTier, getPlan } = await launchWithPro();
  clock.offsetMs = -30 * DAY_MS;
  appLifecycle.setState('active');

  receiveTier('pro');

  expect(getPlan()).toBe('pro');
});

test('ignores the response to a request that was sent before the purchase', async () => {
  const { clock, receiveTier, getPlan } = await launchWithPro();

  receiveTier('free', clock.now() - 1);

  expect(getPlan()).toBe('pro');
});

test('launches as free when the cache is damaged', async () => {
  const { keyValueStorage, launch } = createDevice();
  await keyValueStorage.setItem('entitlement.user', '{"formatVersion":1,"val');

  expect((await launch()).getPlan()).toBe('free');
});

test('gives Pro although the cache cannot be written', async () => {
  const { keyValueStorage, launch } = createDevice();
  keyValueStorage.setItem = () => Promise.reject(new Error('disk full'));
  const { receiveTier, getPlan } = await launch();

  receiveTier('pro');

  expect(getPlan()).toBe('pro');
});
