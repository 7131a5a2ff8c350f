import { type ExtractState, useStore } from 'zustand';

import type { SessionStore } from '../store/sessionStore';
import { useAppStores } from './useAppStores';

export function useSession<Slice>(selector: (state: ExtractState<SessionStore>) => Slice): Slice {
  return useStore(useAppStores().session, selector);
}
