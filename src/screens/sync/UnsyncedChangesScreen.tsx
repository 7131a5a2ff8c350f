import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroupItem } from '../../components/ListGroupItem';
import { Screen, useListContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useRejectionActions } from '../../components/sync/useRejectionActions';
import { isRejected, type Operation } from '../../domain/operations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { usePullToRefresh, useSync } from '../../hooks/useSync';
import { spacing, useLayout } from '../../theme';
import { SyncStatusCard } from './SyncStatusCard';
import { UnsyncedChangeRow } from './UnsyncedChangeRow';

export function UnsyncedChangesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const contentStyle = useListContentStyle();
  const pullToRefresh = usePullToRefresh();
  const { isCompact } = useLayout();
  const isInterrupted = useSync((state) => state.isOffline || state.failureSource !== undefined);
  const actions = useRejectionActions();
  const changes = useRecords((state) => state.unsyncedChanges);
  const { rejected, pending, rows } = useMemo(() => groupChanges(changes), [changes]);

  function renderRow({ item: change }: { item: Operation }) {
    const sectionName = isRejected(change) ? 'rejected' : 'pending';
    const section = isRejected(change) ? rejected : pending;
    const isFirst = change === section[0];
    return (
      <>
        {isFirst && (
          <SectionHeader
            title={t(`sync.sections.${sectionName}`)}
            value={format.formatNumber(section.length)}
          />
        )}
        <ListGroupItem isFirst={isFirst} isLast={change === section.at(-1)}>
          <UnsyncedChangeRow change={change} actions={actions} />
        </ListGroupItem>
      </>
    );
  }

  const header = <ScreenHeader title={t('sync.title')} onBack={navigation.goBack} />;
  if (rows.length === 0) {
    return (
      <Screen header={header} pullToRefresh={pullToRefresh}>
        <SyncStatusCard />
        <EmptyState
          icon="circle-check"
          tone={isInterrupted ? 'neutral' : 'success'}
          title={t(isInterrupted ? 'sync.empty.interruptedTitle' : 'sync.empty.title')}
          message={t('sync.empty.message')}
        />
      </Screen>
    );
  }

  const bulkButtons = rejected.length > 1 && (
    <View style={isCompact ? styles.stackedButtons : styles.buttons}>
      <Button
        variant="secondary"
        label={t('sync.discardAll')}
        onPress={() => void actions.discardChanges(rejected)}
        style={!isCompact && styles.button}
      />
      <Button
        label={t('sync.retryAll')}
        onPress={() => actions.retryChanges(rejected)}
        style={!isCompact && styles.button}
      />
    </View>
  );

  return (
    <Screen layout="fixed" header={header} footer={!isCompact && bulkButtons}>
      <FlatList
        data={rows}
        keyExtractor={(change) => change.record.id}
        renderItem={renderRow}
        ListHeaderComponent={SyncStatusCard}
        ListHeaderComponentStyle={styles.status}
        ListFooterComponent={isCompact && bulkButtons ? bulkButtons : null}
        contentContainerStyle={contentStyle}
        refreshControl={<RefreshControl {...pullToRefresh} />}
      />
    </Screen>
  );
}

function groupChanges(changes: readonly Operation[]) {
  const rejected = changes.filter(isRejected);
  const pending = changes.filter((change) => !isRejected(change));
  return { rejected, pending, rows: rejected.concat(pending) };
}

const styles = StyleSheet.create({
  status: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  stackedButtons: { gap: spacing.sm, marginTop: spacing.lg },
  button: { flex: 1 },
});
