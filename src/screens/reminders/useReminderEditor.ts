import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../components/form/useZodForm';
import { getCurrentOdometer } from '../../domain/odometer';
import type { Reminder, ReminderCategory, VehicleHistory } from '../../domain/records';
import {
  buildEditedReminder,
  buildNewReminder,
  createReminderSchema,
  toReminderFormValues,
  type ReminderFields,
} from '../../domain/reminders/reminderForm';
import { buildTemplateSchedule } from '../../domain/reminders/templates';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSaveChanges } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

const TEMPLATE_FIELDS = [
  'title',
  'dueDate',
  'dueOdometer',
  'repeatMonths',
  'repeatDistance',
  'repeatFrom',
] as const;

export function useReminderEditor(
  history: VehicleHistory,
  stored: Reminder | undefined,
  initialCategory: ReminderCategory = 'other',
) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const saveChanges = useSaveChanges();
  const permission = useNotificationPermission();
  const start = { startDate: useToday(), startOdometer: getCurrentOdometer(history) };
  const { vehicle } = history;

  function buildTemplateValues(category: ReminderCategory) {
    return toReminderFormValues({
      ...buildTemplateSchedule(category, vehicle.unit, start.startDate, start.startOdometer),
      category,
      title: category === 'other' ? '' : t(`reminders.category.${category}`),
    });
  }

  const [baseline] = useState(stored);
  const [initialValues] = useState(() =>
    stored ? toReminderFormValues(stored) : buildTemplateValues(initialCategory),
  );
  const templateValues = useRef(initialValues);
  const schema = useMemo(() => createReminderSchema(t('reminders.form.dueRequired')), [t]);
  const form = useZodForm(schema, initialValues);

  /** Fills a new reminder from the template of `category`, and keeps what the user has typed. */
  function applyTemplate(category: ReminderCategory) {
    if (stored) return;
    const values = buildTemplateValues(category);
    for (const name of TEMPLATE_FIELDS) {
      if (form.getValues(name) === templateValues.current[name]) form.setValue(name, values[name]);
    }
    templateValues.current = values;
    form.clearErrors();
  }

  function saveReminder(fields: ReminderFields) {
    const record =
      stored && baseline
        ? buildEditedReminder(stored, baseline, fields, start)
        : buildNewReminder({ id: createId(), vehicleId: vehicle.id }, fields, start);
    saveChanges([{ table: 'reminders', record }]);
    if (record.notify && permission.status === 'undetermined') void permission.enable();
  }

  return { form, applyTemplate, saveReminder };
}
