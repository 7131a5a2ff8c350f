import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { getCurrentOdometer } from '../../domain/odometer';
import type { RecordChange, Reminder, VehicleHistory } from '../../domain/records';
import {
  completeReminder,
  precedesLastCompletion,
  type Completion,
} from '../../domain/reminders/completion';
import { completionSchema } from '../../domain/reminders/reminderForm';
import { useFormat } from '../../hooks/useFormat';
import { useSaveChanges } from '../../hooks/useRecords';
import { useUndoOffer } from '../../hooks/useSaveWithUndo';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/routes';
import { FormNotices } from '../entries/form/FormNotices';
import { useIsFormReadOnly } from '../entries/form/formVehicle';
import { OdometerFields } from '../odometer/OdometerFields';
import { useOdometerGuard } from '../odometer/useOdometerGuard';
import { NextDuePreview } from './NextDuePreview';
import { ReminderLoader } from './ReminderLoader';
import { ReminderSummary } from './ReminderSummary';

export function CompleteReminderScreen({ route: { params } }: RootScreenProps<'CompleteReminder'>) {
  return (
    <ReminderLoader key={params.reminderId} {...params}>
      {(history, reminder) => reminder && <CompletionForm history={history} reminder={reminder} />}
    </ReminderLoader>
  );
}

function CompletionForm({ history, reminder }: { history: VehicleHistory; reminder: Reminder }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormat();
  const { createId } = useServices();
  const saveChanges = useSaveChanges();
  const offerUndo = useUndoOffer();
  const guard = useOdometerGuard(history);
  const { vehicle } = history;
  const isReadOnly = useIsFormReadOnly(vehicle.id);
  const currentOdometer = getCurrentOdometer(history);
  const form = useZodForm(completionSchema, {
    date: useToday(),
    odometer: String(currentOdometer),
  });

  function reportEarlierCompletion({ date }: Completion) {
    const { lastCompletedDate = date, lastCompletedOdometer = 0 } = reminder;
    const message = t('reminders.complete.beforeLast', {
      date: formatDate(lastCompletedDate),
      odometer: formatDistance(lastCompletedOdometer, vehicle.unit),
    });
    form.setError(date === lastCompletedDate ? 'odometer' : 'date', { message });
  }

  async function saveCompletion(completion: Completion): Promise<boolean> {
    const { date, odometer: value } = completion;
    if (precedesLastCompletion(reminder, completion)) {
      reportEarlierCompletion(completion);
      return false;
    }
    if (value !== currentOdometer && !(await guard.confirmOdometer({ date, value }))) return false;

    const changes: RecordChange[] = [
      { table: 'reminders', record: completeReminder(history, reminder, completion) },
    ];
    const undoChanges: RecordChange[] = [{ table: 'reminders', record: reminder }];
    // A higher value is also news about the vehicle, which its other reminders need.
    if (value > currentOdometer) {
      const record = {
        id: createId(),
        vehicleId: vehicle.id,
        date,
        value,
        source: 'manual',
      } as const;
      changes.push({ table: 'odometerReadings', record });
      undoChanges.push({ table: 'odometerReadings', deletedId: record.id });
    }
    saveChanges(changes);
    offerUndo(t('reminders.complete.saved'), undoChanges);
    return true;
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        title={t('reminders.complete.title')}
        subtitle={vehicle.nickname}
        isReadOnly={isReadOnly}
        onSave={saveCompletion}
      >
        <FormNotices vehicleId={vehicle.id} recordId={reminder.id} records={history.reminders} />
        <ReminderSummary history={history} reminderId={reminder.id} />
        <OdometerFields guard={guard} showsLastReading />
        <NextDuePreview control={form.control} history={history} reminder={reminder} />
      </FormScreen>
    </FormProvider>
  );
}
