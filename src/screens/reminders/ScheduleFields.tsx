import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField } from '../../components/form/NumberField';
import type { Form } from '../../components/form/useZodForm';
import { FIELD_LIMITS } from '../../domain/fieldLimits.gen';
import { getCurrentOdometer } from '../../domain/odometer';
import type { VehicleHistory } from '../../domain/records';
import type { ReminderFields, ReminderFormValues } from '../../domain/reminders/reminderForm';
import { useFormat } from '../../hooks/useFormat';

interface ScheduleFieldsProps {
  form: Form<ReminderFormValues, ReminderFields>;
  history: VehicleHistory;
}

export function ScheduleFields({ form, history }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const repeatMonths = useWatch({ control: form.control, name: 'repeatMonths' });
  const { unit } = history.vehicle;
  const distanceSuffix = t(`units.distance.${unit}`);

  // A missing due point is reported under the date, and any of these fields resolves it.
  function revalidateDueDate() {
    if (form.getFieldState('dueDate').invalid) void form.trigger('dueDate');
  }
  const numberProps = {
    form,
    kind: 'integer',
    isOptional: true,
    onChangeText: revalidateDueDate,
  } as const;

  return (
    <>
      <DateField form={form} name="dueDate" label={t('reminders.form.dueDate')} isClearable />
      <NumberField
        {...numberProps}
        name="dueOdometer"
        nextField="repeatMonths"
        label={t('reminders.form.dueOdometer')}
        suffix={distanceSuffix}
        hint={t('reminders.form.dueHint', {
          odometer: formatDistance(getCurrentOdometer(history), unit),
        })}
      />
      <FieldRow>
        <NumberField
          {...numberProps}
          name="repeatMonths"
          nextField="repeatDistance"
          label={t('reminders.form.repeatMonths')}
          suffix={t('reminders.form.repeatMonthsUnit')}
        />
        <NumberField
          {...numberProps}
          name="repeatDistance"
          label={t('reminders.form.repeatDistance')}
          suffix={distanceSuffix}
        />
      </FieldRow>
      {repeatMonths.trim() !== '' && (
        <ChoiceField
          form={form}
          name="repeatFrom"
          label={t('reminders.form.repeatFrom')}
          options={FIELD_LIMITS.RepeatOrigin.enum.map((value) => ({
            value,
            label: t(`reminders.form.repeatOrigin.${value}`),
          }))}
        />
      )}
    </>
  );
}
