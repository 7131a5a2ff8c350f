import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SwipeableRow } from '../../components/SwipeableRow';
import { SyncMarkLabel } from '../../components/sync/SyncMarkLabel';
import { Text } from '../../components/Text';
import type { DistanceUnit } from '../../domain/records';
import type { OpenReminder } from '../../domain/reminders/assessment';
import { sizes, spacing, useLayout } from '../../theme';
import { getReminderIcon, STATUS_TONES } from './reminderAppearance';
import { useReminderActions } from './useReminderActions';
import { useReminderText } from './useReminderText';

interface ReminderCardProps {
  openReminder: OpenReminder;
  unit: DistanceUnit;
  onDelete?: () => void;
}

export function ReminderCard({ openReminder, unit, onDelete }: ReminderCardProps) {
  const { t } = useTranslation();
  const { reminder, nearest, other, progress } = openReminder;
  const { isCompact } = useLayout();
  const text = useReminderText(unit);
  const actions = useReminderActions(reminder);
  const tone = STATUS_TONES[nearest.status];
  const repeat = text.describeRepeat(reminder);

  return (
    <Card isPadded={false}>
      <SwipeableRow onDelete={onDelete}>
        <ListRow
          icon={getReminderIcon(reminder)}
          tone={tone}
          title={reminder.title}
          subtitle={reminder.notify ? repeat : `${repeat} · ${t('reminders.muted')}`}
          detail={
            <>
              <Badge tone={tone} label={t(`reminders.status.${nearest.status}`)} />
              <SyncMarkLabel recordId={reminder.id} />
            </>
          }
          onPress={actions.openForm}
        />
        <View style={styles.body}>
          <ProgressBar
            progress={progress}
            tone={tone}
            label={t('reminders.progress', { title: reminder.title })}
          />
          <View style={isCompact ? styles.stackedFooter : styles.footer}>
            <View accessible style={[styles.duePoints, !isCompact && styles.besideAction]}>
              <Text variant="caption" color="textSecondary">
                {text.describeDuePoint(nearest)}
              </Text>
              {other && (
                <Text variant="caption" color="textSecondary">
                  {text.describeAlternative(other)}
                </Text>
              )}
            </View>
            {actions.primaryAction && <Button variant="link" {...actions.primaryAction} />}
          </View>
        </View>
      </SwipeableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  stackedFooter: { alignItems: 'flex-start', paddingBottom: spacing.xs },
  duePoints: { paddingVertical: spacing.sm },
  besideAction: { flex: 1 },
});
