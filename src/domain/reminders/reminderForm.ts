import { z } from 'zod';

import { pickChangedFields } from '../changedFields';
import { FIELD_LIMITS } from '../fieldLimits.gen';
import {
  createOptionalIntegerSchema,
  dateSchema,
  odometerSchema,
  optionalOdometerSchema,
  titleSchema,
} from '../fieldSchemas';
import type { CalendarDate, Draft } from '../records';
import { addRepeatDistance, addRepeatMonths } from './completion';

type ReminderDraft = Draft<'reminders'>;

const fieldsSchema = z.object({
  category: z.enum(FIELD_LIMITS.ReminderCategory.enum),
  title: titleSchema,
  dueDate: z
    .string()
    .transform((text) => text || undefined)
    .pipe(dateSchema.optional()),
  dueOdometer: optionalOdometerSchema,
  repeatMonths: createOptionalIntegerSchema(FIELD_LIMITS.RepeatMonths),
  repeatDistance: createOptionalIntegerSchema(FIELD_LIMITS.RepeatDistance),
  repeatFrom: z.enum(FIELD_LIMITS.RepeatOrigin.enum),
  notify: z.boolean(),
});

export const completionSchema = z.object({ date: dateSchema, odometer: odometerSchema });

export type CompletionFormValues = z.input<typeof completionSchema>;
export type ReminderFormValues = z.input<typeof fieldsSchema>;
export type ReminderFields = z.output<typeof fieldsSchema>;

/** Where a new reminder, or an interval that has no due point yet, counts from. */
export interface ReminderStart {
  startDate: CalendarDate;
  startOdometer: number;
}

export function createReminderSchema(dueRequiredMessage: string) {
  return fieldsSchema.refine(
    ({ dueDate, dueOdometer, repeatMonths, repeatDistance }) =>
      (dueDate ?? dueOdometer ?? repeatMonths ?? repeatDistance) !== undefined,
    // Without `when`, an error in another field would hide this one.
    { path: ['dueDate'], message: dueRequiredMessage, when: () => true },
  );
}

export function toReminderFormValues(reminder: Partial<ReminderDraft>): ReminderFormValues {
  return {
    category: reminder.category ?? 'other',
    title: reminder.title ?? '',
    dueDate: reminder.dueDate ?? '',
    dueOdometer: String(reminder.dueOdometer ?? ''),
    repeatMonths: String(reminder.repeatMonths ?? ''),
    repeatDistance: String(reminder.repeatDistance ?? ''),
    repeatFrom: reminder.repeatFrom ?? 'completion',
    notify: reminder.notify ?? true,
  };
}

function fillDuePoints(reminder: ReminderDraft, start: ReminderStart): ReminderDraft {
  return {
    ...reminder,
    dueDate: reminder.dueDate ?? addRepeatMonths(start.startDate, reminder.repeatMonths),
    dueOdometer:
      reminder.dueOdometer ?? addRepeatDistance(start.startOdometer, reminder.repeatDistance),
  };
}

export function buildNewReminder(
  ids: Pick<ReminderDraft, 'id' | 'vehicleId'>,
  fields: ReminderFields,
  start: ReminderStart,
): ReminderDraft {
  return fillDuePoints({ ...ids, ...fields, ...start, status: 'upcoming' }, start);
}

/**
 * Applies the fields that differ from `baseline`, the reminder as the form first showed it. A due
 * point that the user sets starts a new cycle, which deleting an earlier service no longer undoes.
 */
export function buildEditedReminder(
  stored: ReminderDraft,
  baseline: ReminderDraft,
  fields: ReminderFields,
  start: ReminderStart,
): ReminderDraft {
  const changes = pickChangedFields(fieldsSchema.parse(toReminderFormValues(baseline)), fields);
  const edited = fillDuePoints({ ...stored, ...changes }, start);
  const isSameDate = edited.dueDate === stored.dueDate;
  if (isSameDate && edited.dueOdometer === stored.dueOdometer) return edited;

  return {
    ...edited,
    ...(stored.status === 'done' && start),
    status: 'upcoming',
    anchorDayOfMonth: isSameDate ? stored.anchorDayOfMonth : undefined,
    lastServiceId: undefined,
    previousDueDate: undefined,
    previousDueOdometer: undefined,
  };
}
