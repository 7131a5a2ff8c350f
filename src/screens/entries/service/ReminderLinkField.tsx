import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/form/ChoiceField';
import type { ServiceInput } from '../../../domain/entryForms';
import { isRepeating } from '../../../domain/reminders/completion';
import { canResetByService } from '../../../domain/reminders/serviceLink';
import type { FormTarget } from '../form/RecordLoader';

/** Offers the open reminders that a service can reset, and the one that the service is already linked to. */
export function ReminderLinkField({ target }: { target: FormTarget<'serviceEntries'> }) {
  const { t } = useTranslation();
  const form = useFormContext<ServiceInput>();
  const reminderId = useWatch({ control: form.control, name: 'reminderId' });
  const storedReminderId = target.stored?.reminderId;
  const linkedIds = [storedReminderId, reminderId];
  const reminders = target.history.reminders
    .filter((reminder) => linkedIds.includes(reminder.id) || canResetByService(reminder))
    .sort((first, second) => first.title.localeCompare(second.title));
  if (reminders.length === 0) return null;

  function describeEffect(): string | undefined {
    const reminder = reminders.find(({ id }) => id === reminderId);
    if (!reminder || reminderId === storedReminderId) return undefined;
    return t(isRepeating(reminder) ? 'entries.reminder.repeatHint' : 'entries.reminder.hint');
  }

  return (
    <ChoiceField
      form={form}
      name="reminderId"
      label={t('entries.reminder.label')}
      hint={describeEffect()}
      options={[
        { value: '', label: t('entries.reminder.none') },
        ...reminders.map(({ id, title }) => ({
          value: id,
          label: title,
          icon: 'bell' as const,
          accessibilityLabel: t('entries.reminder.option', { title }),
        })),
      ]}
    />
  );
}
