import { useMemo } from 'react';
import { FlatList, RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useListContentStyle } from '../../components/Screen';
import { SyncBanner } from '../../components/sync/SyncBanner';
import type { VehicleHistory } from '../../domain/records';
import { useRecords } from '../../hooks/useRecords';
import { usePullToRefresh } from '../../hooks/useSync';
import { spacing, useLayout } from '../../theme';
import { VehicleCard } from './VehicleCard';

const THREE_COLUMN_MIN_WIDTH = 1280;
const INITIAL_ROW_COUNT = 4;
const CELL_PADDING = spacing.md / 2;

function compareArchivedLast(first: VehicleHistory, second: VehicleHistory): number {
  return Number(Boolean(first.vehicle.archivedAt)) - Number(Boolean(second.vehicle.archivedAt));
}

function useColumnCount(): number {
  const { hasColumns } = useLayout();
  const { width } = useWindowDimensions();
  if (!hasColumns) return 1;
  return width >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;
}

export function VehicleGrid() {
  const histories = useRecords((state) => state.histories);
  const sortedHistories = useMemo(
    () => [...histories.values()].sort(compareArchivedLast),
    [histories],
  );
  const columnCount = useColumnCount();
  const contentStyle = useListContentStyle();
  const pullToRefresh = usePullToRefresh();

  return (
    <FlatList
      // A list cannot change its column count while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={sortedHistories}
      keyExtractor={({ vehicle }) => vehicle.id}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <VehicleCard history={item} />
        </View>
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={<SyncBanner style={styles.cell} />}
      refreshControl={<RefreshControl {...pullToRefresh} />}
      contentContainerStyle={[
        contentStyle,
        { paddingHorizontal: contentStyle.paddingHorizontal - CELL_PADDING },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
});
