import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { hasEntries } from '../../domain/entries';
import { useRecords, useVehicles } from '../../hooks/useRecords';
import type { HomeTabParams } from '../../navigation/routes';
import { spacing } from '../../theme';
import { EntryList } from '../entries/list/EntryList';
import { EmptyTimeline } from './EmptyTimeline';
import { TimelineFilters } from './TimelineFilters';
import { useTimelineEntries, type TimelineFilter } from './useTimelineEntries';

export function TimelineScreen({ route }: BottomTabScreenProps<HomeTabParams, 'Timeline'>) {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const hasAnyEntries = useRecords(({ histories }) => [...histories.values()].some(hasEntries));
  const [filter, setFilter] = useTimelineFilter(route.params);
  // The list keeps its props while a key is echoed, and follows in a render that yields to input.
  const listFilter = useDeferredValue(filter);
  const entries = useTimelineEntries(listFilter);

  if (!hasAnyEntries) return <EmptyTimeline />;

  const header = (
    <>
      <ScreenHeader title={t('timeline.title')} />
      <TimelineFilters
        vehicles={vehicles}
        filter={filter}
        onChange={(change) => setFilter({ ...filter, ...change })}
      />
    </>
  );
  return (
    <Screen edges={['top']} header={header} layout={entries.length > 0 ? 'fixed' : 'keyboard'}>
      {entries.length > 0 ? (
        <EntryList
          scrollResetKey={JSON.stringify(listFilter)}
          entries={entries}
          header={listHeader}
          isMixedList
          showsVehicleName={vehicles.length > 1 && listFilter.vehicleId === undefined}
        />
      ) : (
        <EmptyState
          icon="magnifying-glass"
          tone="neutral"
          title={t('timeline.noMatchesTitle')}
          message={t('timeline.noMatchesMessage')}
          action={{ label: t('timeline.clearFilters'), onPress: () => setFilter({ query: '' }) }}
        />
      )}
    </Screen>
  );
}

/** Navigating here with a vehicle resets the filter to it. A deleted vehicle selects all. */
function useTimelineFilter(params: HomeTabParams['Timeline']) {
  const vehicles = useVehicles();
  const [filter, setFilter] = useState<TimelineFilter>({ query: '', ...params });
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.vehicleId) setFilter({ query: '', vehicleId: params.vehicleId });
  }
  const validFilter = useMemo(
    () => ({ ...filter, vehicleId: vehicles.find(({ id }) => id === filter.vehicleId)?.id }),
    [filter, vehicles],
  );
  return [validFilter, setFilter] as const;
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm },
});

const listHeader = <SyncBanner style={styles.banner} />;
