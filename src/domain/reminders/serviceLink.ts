import type { Draft, RecordChange, Reminder, VehicleHistory } from '../records';
import { completeReminder, undoCompletion } from './completion';

export function canResetByService({ status, category }: Reminder): boolean {
  return status !== 'done' && category !== 'insurance' && category !== 'registration';
}

function applyServiceDeletion(reminder: Reminder, serviceId: string): Reminder {
  return reminder.lastServiceId === serviceId ? undoCompletion(reminder) : reminder;
}

function applyServiceWrite(
  history: VehicleHistory,
  reminder: Reminder,
  service: Draft<'serviceEntries'>,
): Reminder {
  if (service.reminderId !== reminder.id) return applyServiceDeletion(reminder, service.id);

  const completion = { date: service.date, odometer: service.odometer, serviceId: service.id };
  if (reminder.lastServiceId === service.id) {
    const isUnchanged =
      reminder.lastCompletedDate === service.date &&
      reminder.lastCompletedOdometer === service.odometer;
    return isUnchanged ? reminder : completeReminder(history, undoCompletion(reminder), completion);
  }

  const wasLinked = history.serviceEntries.some(
    ({ id, reminderId }) => id === service.id && reminderId === reminder.id,
  );
  return wasLinked ? reminder : completeReminder(history, reminder, completion);
}

function applyChange(history: VehicleHistory, reminder: Reminder, change: RecordChange): Reminder {
  if (change.table !== 'serviceEntries') return reminder;
  return 'deletedId' in change
    ? applyServiceDeletion(reminder, change.deletedId)
    : applyServiceWrite(history, reminder, change.record);
}

/**
 * Returns `changes` followed by the reminder writes that their services imply: a newly linked
 * service rolls its reminder forward, and editing, unlinking or deleting the service that last
 * rolled it recomputes or restores it. `history` is the state before `changes`.
 */
export function withReminderChanges(
  history: VehicleHistory,
  changes: readonly RecordChange[],
): RecordChange[] {
  const reminderWrites = history.reminders.flatMap((reminder): RecordChange[] => {
    const record = changes.reduce(
      (current, change) => applyChange(history, current, change),
      reminder,
    );
    return record === reminder ? [] : [{ table: 'reminders', record }];
  });
  return [...changes, ...reminderWrites];
}
