import type { ChildTable, RecordChange, VehicleHistory } from './records';
import { withReminderChanges } from './reminders/serviceLink';

/** Returns the changes that delete a record with its photos and undo its effect on a reminder. */
export function listDeletionChanges(
  history: VehicleHistory,
  table: ChildTable,
  recordId: string,
): RecordChange[] {
  const attachmentDeletions = history.attachments
    .filter(({ ownerId }) => ownerId === recordId)
    .map(({ id }): RecordChange => ({ table: 'attachments', deletedId: id }));
  return withReminderChanges(history, [{ table, deletedId: recordId }, ...attachmentDeletions]);
}
