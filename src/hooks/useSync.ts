import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import type { SyncState } from '../store/syncStore';
import { useTheme } from '../theme';
import { useUserStores } from './useUserStores';

export type { SyncState };

export function useSync<Selected>(selector: (state: SyncState) => Selected): Selected {
  return useStore(useUserStores().sync, selector);
}

/** Props for a RefreshControl. Only the user's own pull shows the indicator. */
export function usePullToRefresh() {
  const { colors } = useTheme();
  const requestSync = useSync((state) => state.requestSync);
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void requestSync().then(() => setRefreshing(false));
  }, [requestSync]);
  return {
    refreshing,
    onRefresh,
    // iOS reads the first colour prop, and Android the other two.
    tintColor: colors.textSecondary,
    colors: [colors.accent],
    progressBackgroundColor: colors.surface,
  };
}
