import { z } from 'zod';

import { FIELD_LIMITS } from './fieldLimits.gen';
import {
  createAmountSchema,
  dateSchema,
  longTextSchema,
  odometerSchema,
  optionalOdometerSchema,
  shortTextSchema,
  titleSchema,
} from './fieldSchemas';
import { formatDecimalInput } from './numberInput';
import { getCurrentOdometer } from './odometer';
import type {
  CalendarDate,
  ChildTable,
  Draft,
  ExpenseEntry,
  Modification,
  OdometerReading,
  ServiceEntry,
  VehicleHistory,
} from './records';
import { getReminderServiceType } from './reminders/templates';

/** What a form's schema returns: a record without its identity. */
export type RecordFields<Table extends ChildTable> = Omit<Draft<Table>, 'id' | 'vehicleId'>;

/** The fields that every entry form has. */
export interface DatedInput {
  date: string;
  odometer: string;
}

export interface InputContext {
  today: CalendarDate;
  decimalSeparator: string;
}

export function createServiceSchema(decimalSeparator: string) {
  return z
    .object({
      cost: createAmountSchema(decimalSeparator),
      type: z.enum(FIELD_LIMITS.ServiceType.enum),
      odometer: odometerSchema,
      date: dateSchema,
      provider: shortTextSchema,
      reminderId: z.string(),
      notes: longTextSchema,
    })
    .transform((fields): RecordFields<'serviceEntries'> => ({
      ...fields,
      reminderId: fields.reminderId || undefined,
    }));
}

export type ServiceInput = z.input<ReturnType<typeof createServiceSchema>>;

/** Returns what a new service starts with, which is more when it answers a reminder. */
export function prefillService(
  history: VehicleHistory,
  reminderId: string | undefined,
): Partial<ServiceEntry> {
  const reminder = history.reminders.find(({ id }) => id === reminderId);
  if (!reminder) return { type: history.vehicle.fuelType === 'electric' ? 'inspection' : 'oil' };
  const type = getReminderServiceType(reminder) ?? 'other';
  return {
    reminderId,
    type,
    odometer: getCurrentOdometer(history),
    notes: type === 'other' ? reminder.title : undefined,
  };
}

export function toServiceInput(
  service: Partial<ServiceEntry>,
  context: InputContext,
): ServiceInput {
  return {
    cost: formatDecimalInput(service.cost ?? '', context.decimalSeparator),
    type: service.type ?? 'other',
    ...toDatedInput(service.date, service.odometer, context),
    provider: service.provider ?? '',
    reminderId: service.reminderId ?? '',
    notes: service.notes ?? '',
  };
}

export function createExpenseSchema(decimalSeparator: string) {
  return z
    .object({
      amount: createAmountSchema(decimalSeparator),
      category: z.enum(FIELD_LIMITS.ExpenseCategory.enum),
      odometer: optionalOdometerSchema,
      date: dateSchema,
      notes: longTextSchema,
    })
    .transform((fields): RecordFields<'expenseEntries'> => fields);
}

export function toExpenseInput(expense: Partial<ExpenseEntry>, context: InputContext) {
  return {
    amount: formatDecimalInput(expense.amount ?? '', context.decimalSeparator),
    category: expense.category ?? 'other',
    ...toDatedInput(expense.date, expense.odometer, context),
    notes: expense.notes ?? '',
  };
}

export function createModificationSchema(decimalSeparator: string) {
  return z
    .object({
      cost: createAmountSchema(decimalSeparator),
      part: titleSchema,
      odometer: optionalOdometerSchema,
      date: dateSchema,
      description: longTextSchema,
    })
    .transform(({ date, ...fields }): RecordFields<'modifications'> => ({
      ...fields,
      installedDate: date,
    }));
}

export function toModificationInput(modification: Partial<Modification>, context: InputContext) {
  return {
    cost: formatDecimalInput(modification.cost ?? '', context.decimalSeparator),
    part: modification.part ?? '',
    ...toDatedInput(modification.installedDate, modification.odometer, context),
    description: modification.description ?? '',
  };
}

export const readingSchema = z
  .object({ odometer: odometerSchema, date: dateSchema })
  .transform(({ odometer, date }): RecordFields<'odometerReadings'> => ({
    date,
    value: odometer,
    source: 'manual',
  }));

export function toReadingInput(reading: Partial<OdometerReading>, context: InputContext) {
  return toDatedInput(reading.date, reading.value, context);
}

export function toDatedInput(
  date: CalendarDate | undefined,
  odometer: number | undefined,
  { today }: InputContext,
): DatedInput {
  return { odometer: odometer?.toString() ?? '', date: date ?? today };
}
