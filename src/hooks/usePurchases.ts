import { useStore } from 'zustand';

import { useUserStores } from './useUserStores';
import type { PurchaseState } from '../store/purchaseStore';

export function usePurchases<Selected>(selector: (state: PurchaseState) => Selected): Selected {
  return useStore(useUserStores().purchases, selector);
}
