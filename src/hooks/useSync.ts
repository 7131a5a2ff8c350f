import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import type { SyncState } from '../store/syncStore';
import { useUserStores } from './useUserStores';

export type { SyncState };

export function useSync<Selected>(selector: (state: SyncState) => Selected): Selected {
  return useStore(useUserStores().sync, selector);
}

/** Props for a list or a RefreshControl. Only the user's own pull shows the indicator. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const requestSync = useSync((state) => state.requestSync);
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void requestSync().then(() => setRefreshing(false));
  }, [requestSync]);
  return { refreshing, onRefresh };
}
