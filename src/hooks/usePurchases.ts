import { useStore } from 'zustand';

import type { PurchaseState } from '../store/purchaseStore';
import { useUserStores } from './useUserStores';

export function usePurchases<Selected>(selector: (state: PurchaseState) => Selected): Selected {
  return useStore(useUserStores().purchases, selector);
}
