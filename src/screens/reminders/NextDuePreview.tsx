import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { Reminder, VehicleHistory } from '../../domain/records';
import { completeReminder, isRepeating, type Completion } from '../../domain/reminders/completion';
import { completionSchema, type CompletionFormValues } from '../../domain/reminders/reminderForm';
import { useReminderText } from './useReminderText';

interface NextDuePreviewProps {
  control: Control<CompletionFormValues, unknown, Completion>;
  history: VehicleHistory;
  reminder: Reminder;
}

export function NextDuePreview({ control, history, reminder }: NextDuePreviewProps) {
  const { t } = useTranslation();
  const { describeDueValues, describeRepeat } = useReminderText(history.vehicle.unit);
  const completion = completionSchema.safeParse(useWatch({ control })).data;

  if (!isRepeating(reminder)) return <Banner message={t('reminders.complete.noRepeat')} />;
  if (!completion) return null;
  const due = describeDueValues(completeReminder(history, reminder, completion));
  return (
    <Banner
      tone="success"
      icon="calendar-check"
      title={t('reminders.complete.nextDue', { due })}
      message={describeRepeat(reminder)}
    />
  );
}
