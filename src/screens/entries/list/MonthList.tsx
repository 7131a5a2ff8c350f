import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, RefreshControl, type ListRenderItemInfo } from 'react-native';

import { ListGroupItem } from '../../../components/ListGroupItem';
import { useListContentStyle } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { getMonthKey } from '../../../domain/dates';
import { buildMonthList, isMonthHeader, type MonthListItem } from '../../../domain/monthList';
import type { CalendarDate } from '../../../domain/records';
import { useFormat } from '../../../hooks/useFormat';
import { usePullToRefresh } from '../../../hooks/useSync';

/** Fills the screen of a phone in the first render. */
const INITIAL_ITEM_COUNT = 12;
/** Rows stay mounted for three screens above and below the visible one. */
const WINDOW_SCREEN_COUNT = 7;

interface MonthListProps<Row> {
  /** Oldest first. */
  rows: readonly Row[];
  getId: (row: Row) => string;
  /** Must be a stable function. */
  getDate: (row: Row) => CalendarDate;
  renderRow: (row: Row) => ReactElement;
  /** The subtotal of a month. */
  sumCents?: (rows: readonly Row[]) => number;
  header?: ReactElement;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: string;
}

/** A virtualised list, newest first, with one card for each month. Pulling it syncs. */
export function MonthList<Row extends object>({
  rows,
  getId,
  getDate,
  renderRow,
  sumCents,
  header,
  scrollResetKey,
}: MonthListProps<Row>) {
  const contentStyle = useListContentStyle();
  const pullToRefresh = usePullToRefresh();
  const items = useMemo(() => buildMonthList(rows, getDate), [rows, getDate]);
  const list = useRef<FlatList<MonthListItem<Row>>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function isRowAt(index: number): boolean {
    const item = items[index];
    return item !== undefined && !isMonthHeader(item);
  }

  function renderItem({ item, index }: ListRenderItemInfo<MonthListItem<Row>>) {
    if (isMonthHeader(item)) {
      return <MonthHeader monthStart={item.monthStart} cents={sumCents?.(item.rows)} />;
    }
    return (
      <ListGroupItem isFirst={!isRowAt(index - 1)} isLast={!isRowAt(index + 1)}>
        {renderRow(item)}
      </ListGroupItem>
    );
  }

  return (
    <FlatList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (isMonthHeader(item) ? item.monthStart : getId(item))}
      ListHeaderComponent={header}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      refreshControl={<RefreshControl {...pullToRefresh} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const MonthHeader = memo(function MonthHeader(props: { monthStart: CalendarDate; cents?: number }) {
  const format = useFormat();
  return (
    <SectionHeader
      title={format.formatMonth(getMonthKey(props.monthStart))}
      value={props.cents === undefined ? undefined : format.formatMoney(props.cents)}
    />
  );
});
