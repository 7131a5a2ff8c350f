import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeBiometrics } from '../../../dev/fakes/fakeBiometrics';
import { createFakeAppLifecycle } from '../../../dev/fakes/fakePlatform';
import type { AuthenticationOutcome } from '../../services/biometrics/biometrics';
import { createLockStore } from '../lockStore';

/** Every prompt fails until a test sets another outcome. */
function createLock({ isInitiallyLocked = false, isEnabled = true } = {}) {
  const time = { wall: 1_000_000, monotonic: 0 };
  const clock = { now: () => time.wall, monotonicNow: () => time.monotonic };
  const appLifecycle = createFakeAppLifecycle();
  const biometrics = createFakeBiometrics();
  biometrics.outcome = 'failed';
  const store = createLockStore({
    services: { appLifecycle, biometrics, clock },
    isInitiallyLocked,
    isEnabled: () => isEnabled,
    getPromptTexts: () => ({ message: 'Unlock Sijil', cancelLabel: 'Cancel' }),
  });

  return {
    appLifecycle,
    biometrics,
    time,
    getState: store.getState,
    listPasscodeFlags: () => biometrics.prompts.map(({ isPasscodeAllowed }) => isPasscodeAllowed),
    async start() {
      store.getState().watchLifecycle();
      await flushPromises();
    },
    async leaveAndReturn(state: 'inactive' | 'background', wallMs: number, monotonicMs = wallMs) {
      appLifecycle.setState(state);
      time.wall += wallMs;
      time.monotonic += monotonicMs;
      appLifecycle.setState('active');
      await flushPromises();
    },
  };
}

describe('timeout', () => {
  it.each([
    ['59.999 s', 59_999, 59_999, false],
    ['60 s', 60_000, 60_000, true],
    ['an hour of device sleep', 3_600_000, 1000, true],
    ['90 s with the wall clock set back to 1 s', 1000, 90_000, true],
    ['1 s with the wall clock set into the past', -5000, 1000, true],
  ])('after %s in the background', async (_description, wallMs, monotonicMs, expected) => {
    const lock = createLock();
    await lock.start();

    await lock.leaveAndReturn('background', wallMs, monotonicMs);

    expect(lock.getState().isLocked).toBe(expected);
  });

  it('does not add up separate stays in the background', async () => {
    const lock = createLock();
    await lock.start();

    await lock.leaveAndReturn('background', 40_000);
    await lock.leaveAndReturn('background', 40_000);

    expect(lock.getState().isLocked).toBe(false);
  });

  it('does not lock after a long inactive state', async () => {
    const lock = createLock();
    await lock.start();

    await lock.leaveAndReturn('inactive', 90_000);

    expect(lock.getState().isLocked).toBe(false);
  });

  it('does not lock when the setting is off', async () => {
    const lock = createLock({ isEnabled: false });
    await lock.start();

    await lock.leaveAndReturn('background', 90_000);

    expect(lock.getState().isLocked).toBe(false);
  });
});

describe('prompts', () => {
  it('waits for the app to be active before the first prompt', async () => {
    const lock = createLock({ isInitiallyLocked: true });
    lock.appLifecycle.setState('inactive');
    await lock.start();
    expect(lock.biometrics.prompts).toHaveLength(0);

    await lock.leaveAndReturn('inactive', 0);

    expect(lock.biometrics.prompts).toHaveLength(1);
  });

  it('opens no new prompt when the app becomes active after a dismissed one', async () => {
    const lock = createLock({ isInitiallyLocked: true });
    await lock.start();

    await lock.leaveAndReturn('inactive', 2000);

    expect(lock.biometrics.prompts).toHaveLength(1);
  });

  it('opens one prompt for two taps', async () => {
    const lock = createLock({ isInitiallyLocked: true });

    await Promise.all([lock.getState().unlock(), lock.getState().unlock()]);

    expect(lock.biometrics.prompts).toHaveLength(1);
  });

  it('stays unlocked after a passcode screen that held the app in the background for 90 s', async () => {
    const lock = createLock({ isInitiallyLocked: true });
    let resolvePrompt: (outcome: AuthenticationOutcome) => void = () => undefined;
    lock.biometrics.outcome = new Promise((resolve) => (resolvePrompt = resolve));
    await lock.start();
    lock.appLifecycle.setState('background');
    lock.time.wall += 90_000;

    resolvePrompt('succeeded');
    await flushPromises();
    lock.appLifecycle.setState('active');

    expect(lock.getState().isLocked).toBe(false);
  });
});

describe('passcode', () => {
  it('is offered right after the third failed prompt', async () => {
    const lock = createLock({ isInitiallyLocked: true });

    for (let index = 0; index < 3; index++) await lock.getState().unlock();

    expect(lock.listPasscodeFlags()).toEqual([false, false, false, true]);
  });

  it('is not offered for prompts that the system interrupted', async () => {
    const lock = createLock({ isInitiallyLocked: true });
    lock.biometrics.outcome = 'interrupted';

    for (let index = 0; index < 3; index++) await lock.getState().unlock();

    expect(lock.listPasscodeFlags()).toEqual([false, false, false]);
  });

  it('is offered at once when biometrics are locked out', async () => {
    const lock = createLock({ isInitiallyLocked: true });
    lock.biometrics.outcome = 'unavailable';

    await lock.start();

    expect(lock.listPasscodeFlags()).toEqual([false, true]);
    expect(lock.getState().isLocked).toBe(true);
  });

  it('is the first prompt on a device without biometrics', async () => {
    const lock = createLock({ isInitiallyLocked: true });
    lock.biometrics.enrollment = 'passcode';

    await lock.start();

    expect(lock.listPasscodeFlags()).toEqual([true]);
  });

  it('needs three new failures after an unlock', async () => {
    const lock = createLock({ isInitiallyLocked: true });
    await lock.start();
    lock.biometrics.outcome = 'succeeded';

    await lock.getState().unlock();

    expect(lock.getState().failureCount).toBe(0);
  });
});

it('unlocks without a prompt on a device that has no screen lock', async () => {
  const lock = createLock({ isInitiallyLocked: true });
  lock.biometrics.enrollment = 'none';

  await lock.start();

  expect(lock.getState().isLocked).toBe(false);
  expect(lock.biometrics.prompts).toHaveLength(0);
});
