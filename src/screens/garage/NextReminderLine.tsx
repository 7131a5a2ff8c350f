import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { DistanceUnit } from '../../domain/records';
import type { OpenReminder } from '../../domain/reminders/assessment';
import { spacing, useLayout } from '../../theme';
import { STATUS_TONES } from '../reminders/reminderAppearance';
import { useReminderText } from '../reminders/useReminderText';

/** The status wraps to a second line when it would leave the title less than this. */
const MIN_TITLE_WIDTH = 88;

interface NextReminderLineProps {
  next: OpenReminder | undefined;
  unit: DistanceUnit;
}

/** Has its own status colour, since one overdue reminder still leaves the health badge at Good. */
export function NextReminderLine({ next, unit }: NextReminderLineProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { describeUrgency } = useReminderText(unit);
  const status = next?.nearest.status ?? 'upcoming';
  const color = status === 'upcoming' ? 'textSecondary' : STATUS_TONES[status];

  return (
    <View style={styles.line}>
      <Icon name={next ? 'bell' : 'bell-slash'} size={14} color={color} />
      <View style={[styles.texts, !isCompact && styles.sideBySide]}>
        <Text
          color={next ? 'text' : 'textSecondary'}
          numberOfLines={isCompact ? 3 : 1}
          style={!isCompact && styles.title}
        >
          {next?.reminder.title ?? t('garage.noReminders')}
        </Text>
        {next && (
          <Text variant="label" color={color}>
            {describeUrgency(next.nearest)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH },
});
