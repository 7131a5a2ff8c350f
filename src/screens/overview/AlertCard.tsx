import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { DistanceUnit } from '../../domain/records';
import type { OpenReminder } from '../../domain/reminders/assessment';
import { getReminderIcon, STATUS_TONES } from '../reminders/reminderAppearance';
import { useReminderActions } from '../reminders/useReminderActions';
import { useReminderText } from '../reminders/useReminderText';

interface AlertCardProps {
  openReminder: OpenReminder;
  unit: DistanceUnit;
}

export function AlertCard({ openReminder: { reminder, nearest }, unit }: AlertCardProps) {
  const { describeUrgencyWithDate } = useReminderText(unit);
  const { openReminder, primaryAction } = useReminderActions(reminder);
  const tone = STATUS_TONES[nearest.status];

  return (
    <Card isPadded={false}>
      <ListRow
        icon={getReminderIcon(reminder)}
        tone={tone}
        title={reminder.title}
        subtitle={describeUrgencyWithDate(nearest)}
        subtitleColor={tone}
        trailing={primaryAction && <Button variant="link" {...primaryAction} />}
        onPress={openReminder}
      />
    </Card>
  );
}
