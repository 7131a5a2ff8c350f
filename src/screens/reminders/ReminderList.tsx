import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ListGroupItem } from '../../components/ListGroupItem';
import { ReadOnlyNotice } from '../../components/pro/ReadOnlyNotice';
import { useListContentStyle } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/sync/SyncBanner';
import type { Reminder, VehicleHistory } from '../../domain/records';
import type { OpenReminder } from '../../domain/reminders/assessment';
import { useIsVehicleReadOnly } from '../../hooks/useEntitlement';
import { useUndoableDelete } from '../../hooks/usePendingDeletions';
import { useReminderAssessment } from '../../hooks/useReminderAssessment';
import { usePullToRefresh } from '../../hooks/useSync';
import { spacing } from '../../theme';
import { CompletedReminderRow } from './CompletedReminderRow';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { ReminderCard } from './ReminderCard';
import { SuggestedReminders } from './SuggestedReminders';

type Row =
  | { kind: 'open'; key: string; openReminder: OpenReminder }
  | { kind: 'suggestions'; key: string }
  | { kind: 'completed'; key: string; reminder: Reminder };

export function ReminderList({ history }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const { vehicle } = history;
  const { open, completed } = useReminderAssessment(history);
  const isReadOnly = useIsVehicleReadOnly(vehicle.id);
  const deleteWithUndo = useUndoableDelete();
  const pullToRefresh = usePullToRefresh();
  const contentStyle = useListContentStyle();
  const needsPermission = !vehicle.archivedAt && open.some(({ reminder }) => reminder.notify);

  const rows: Row[] = [
    ...open.map((openReminder): Row => ({
      kind: 'open',
      key: openReminder.reminder.id,
      openReminder,
    })),
    { kind: 'suggestions', key: 'suggestions' },
    ...completed.map((reminder): Row => ({ kind: 'completed', key: reminder.id, reminder })),
  ];

  function createDeleteHandler({ id: recordId, vehicleId }: Reminder) {
    if (isReadOnly) return undefined;
    return () =>
      deleteWithUndo({ table: 'reminders', vehicleId, recordId, message: t('reminders.deleted') });
  }

  function renderRow(row: Row) {
    switch (row.kind) {
      case 'open':
        return (
          <View style={styles.card}>
            <ReminderCard
              openReminder={row.openReminder}
              unit={vehicle.unit}
              onDelete={createDeleteHandler(row.openReminder.reminder)}
            />
          </View>
        );
      case 'suggestions':
        return isReadOnly ? null : <SuggestedReminders history={history} />;
      case 'completed': {
        const { reminder } = row;
        const isFirst = reminder === completed[0];
        return (
          <View style={isFirst && styles.completedGroup}>
            {isFirst && <SectionHeader title={t('reminders.completed')} />}
            <ListGroupItem isFirst={isFirst} isLast={reminder === completed.at(-1)}>
              <CompletedReminderRow reminder={reminder} onDelete={createDeleteHandler(reminder)} />
            </ListGroupItem>
          </View>
        );
      }
    }
  }

  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      contentContainerStyle={contentStyle}
      refreshControl={<RefreshControl {...pullToRefresh} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncBanner />
          <ReadOnlyNotice vehicleId={vehicle.id} />
          {needsPermission && <NotificationsOffBanner />}
          {open.length + completed.length === 0 && (
            <EmptyState
              icon="bell"
              title={t('reminders.empty.title')}
              message={isReadOnly ? undefined : t('reminders.empty.message')}
            />
          )}
          {/* Gives the last notice its gap, and takes no room when there is none. */}
          <View />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  card: { marginBottom: spacing.md },
  completedGroup: { marginTop: spacing.sm },
});
