import { getEntryDate } from '../entries';
import { memoizeByReference } from '../memoize';
import type { OdometerPoint } from '../odometer';
import type { VehicleHistory } from '../records';
import { findDuplicates, type DuplicateFinding } from './duplicates';
import { findMissedFills, type MissedFillFinding } from './missedFills';
import { findOdometerErrors, type OdometerFinding } from './odometerErrors';

export type Finding = DuplicateFinding | OdometerFinding | MissedFillFinding;

/** The record that a finding is about. */
export function getFindingRecord(finding: Finding): Omit<OdometerPoint, 'value'> {
  switch (finding.kind) {
    case 'duplicate': {
      const { table, record } = finding.duplicate;
      return { table, recordId: record.id, date: getEntryDate(finding.duplicate) };
    }
    case 'outOfOrder':
    case 'extraDigit':
      return finding.point;
    case 'missedFill': {
      const { id, date } = finding.interval.closingFill;
      return { table: 'fuelEntries', recordId: id, date };
    }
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
  ].sort(
    (first, second) =>
      Date.parse(getFindingRecord(second).date) - Date.parse(getFindingRecord(first).date),
  );
});
