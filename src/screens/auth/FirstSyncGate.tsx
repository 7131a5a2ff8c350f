import type { ReactNode } from 'react';

import { useSync } from '../../hooks/useSync';
import { FirstSyncScreen } from './FirstSyncScreen';

/** Withholds the app until the account's records have arrived, so the Garage is never falsely empty. */
export function FirstSyncGate({ children }: { children: ReactNode }) {
  const hasCompletedFirstSync = useSync((state) => state.hasCompletedFirstSync);
  return hasCompletedFirstSync ? children : <FirstSyncScreen />;
}
