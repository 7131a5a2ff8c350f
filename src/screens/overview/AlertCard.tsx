import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { DistanceUnit } from '../../domain/records';
import type { OpenReminder } from '../../domain/reminders/assessment';
import { ReminderStatusRow } from '../reminders/ReminderStatusRow';
import { useReminderActions } from '../reminders/useReminderActions';

interface AlertCardProps {
  openReminder: OpenReminder;
  unit: DistanceUnit;
}

export function AlertCard({ openReminder, unit }: AlertCardProps) {
  const { openForm, primaryAction } = useReminderActions(openReminder.reminder);
  return (
    <Card isPadded={false}>
      <ReminderStatusRow
        openReminder={openReminder}
        unit={unit}
        trailing={primaryAction && <Button variant="link" {...primaryAction} />}
        onPress={openForm}
      />
    </Card>
  );
}
