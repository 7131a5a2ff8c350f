import { useState } from 'react';

import type { VehicleHistory } from '../../../domain/records';
import { useIsVehicleReadOnly } from '../../../hooks/useEntitlement';
import { useRecords, useVehicleHistory } from '../../../hooks/useRecords';

/** Outlives a deletion on another device, so that the form and its typed text stay on screen. */
export function useFormHistory(vehicleId: string): VehicleHistory | undefined {
  const current = useVehicleHistory(vehicleId);
  const [initial] = useState(current);
  return current ?? initial;
}

export function useIsVehicleDeleted(vehicleId: string): boolean {
  return useRecords(({ histories }) => !histories.has(vehicleId));
}

export function useIsFormReadOnly(vehicleId: string): boolean {
  const isVehicleReadOnly = useIsVehicleReadOnly(vehicleId);
  const isVehicleDeleted = useIsVehicleDeleted(vehicleId);
  return isVehicleReadOnly || isVehicleDeleted;
}
