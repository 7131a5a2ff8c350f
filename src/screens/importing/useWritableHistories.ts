import { useMemo } from 'react';

import { isVehicleReadOnly } from '../../domain/entitlement';
import type { VehicleHistory } from '../../domain/records';
import { useIsPro } from '../../hooks/useEntitlement';
import { useRecords, useVehicles } from '../../hooks/useRecords';

/** The vehicles that an import can add to. An archived vehicle can still receive its history. */
export function useWritableHistories(): readonly VehicleHistory[] {
  const isPro = useIsPro();
  const vehicles = useVehicles();
  const histories = useRecords((state) => state.histories);
  const syncMarks = useRecords((state) => state.syncMarks);
  return useMemo(
    () =>
      [...histories.values()].filter(
        ({ vehicle }) => !isVehicleReadOnly(vehicle.id, vehicles, isPro, syncMarks),
      ),
    [histories, vehicles, isPro, syncMarks],
  );
}
