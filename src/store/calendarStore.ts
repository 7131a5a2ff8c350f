import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand';

import { toCalendarDate } from '../domain/dates';
import type { CalendarDate } from '../domain/records';
import type { Services } from '../services/services';

export type CalendarStore = StoreApi<{ today: CalendarDate; close: () => void }>;

export function createCalendarStore({
  clock,
  appLifecycle,
}: Pick<Services, 'clock' | 'appLifecycle'>): CalendarStore {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = appLifecycle.subscribe((state) => {
    if (state === 'active') updateToday();
  });
  const store = createStore(() => ({
    today: toCalendarDate(clock.now()),
    close: () => {
      clearTimeout(midnightTimer);
      unsubscribe();
    },
  }));

  function updateToday() {
    const now = clock.now();
    store.setState({ today: toCalendarDate(now) });
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(updateToday, dayjs(now).add(1, 'day').startOf('day').diff(now));
  }

  updateToday();
  return store;
}
