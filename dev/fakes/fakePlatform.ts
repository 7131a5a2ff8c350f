import type {
  AppLifecycle,
  Clock,
  LifecycleState,
  Links,
  Network,
} from '../../src/services/platform/platform';

function createObservableValue<Value>(initialValue: Value) {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set: (value: Value) => {
      currentValue = value;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export interface FakeClock extends Clock {
  /** The distance from the real time. Setting it is like changing the device's date. */
  offsetMs: number;
  /** Lets `durationMs` pass on both clocks. */
  advance(durationMs: number): void;
}

/** A clock that runs with the real time. */
export function createFakeClock(): FakeClock {
  let monotonicOffsetMs = 0;
  const clock: FakeClock = {
    offsetMs: 0,
    now: () => Date.now() + clock.offsetMs,
    monotonicNow: () => performance.now() + monotonicOffsetMs,
    advance(durationMs) {
      clock.offsetMs += durationMs;
      monotonicOffsetMs += durationMs;
    },
  };
  return clock;
}

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { get, set, subscribe } = createObservableValue(true);
  return { isOnline: get, setOnline: set, subscribe };
}

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { get, set, subscribe } = createObservableValue<LifecycleState>('active');
  return { getState: get, setState: set, subscribe };
}

export interface FakeLinks extends Links {
  openedUrls: string[];
  appSettingsOpenCount: number;
}

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    openedUrls: [],
    appSettingsOpenCount: 0,
    openUrl(url) {
      links.openedUrls.push(url);
      return Promise.resolve();
    },
    openAppSettings() {
      links.appSettingsOpenCount += 1;
      return Promise.resolve();
    },
  };
  return links;
}
