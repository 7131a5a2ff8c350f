import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getEntryId, type Entry } from '../../domain/entries';
import type { EntryTable } from '../../domain/records';
import { listTimelineEntries, searchEntries } from '../../domain/timeline';
import { useVisibleRows } from '../../hooks/usePendingDeletions';
import { useRecords } from '../../hooks/useRecords';

/** An absent vehicle or table selects all. */
export interface TimelineFilter {
  query: string;
  vehicleId?: string;
  table?: EntryTable;
}

/** Returns the entries that match the filter, oldest first. */
export function useTimelineEntries({ query, vehicleId, table }: TimelineFilter): readonly Entry[] {
  const { t } = useTranslation();
  const histories = useRecords((state) => state.histories);

  const entries = useMemo(() => {
    const selected = [...histories.values()].filter(
      ({ vehicle }) => vehicleId === undefined || vehicle.id === vehicleId,
    );
    return listTimelineEntries(selected, table);
  }, [histories, vehicleId, table]);

  const matches = useMemo(() => {
    const labels = t('entries', { returnObjects: true });
    const fuelLabel = `${labels.tables.fuelEntries} ${labels.kinds.charge.name}`;
    const tables = { ...labels.tables, fuelEntries: fuelLabel };
    return searchEntries(entries, query, { ...labels, tables });
  }, [entries, query, t]);

  return useVisibleRows(matches, getEntryId);
}
