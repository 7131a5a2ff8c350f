import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { listRecentEntries, type Entry } from '../../domain/entries';
import type { VehicleHistory } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsVehicleReadOnly } from '../../hooks/useEntitlement';
import { useVisibleRows } from '../../hooks/usePendingDeletions';
import { EntryRow } from '../entries/EntryRow';

const RECENT_COUNT = 3;

const getEntryId = ({ record }: Entry) => record.id;

export function RecentEntries({ history }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: vehicleId, fuelType } = history.vehicle;
  const isReadOnly = useIsVehicleReadOnly(vehicleId);
  const recentEntries = useMemo(() => listRecentEntries(history, RECENT_COUNT), [history]);
  const entries = useVisibleRows(recentEntries, getEntryId);

  if (recentEntries.length === 0) {
    if (isReadOnly) return null;
    const isElectric = fuelType === 'electric';
    const prompt = isElectric ? 'firstCharge' : 'firstFillUp';
    return (
      <ListGroup title={t('overview.recent')}>
        <ListRow
          icon={isElectric ? 'charging-station' : 'gas-pump'}
          tone="fuel"
          title={t(`overview.${prompt}.title`)}
          subtitle={t(`overview.${prompt}.subtitle`)}
          onPress={() => navigation.navigate('FuelForm', { vehicleId })}
        />
      </ListGroup>
    );
  }

  const openTimeline = () =>
    navigation.popTo('Home', { screen: 'Timeline', params: { vehicleId } });
  return (
    <View>
      <SectionHeader
        title={t('overview.recent')}
        action={{ label: t('common.seeAll'), onPress: openTimeline }}
      />
      <ListGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.record.id} entry={entry} isMixedList />
        ))}
      </ListGroup>
    </View>
  );
}
