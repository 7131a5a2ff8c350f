import type { ReactElement } from 'react';

import { sumEntryCents } from '../../../domain/costs';
import { getEntryDate, getEntryId, type Entry } from '../../../domain/entries';
import { useFormat } from '../../../hooks/useFormat';
import { EntryRow, type EntryRowProps } from '../EntryRow';
import { DeletableRow } from './DeletableRow';
import { MonthList } from './MonthList';

interface EntryListProps extends Omit<EntryRowProps, 'entry'> {
  /** Oldest first. */
  entries: readonly Entry[];
  header?: ReactElement;
  scrollResetKey?: string;
}

export function EntryList({ entries, header, scrollResetKey, ...rowProps }: EntryListProps) {
  const format = useFormat();
  return (
    <MonthList
      rows={entries}
      getId={getEntryId}
      getDate={getEntryDate}
      header={header}
      scrollResetKey={scrollResetKey}
      formatSubtotal={(monthEntries) => format.formatMoney(sumEntryCents(monthEntries))}
      renderRow={(entry) => (
        <DeletableRow
          table={entry.table}
          vehicleId={entry.record.vehicleId}
          recordId={entry.record.id}
        >
          <EntryRow entry={entry} {...rowProps} />
        </DeletableRow>
      )}
    />
  );
}
