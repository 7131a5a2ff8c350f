import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen, type FormDeletion } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import type { Reminder, ReminderCategory, VehicleHistory } from '../../domain/records';
import { listTemplateCategories } from '../../domain/reminders/templates';
import { useCloseSavedForm } from '../../hooks/useCloseSavedForm';
import { useUndoableDelete } from '../../hooks/usePendingDeletions';
import type { RootScreenProps } from '../../navigation/routes';
import { FormNotices } from '../entries/form/FormNotices';
import { useIsFormReadOnly } from '../entries/form/formVehicle';
import { ReminderLoader } from './ReminderLoader';
import { ReminderSummary } from './ReminderSummary';
import { ScheduleFields } from './ScheduleFields';
import { useReminderEditor } from './useReminderEditor';

export function ReminderFormScreen({ route: { params } }: RootScreenProps<'ReminderForm'>) {
  return (
    <ReminderLoader
      key={JSON.stringify(params)}
      vehicleId={params.vehicleId}
      reminderId={params.recordId}
    >
      {(history, stored) => (
        <ReminderForm history={history} stored={stored} initialCategory={params.category} />
      )}
    </ReminderLoader>
  );
}

interface ReminderFormProps {
  history: VehicleHistory;
  stored: Reminder | undefined;
  initialCategory: ReminderCategory | undefined;
}

function ReminderForm({ history, stored, initialCategory }: ReminderFormProps) {
  const { t } = useTranslation();
  const deleteWithUndo = useUndoableDelete();
  const { form, applyTemplate, saveReminder } = useReminderEditor(history, stored, initialCategory);
  const { vehicle } = history;
  const isReadOnly = useIsFormReadOnly(vehicle.id);
  const closeForm = useCloseSavedForm({ vehicleId: vehicle.id, tab: 'Reminders', isNew: !stored });
  const storedMode = isReadOnly ? 'view' : 'edit';
  const categories = new Set<ReminderCategory>([
    ...listTemplateCategories(vehicle),
    stored?.category ?? 'other',
    'other',
  ]);

  const deletion: FormDeletion | undefined = stored && {
    label: t('reminders.form.delete'),
    onDelete: () =>
      deleteWithUndo({
        table: 'reminders',
        vehicleId: vehicle.id,
        recordId: stored.id,
        message: t('reminders.deleted'),
      }),
  };

  return (
    <FormScreen
      form={form}
      title={t(`reminders.form.heading.${stored ? storedMode : 'add'}`)}
      subtitle={vehicle.nickname}
      isReadOnly={isReadOnly}
      onSave={saveReminder}
      onSaved={closeForm}
      deletion={isReadOnly ? undefined : deletion}
    >
      <FormNotices vehicleId={vehicle.id} recordId={stored?.id} records={history.reminders} />
      {stored && (
        <ReminderSummary history={history} reminderId={stored.id} hasActions={!isReadOnly} />
      )}
      <ChoiceField
        form={form}
        name="category"
        label={t('reminders.form.category')}
        options={[...categories].map((value) => ({
          value,
          label: t(`reminders.category.${value}`),
        }))}
        onChange={applyTemplate}
      />
      <TextField form={form} name="title" label={t('reminders.form.title')} />
      <ScheduleFields form={form} history={history} />
      <SwitchField
        form={form}
        name="notify"
        icon="bell"
        label={t('reminders.form.notify')}
        description={t('reminders.form.notifyDescription')}
      />
    </FormScreen>
  );
}
