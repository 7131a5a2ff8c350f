import { useMemo } from 'react';

import type { Reminder, VehicleHistory } from '../domain/records';
import { assessReminders, type ReminderAssessment } from '../domain/reminders/assessment';
import { useVisibleRows } from './usePendingDeletions';
import { useToday } from './useToday';

const getReminderId = ({ id }: Reminder) => id;

/** Changes at midnight and on foreground, and omits reminders that await deletion. */
export function useReminderAssessment(history: VehicleHistory): ReminderAssessment {
  const today = useToday();
  const reminders = useVisibleRows(history.reminders, getReminderId);
  return useMemo(
    () => assessReminders({ ...history, reminders }, today),
    [history, reminders, today],
  );
}
