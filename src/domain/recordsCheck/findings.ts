import { getEntryDate } from '../entries';
import { memoizeByReference } from '../memoize';
import type { OdometerPoint } from '../odometer';
import type { CalendarDate, RecordChange, RecordWrite, VehicleHistory } from '../records';
import { withReminderChanges } from '../reminders/serviceLink';
import { findDuplicates, type DuplicateFinding } from './duplicates';
import { findMissedFills, type MissedFillFinding } from './missedFills';
import { findOdometerErrors, type OdometerFinding } from './odometerErrors';

export type Finding = DuplicateFinding | OdometerFinding | MissedFillFinding;

function getFindingDate(finding: Finding): CalendarDate {
  switch (finding.kind) {
    case 'duplicate':
      return getEntryDate(finding.duplicate);
    case 'outOfOrder':
    case 'extraDigit':
      return finding.point.date;
    case 'missedFill':
      return finding.interval.closingFill.date;
  }
}

/** Returns the likely errors in the records, newest first, with at most one cause for each. */
export const checkRecords = memoizeByReference((history: VehicleHistory): readonly Finding[] => {
  const duplicates = findDuplicates(history);
  const duplicateIds = new Set(duplicates.map(({ duplicate }) => duplicate.record.id));
  const odometerErrors = findOdometerErrors(history);
  const suspectOdometers = new Set(odometerErrors.map(({ point }) => point.value));

  return [
    ...duplicates,
    ...odometerErrors.filter(({ point }) => !duplicateIds.has(point.recordId)),
    ...findMissedFills(history.fuelEntries, suspectOdometers),
  ].sort((first, second) => Date.parse(getFindingDate(second)) - Date.parse(getFindingDate(first)));
});

function buildOdometerWrites(
  history: VehicleHistory,
  { table, recordId }: OdometerPoint,
  odometer: number,
): RecordWrite[] {
  function updateRecord<Item extends { id: string }>(
    records: readonly Item[],
    fields: Partial<Item>,
  ) {
    return records.filter(({ id }) => id === recordId).map((record) => ({ ...record, ...fields }));
  }

  switch (table) {
    case 'vehicles':
      return [{ table, record: { ...history.vehicle, startOdometer: odometer } }];
    case 'odometerReadings':
      return updateRecord(history[table], { value: odometer }).map((record) => ({ table, record }));
    case 'fuelEntries':
      return updateRecord(history[table], { odometer }).map((record) => ({ table, record }));
    case 'serviceEntries':
      return updateRecord(history[table], { odometer }).map((record) => ({ table, record }));
    case 'expenseEntries':
      return updateRecord(history[table], { odometer }).map((record) => ({ table, record }));
    case 'modifications':
      return updateRecord(history[table], { odometer }).map((record) => ({ table, record }));
  }
}

/** A value that is out of order has no such fix: only the user knows the right value or date. */
export function buildFix(
  history: VehicleHistory,
  finding: Exclude<Finding, { kind: 'outOfOrder' }>,
): RecordChange[] {
  switch (finding.kind) {
    case 'duplicate': {
      const { table, record } = finding.duplicate;
      return withReminderChanges(history, [{ table, deletedId: record.id }]);
    }
    case 'extraDigit':
      return withReminderChanges(
        history,
        buildOdometerWrites(history, finding.point, finding.suggestedValue),
      );
    case 'missedFill':
      return [
        { table: 'fuelEntries', record: { ...finding.interval.closingFill, hasMissedFill: true } },
      ];
  }
}
