import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { VehicleHistory } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReminderAssessment } from '../../hooks/useReminderAssessment';
import { spacing } from '../../theme';
import { ReminderStatusRow } from './ReminderStatusRow';

interface ReminderSummaryProps {
  history: VehicleHistory;
  reminderId: string;
  /** The actions replace the current form, whose values a completion makes obsolete. */
  hasActions?: boolean;
}

/** The state of an open reminder, at the top of a form. Renders nothing for a done one. */
export function ReminderSummary({ history, reminderId, hasActions = false }: ReminderSummaryProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { open } = useReminderAssessment(history);
  const openReminder = open.find(({ reminder }) => reminder.id === reminderId);
  if (!openReminder) return null;

  const params = { vehicleId: history.vehicle.id, reminderId };
  return (
    <Card isPadded={false}>
      <ReminderStatusRow openReminder={openReminder} unit={history.vehicle.unit} />
      {hasActions && (
        <View style={styles.actions}>
          <Button
            variant="tinted"
            label={t('reminders.action.markDone')}
            onPress={() => navigation.replace('CompleteReminder', params)}
            style={styles.action}
          />
          <Button
            variant="tinted"
            label={t('reminders.action.logService')}
            onPress={() => navigation.replace('ServiceForm', params)}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  action: { flexGrow: 1, flexShrink: 1 },
});
