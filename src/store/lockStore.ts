import { createStore, type StoreApi } from 'zustand';

import type { AuthenticationPrompt } from '../services/biometrics/biometrics';
import type { LifecycleState } from '../services/platform/platform';
import type { Services } from '../services/services';

const LOCK_TIMEOUT_MS = 60_000;
const MAX_BIOMETRIC_FAILURE_COUNT = 3;

export interface LockState {
  isLocked: boolean;
  /** False from a locked launch until its first unlock. */
  hasBeenUnlocked: boolean;
  isAppActive: boolean;
  isPrompting: boolean;
  /** Failed prompts since the last unlock. */
  failureCount: number;
  unlock: () => Promise<void>;
  /** Follows the app's lifecycle until the returned function is called. */
  watchLifecycle: () => () => void;
}

interface LockOptions {
  services: Pick<Services, 'appLifecycle' | 'biometrics' | 'clock'>;
  isInitiallyLocked: boolean;
  isEnabled: () => boolean;
  getPromptTexts: () => Omit<AuthenticationPrompt, 'isPasscodeAllowed'>;
}

export function isPasscodeOffered({ failureCount }: Pick<LockState, 'failureCount'>): boolean {
  return failureCount >= MAX_BIOMETRIC_FAILURE_COUNT;
}

export function createLockStore(options: LockOptions): StoreApi<LockState> {
  const { appLifecycle, biometrics, clock } = options.services;
  let backgroundedAt: { wallTime: number; monotonicTime: number } | undefined;
  /** One prompt opens by itself for each lock, so that dismissing it does not open another. */
  let isPromptDue = options.isInitiallyLocked;

  const readClocks = () => ({ wallTime: clock.now(), monotonicTime: clock.monotonicNow() });

  /** The user can set the wall clock, and the monotonic clock stops while the device sleeps. */
  function hasTimedOut(): boolean {
    if (!backgroundedAt) return false;
    const wallDuration = clock.now() - backgroundedAt.wallTime;
    const monotonicDuration = clock.monotonicNow() - backgroundedAt.monotonicTime;
    return wallDuration < 0 || Math.max(wallDuration, monotonicDuration) >= LOCK_TIMEOUT_MS;
  }

  return createStore<LockState>((set, get) => {
    async function authenticateOwner(): Promise<boolean> {
      const enrollment = await biometrics.getEnrollment();
      if (enrollment === 'none') return true;

      const isPasscodeAllowed = enrollment === 'passcode' || isPasscodeOffered(get());
      const outcome = await biometrics.authenticate({
        ...options.getPromptTexts(),
        isPasscodeAllowed,
      });
      if (outcome === 'succeeded') return true;
      if (outcome === 'failed') set({ failureCount: get().failureCount + 1 });
      if (outcome === 'unavailable') set({ failureCount: MAX_BIOMETRIC_FAILURE_COUNT });
      return !isPasscodeAllowed && isPasscodeOffered(get()) ? authenticateOwner() : false;
    }

    // Only `background` starts the timeout, because Face ID itself makes the app `inactive`.
    function handleLifecycleChange(state: LifecycleState): void {
      if (state === 'background') backgroundedAt ??= readClocks();
      if (state !== 'active') return set({ isAppActive: false });

      const shouldLock = options.isEnabled() && hasTimedOut();
      backgroundedAt = undefined;
      set({ isAppActive: true, isLocked: get().isLocked || shouldLock });
      if (shouldLock || isPromptDue) void get().unlock();
    }

    return {
      isLocked: options.isInitiallyLocked,
      hasBeenUnlocked: !options.isInitiallyLocked,
      isAppActive: appLifecycle.getState() === 'active',
      isPrompting: false,
      failureCount: 0,
      unlock: async () => {
        if (get().isPrompting) return;
        isPromptDue = false;
        set({ isPrompting: true });
        try {
          const isOwner = await authenticateOwner();
          if (isOwner) set({ isLocked: false, hasBeenUnlocked: true, failureCount: 0 });
        } finally {
          // Android's passcode screen puts the app in the background, and that time does not count.
          backgroundedAt &&= readClocks();
          set({ isPrompting: false });
        }
      },
      watchLifecycle: () => {
        handleLifecycleChange(appLifecycle.getState());
        return appLifecycle.subscribe(handleLifecycleChange);
      },
    };
  });
}
