import { type ExtractState, useStore } from 'zustand';

import { useAppStores } from './useAppStores';
import type { SessionStore } from '../store/sessionStore';

export function useSession<Slice>(selector: (state: ExtractState<SessionStore>) => Slice): Slice {
  return useStore(useAppStores().session, selector);
}
