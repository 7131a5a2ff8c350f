import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { PendingDeletionState } from '../store/pendingDeletionStore';
import { useUserStores } from './useUserStores';

export function usePendingDeletions<Value>(selector: (state: PendingDeletionState) => Value) {
  return useStore(useUserStores().pendingDeletions, selector);
}

/** Returns a function that hides a record at once and deletes it unless the user taps Undo. */
export function useUndoableDelete() {
  return usePendingDeletions((state) => state.scheduleDeletion);
}

/** Returns `rows` without those that await deletion. `getRecordId` must be a stable function. */
export function useVisibleRows<Row>(
  rows: readonly Row[],
  getRecordId: (row: Row) => string,
): readonly Row[] {
  const deletions = usePendingDeletions((state) => state.deletions);
  return useMemo(() => {
    if (deletions.length === 0) return rows;
    const hiddenIds = new Set(deletions.map(({ recordId }) => recordId));
    return rows.filter((row) => !hiddenIds.has(getRecordId(row)));
  }, [rows, deletions, getRecordId]);
}
