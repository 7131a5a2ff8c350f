import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ReadOnlyNotice } from '../../components/pro/ReadOnlyNotice';
import { useListContentStyle } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { VehicleHistory } from '../../domain/records';
import { checkRecords, getFindingRecord, type Finding } from '../../domain/recordsCheck/findings';
import { useDismissedFindings } from '../../hooks/useDismissedFindings';
import { useVisibleRows } from '../../hooks/usePendingDeletions';
import { useTryWrite } from '../../hooks/useTryWrite';
import { spacing } from '../../theme';
import { FindingCard } from './FindingCard';

const CARD_HEIGHT = 180;
const NO_FINDINGS: readonly Finding[] = [];

const getRecordId = (finding: Finding) => getFindingRecord(finding).recordId;

export function FindingList({ history }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const tryWrite = useTryWrite();
  const { dismissedIds, saveDismissedIds } = useDismissedFindings(history.vehicle.id);
  // The check reads every record, so it runs after the frame that answers a tap.
  const checkedHistory = useDeferredValue(history);
  const findings = useVisibleRows(
    dismissedIds ? checkRecords(checkedHistory) : NO_FINDINGS,
    getRecordId,
  );

  if (!dismissedIds) {
    return (
      <View style={contentStyle}>
        <Skeleton heights={[CARD_HEIGHT, CARD_HEIGHT]} />
      </View>
    );
  }

  const activeFindings = findings.filter(({ id }) => !dismissedIds.includes(id));
  const dismissedCount = findings.length - activeFindings.length;
  const restoreButton =
    dismissedCount > 0 ? (
      <Button
        variant="link"
        label={t('recordsCheck.restoreDismissed', { count: dismissedCount })}
        onPress={() => tryWrite(() => saveDismissedIds([]))}
      />
    ) : null;
  return (
    <FlatList
      data={activeFindings}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.card}>
          <FindingCard
            finding={item}
            history={history}
            onDismiss={() => tryWrite(() => saveDismissedIds([...dismissedIds, item.id]))}
          />
        </View>
      )}
      contentContainerStyle={[contentStyle, styles.content]}
      ListHeaderComponent={
        activeFindings.length > 0 ? (
          <View style={styles.header}>
            <ReadOnlyNotice vehicleId={history.vehicle.id} />
            <Text color="textSecondary">
              {t('recordsCheck.summary', { count: activeFindings.length })}
            </Text>
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="circle-check"
          tone="success"
          title={t(dismissedCount > 0 ? 'recordsCheck.clean.reviewed' : 'recordsCheck.clean.title')}
          message={t('recordsCheck.clean.message')}
        >
          {restoreButton}
        </EmptyState>
      }
      ListFooterComponent={activeFindings.length > 0 ? restoreButton : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  card: { marginBottom: spacing.md },
});
