import { useShallow } from 'zustand/react/shallow';

import { collectOwnerIds } from '../../domain/attachments';
import { findClosedInterval, type ConsumptionInterval } from '../../domain/consumption';
import type { Entry } from '../../domain/entries';
import type { Vehicle } from '../../domain/records';
import { useRecords } from '../../hooks/useRecords';
import type { RecordsState } from '../../store/recordsStore';

/** What an entry's row needs from the rest of its vehicle's history. */
export interface EntryContext {
  vehicle: Vehicle;
  /** The interval that a fill closes. */
  interval: ConsumptionInterval | undefined;
  hasPhotos: boolean;
}

/** Selects only these values, so that a change to another record does not re-render the row. */
export function useEntryContext({ table, record }: Entry): EntryContext | undefined {
  return useRecords(
    useShallow(({ histories }: RecordsState) => {
      const history = histories.get(record.vehicleId);
      if (!history) return undefined;
      return {
        vehicle: history.vehicle,
        interval:
          table === 'fuelEntries' ? findClosedInterval(history.fuelEntries, record) : undefined,
        hasPhotos: collectOwnerIds(history.attachments).has(record.id),
      };
    }),
  );
}
