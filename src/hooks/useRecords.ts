import { useStore } from 'zustand';

import type { SyncMark, Vehicle, VehicleHistory } from '../domain/records';
import type { RecordsState } from '../store/recordsStore';
import { useUserStores } from './useUserStores';

/** `selector` must return a stored value or a primitive, not a new object. */
export function useRecords<Selected>(selector: (state: RecordsState) => Selected): Selected {
  return useStore(useUserStores().records, selector);
}

/** Oldest first, including archived ones. */
export function useVehicles(): readonly Vehicle[] {
  return useRecords((state) => state.vehicles);
}

/** Returns `undefined` for an unknown or deleted vehicle. */
export function useVehicleHistory(vehicleId: string | undefined): VehicleHistory | undefined {
  return useRecords((state) => (vehicleId ? state.histories.get(vehicleId) : undefined));
}

export function useSyncMark(recordId: string | undefined): SyncMark | undefined {
  return useRecords((state) => (recordId ? state.syncMarks.get(recordId) : undefined));
}

/** The returned function throws if the changes cannot be written to the device. */
export function useSaveChanges(): RecordsState['saveChanges'] {
  return useRecords((state) => state.saveChanges);
}
