import { FIELD_LIMITS } from '../../fieldLimits.gen';
import type { CalendarDate, Draft, Vehicle } from '../../records';
import { joinLines } from '../cells/textCell';
import type { Answers } from '../questions';
import { CellError, type RowError } from '../rowReports';
import type { SourceRow } from '../sourceFile';
import { buildFuelRecord } from './buildFuelRecord';
import type { ImportedRecord, ImportedWrite, RecordIds } from './importedRecord';
import { RowReader } from './rowReader';

export interface RecordContext {
  vehicle: Pick<Vehicle, 'id' | 'unit' | 'fuelType'>;
  answers: Answers;
  /** The account's currency. */
  currency: string;
  today: CalendarDate;
  createId: () => string;
}

const DAY_OF_MONTH = { minimum: 1, maximum: 31 };

function buildReminder(reader: RowReader, ids: RecordIds): Draft<'reminders'> {
  const dueDate = reader.readDate('dueDate');
  const dueOdometer = reader.readDistance('dueOdometer');
  reader.require('dueDate', dueDate ?? dueOdometer);
  return {
    ...ids,
    title: reader.require('title', reader.readText('title', FIELD_LIMITS.Title)),
    category: reader.readEnum('category', FIELD_LIMITS.ReminderCategory.enum),
    dueDate,
    dueOdometer,
    repeatMonths: reader.readInteger('repeatMonths', FIELD_LIMITS.RepeatMonths),
    repeatDistance: reader.readDistance('repeatDistance', FIELD_LIMITS.RepeatDistance),
    repeatFrom: reader.readEnum('repeatFrom', FIELD_LIMITS.RepeatOrigin.enum),
    anchorDayOfMonth: reader.readInteger('anchorDayOfMonth', DAY_OF_MONTH),
    notify: reader.readBoolean('notify') ?? true,
    status: reader.readEnum('status', FIELD_LIMITS.ReminderStatus.enum) ?? 'upcoming',
    startDate: reader.readDate('startDate'),
    startOdometer: reader.readDistance('startOdometer'),
    lastCompletedDate: reader.readDate('lastCompletedDate'),
    lastCompletedOdometer: reader.readDistance('lastCompletedOdometer'),
    previousDueDate: reader.readDate('previousDueDate'),
    previousDueOdometer: reader.readDistance('previousDueOdometer'),
  };
}

/** A service without an odometer gets 0 and a notice, until the planner finds the reading. */
function buildService(reader: RowReader, ids: RecordIds, date: string): Draft<'serviceEntries'> {
  const odometer = reader.readDistance('odometer');
  if (odometer === undefined) reader.notices.push('previousOdometer');
  return {
    ...ids,
    date,
    odometer: odometer ?? 0,
    type: reader.readEnum('category', FIELD_LIMITS.ServiceType.enum) ?? 'other',
    provider: reader.readText('place', FIELD_LIMITS.ShortText),
    cost: reader.toCost(reader.readDecimal('total')),
    notes: reader.readText('notes', FIELD_LIMITS.LongText),
  };
}

/** For the records that have no field for a place. */
function readNotesWithPlace(reader: RowReader): string | undefined {
  const { notes, place } = reader.row.cells;
  return reader.readText('notes', FIELD_LIMITS.LongText, joinLines(notes, place));
}

function buildWrite(reader: RowReader, context: RecordContext): ImportedWrite {
  const { table } = reader.row;
  const ids = { id: context.createId(), vehicleId: context.vehicle.id };
  if (table === 'reminders') return { table, record: buildReminder(reader, ids) };

  const date = reader.require('date', reader.readDate('date'));
  if (date > context.today) reader.notices.push('futureDate');
  switch (table) {
    case 'fuelEntries':
      return buildFuelRecord(reader, ids, date, context.vehicle.fuelType);
    case 'serviceEntries':
      return { table, record: buildService(reader, ids, date) };
    case 'expenseEntries': {
      const odometer = reader.readDistance('odometer');
      const category = reader.readEnum('category', FIELD_LIMITS.ExpenseCategory.enum) ?? 'other';
      const amount = reader.toCost(reader.readDecimal('total'));
      const notes = readNotesWithPlace(reader);
      return { table, record: { ...ids, date, odometer, category, amount, notes } };
    }
    case 'modifications': {
      const odometer = reader.readDistance('odometer');
      const part = reader.require('title', reader.readText('title', FIELD_LIMITS.Title));
      const description = readNotesWithPlace(reader);
      const cost = reader.toCost(reader.readDecimal('total'));
      return { table, record: { ...ids, installedDate: date, odometer, part, description, cost } };
    }
    case 'odometerReadings': {
      const value = reader.require('odometer', reader.readDistance('odometer'));
      const source = reader.readEnum('category', FIELD_LIMITS.OdometerSource.enum) ?? 'manual';
      return { table, record: { ...ids, date, value, source } };
    }
  }
}

/** Validates `row`, and converts it to a record in the units of `context.vehicle`. */
export function buildRecord(row: SourceRow, context: RecordContext): ImportedRecord | RowError {
  const { line, hasMalformedQuotes } = row.origin;
  const problem = hasMalformedQuotes ? 'malformedQuotes' : row.problem;
  if (problem) return { line, code: problem };

  const reader = new RowReader(row, context.answers, context.vehicle.unit);
  const { currency } = row.cells;
  if (currency && currency.toUpperCase() !== context.currency) reader.notices.push('otherCurrency');
  try {
    return { row, write: buildWrite(reader, context), notices: reader.notices };
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    return { line, code: error.code, field: error.field, value: error.value };
  }
}
