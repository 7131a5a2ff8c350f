import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type EditableSettings, resolveSettings } from '../domain/settings';
import { useUserStores } from './useUserStores';

export function useSettings(): EditableSettings {
  const { user, records } = useUserStores();
  const settings = useStore(records, (state) => state.settings);
  return useMemo(() => resolveSettings(user, settings), [user, settings]);
}

/** The returned function throws if the change cannot be written to the device. */
export function useUpdateSettings(): (changes: Partial<EditableSettings>) => void {
  return useUserStores().updateSettings;
}
