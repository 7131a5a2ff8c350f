import { useStore } from 'zustand';

import type { CalendarDate } from '../domain/records';
import { useAppStores } from './useAppStores';

/** The device's local date, which changes at midnight and on return to the foreground. */
export function useToday(): CalendarDate {
  return useStore(useAppStores().calendar, (state) => state.today);
}
