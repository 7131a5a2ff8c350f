import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { SwipeableRow } from '../../components/SwipeableRow';
import { SyncMarkLabel } from '../../components/sync/SyncMarkLabel';
import type { Reminder } from '../../domain/records';
import { undoCompletion } from '../../domain/reminders/completion';
import { useIsVehicleReadOnly } from '../../hooks/useEntitlement';
import { useFormat } from '../../hooks/useFormat';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { STATUS_TONES } from './reminderAppearance';
import { useReminderActions } from './useReminderActions';

interface CompletedReminderRowProps {
  reminder: Reminder;
  onDelete: (() => void) | undefined;
}

export function CompletedReminderRow({ reminder, onDelete }: CompletedReminderRowProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const saveWithUndo = useSaveWithUndo();
  const isReadOnly = useIsVehicleReadOnly(reminder.vehicleId);
  const { openForm } = useReminderActions(reminder);
  const { title, lastCompletedDate } = reminder;
  const reopenLabel = t('reminders.action.reopen');

  const reopenReminder = () =>
    saveWithUndo({
      changes: [{ table: 'reminders', record: undoCompletion(reminder) }],
      undoChanges: [{ table: 'reminders', record: reminder }],
      message: t('reminders.reopened'),
    });

  return (
    <SwipeableRow onDelete={onDelete}>
      <ListRow
        icon="check"
        tone={STATUS_TONES.done}
        title={title}
        subtitle={
          lastCompletedDate
            ? t('reminders.due.doneOn', { date: formatShortDate(lastCompletedDate) })
            : t('reminders.status.done')
        }
        titleAccessory={<SyncMarkLabel recordId={reminder.id} />}
        trailing={
          !isReadOnly && (
            <Button
              variant="link"
              label={reopenLabel}
              accessibilityLabel={t('reminders.action.forReminder', { action: reopenLabel, title })}
              onPress={reopenReminder}
            />
          )
        }
        onPress={openForm}
      />
    </SwipeableRow>
  );
}
