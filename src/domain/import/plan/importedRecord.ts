import type { Draft, RecordWrite } from '../../records';
import type { NoticeCode } from '../rowReports';
import type { ImportTable, SourceRow } from '../sourceFile';

export type ImportedWrite = Extract<RecordWrite, { table: ImportTable }>;

export type RecordIds = Pick<Draft<ImportTable>, 'id' | 'vehicleId'>;

/** A valid row. The planner completes its record in place. */
export interface ImportedRecord {
  row: SourceRow;
  write: ImportedWrite;
  notices: NoticeCode[];
}

/** Returns the date of an entry or a reading. A reminder has none. */
export function getRecordDate({ table, record }: ImportedWrite): string | undefined {
  if (table === 'reminders') return undefined;
  return table === 'modifications' ? record.installedDate : record.date;
}

export function getRecordOdometer({ table, record }: ImportedWrite): number | undefined {
  if (table === 'reminders') return undefined;
  return table === 'odometerReadings' ? record.value : record.odometer;
}

export function getRecordCost({ table, record }: ImportedWrite): string | undefined {
  if (table === 'fuelEntries') return record.total;
  if (table === 'expenseEntries') return record.amount;
  return table === 'serviceEntries' || table === 'modifications' ? record.cost : undefined;
}
