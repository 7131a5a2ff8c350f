import { useState } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

import { useZodForm, type Form } from '../../../components/form/useZodForm';
import { pickChangedFields } from '../../../domain/changedFields';
import type { DatedInput } from '../../../domain/entryForms';
import { parseIntegerInput } from '../../../domain/numberInput';
import type { RecordChange, RecordWrite } from '../../../domain/records';
import { withReminderChanges } from '../../../domain/reminders/serviceLink';
import { useSaveChanges } from '../../../hooks/useRecords';
import { useOdometerGuard, type OdometerGuard } from '../../odometer/useOdometerGuard';
import type { FormTarget } from './RecordLoader';

interface RecordIdentity {
  id: string;
  vehicleId: string;
}

export interface EditorOptions<Input extends DatedInput, Fields> {
  target: FormTarget & { stored: (NoInfer<Fields> & RecordIdentity) | undefined };
  schema: z.ZodType<Fields, Input>;
  initialInput: NoInfer<Input> & DefaultValues<NoInfer<Input>>;
  /** Tags the record with its table. */
  toWrite: (record: NoInfer<Fields> & RecordIdentity) => RecordWrite;
  photos?: { isDirty: boolean; toChanges: () => RecordChange[] };
}

export interface RecordEditor<Input extends DatedInput, Fields> {
  target: FormTarget;
  form: Form<Input, Fields>;
  guard: OdometerGuard;
  hasPhotoChanges: boolean;
  /** Resolves with false when the odometer guard stops the save. */
  saveRecord: (fields: Fields) => Promise<boolean>;
}

export function useRecordEditor<Input extends DatedInput, Fields extends object>({
  target,
  schema,
  initialInput,
  toWrite,
  photos,
}: EditorOptions<Input, Fields>): RecordEditor<Input, Fields> {
  const { table, history, recordId } = target;
  const stored: (Fields & RecordIdentity) | undefined = target.stored;
  const form = useZodForm(schema, initialInput);
  const guard = useOdometerGuard(history);
  const saveChanges = useSaveChanges();
  const [initialFields] = useState(() => stored && schema.safeParse(initialInput).data);

  function listWrites(fields: Fields): RecordWrite[] {
    if (!stored || !initialFields) {
      return [toWrite({ ...fields, id: recordId, vehicleId: history.vehicle.id })];
    }
    const changedFields = pickChangedFields(initialFields, fields);
    // Saving restores a record that another device deleted meanwhile, so its new photos are kept.
    const isDeleted = !history[table].some(({ id }) => id === recordId);
    if (Object.keys(changedFields).length === 0 && !isDeleted) return [];
    return [toWrite({ ...stored, ...changedFields })];
  }

  async function saveRecord(fields: Fields): Promise<boolean> {
    const { date, odometer } = form.getValues();
    const value = parseIntegerInput(odometer);
    if (value !== undefined) {
      const isLatestOfDay = table === 'odometerReadings' && !stored;
      if (!(await guard.confirmOdometer({ date, value, recordId, isLatestOfDay }))) return false;
    }
    const changes = [...listWrites(fields), ...(photos?.toChanges() ?? [])];
    if (changes.length > 0) saveChanges(withReminderChanges(history, changes));
    return true;
  }

  return { target, form, guard, hasPhotoChanges: photos?.isDirty ?? false, saveRecord };
}
