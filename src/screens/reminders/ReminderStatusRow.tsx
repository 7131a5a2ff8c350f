import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import type { DistanceUnit } from '../../domain/records';
import type { OpenReminder } from '../../domain/reminders/assessment';
import { getReminderIcon, STATUS_TONES } from './reminderAppearance';
import { useReminderText } from './useReminderText';

interface ReminderStatusRowProps {
  openReminder: OpenReminder;
  unit: DistanceUnit;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A reminder's title and how soon it is due, in the colour of its status. */
export function ReminderStatusRow({ openReminder, unit, ...rowProps }: ReminderStatusRowProps) {
  const { describeUrgencyWithDate } = useReminderText(unit);
  const { reminder, nearest } = openReminder;
  const tone = STATUS_TONES[nearest.status];
  return (
    <ListRow
      icon={getReminderIcon(reminder)}
      tone={tone}
      title={reminder.title}
      subtitle={describeUrgencyWithDate(nearest)}
      subtitleColor={tone}
      {...rowProps}
    />
  );
}
