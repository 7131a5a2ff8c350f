import { memo, type ReactElement } from 'react';

import { sumEntryCents } from '../../../domain/costs';
import { getEntryDate, getEntryId, type Entry } from '../../../domain/entries';
import { EntryRow, type EntryRowProps } from '../EntryRow';
import { DeletableRow } from './DeletableRow';
import { MonthList } from './MonthList';

type RowOptions = Omit<EntryRowProps, 'entry'>;

interface EntryListProps extends RowOptions {
  /** Oldest first. */
  entries: readonly Entry[];
  header?: ReactElement;
  scrollResetKey?: string;
}

export const EntryList = memo(function EntryList({
  entries,
  header,
  scrollResetKey,
  ...rowProps
}: EntryListProps) {
  return (
    <MonthList
      rows={entries}
      getId={getEntryId}
      getDate={getEntryDate}
      header={header}
      scrollResetKey={scrollResetKey}
      sumCents={sumEntryCents}
      renderRow={(entry) => <DeletableEntryRow {...entry} {...rowProps} />}
    />
  );
});

/** Takes the fields of an entry, because a save keeps the identity of a record but not of its entry. */
const DeletableEntryRow = memo(function DeletableEntryRow({
  isMixedList,
  showsVehicleName,
  ...entry
}: Entry & RowOptions) {
  const { id, vehicleId } = entry.record;
  return (
    <DeletableRow table={entry.table} vehicleId={vehicleId} recordId={id}>
      <EntryRow entry={entry} isMixedList={isMixedList} showsVehicleName={showsVehicleName} />
    </DeletableRow>
  );
});
