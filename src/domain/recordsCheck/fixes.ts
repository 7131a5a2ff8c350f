import type { OdometerPoint } from '../odometer';
import type { RecordChange, RecordWrite, VehicleHistory } from '../records';
import { withReminderChanges } from '../reminders/serviceLink';
import type { MissedFillFinding } from './missedFills';
import type { ExtraDigitFinding } from './odometerErrors';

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

export interface Fix {
  changes: RecordChange[];
  undoChanges: RecordChange[];
}

export function buildExtraDigitFix(
  history: VehicleHistory,
  { point, suggestedValue }: ExtraDigitFinding,
): Fix {
  const rolledReminders = history.reminders
    .filter(({ lastServiceId }) => lastServiceId === point.recordId)
    .map((record): RecordWrite => ({ table: 'reminders', record }));
  return {
    changes: withReminderChanges(history, buildOdometerWrites(history, point, suggestedValue)),
    undoChanges: [...buildOdometerWrites(history, point, point.value), ...rolledReminders],
  };
}

export function buildMissedFillFix({ interval: { closingFill } }: MissedFillFinding): Fix {
  return {
    changes: [{ table: 'fuelEntries', record: { ...closingFill, hasMissedFill: true } }],
    undoChanges: [{ table: 'fuelEntries', record: closingFill }],
  };
}
