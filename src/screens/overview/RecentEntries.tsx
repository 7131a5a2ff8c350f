import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { getEntryId, listRecentEntries } from '../../domain/entries';
import type { VehicleHistory } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsVehicleReadOnly } from '../../hooks/useEntitlement';
import { useVisibleRows } from '../../hooks/usePendingDeletions';
import { EntryRow } from '../entries/EntryRow';
import { getFuelKind } from '../entries/recordKinds';

const RECENT_COUNT = 3;

export function RecentEntries({ history }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const vehicleId = history.vehicle.id;
  const isReadOnly = useIsVehicleReadOnly(vehicleId);
  const recentEntries = useMemo(() => listRecentEntries(history, RECENT_COUNT), [history]);
  const entries = useVisibleRows(recentEntries, getEntryId);

  if (recentEntries.length === 0) {
    if (isReadOnly) return null;
    const { name, icon, tone, route } = getFuelKind(history.vehicle);
    return (
      <ListGroup title={t('overview.recent')}>
        <ListRow
          icon={icon}
          tone={tone}
          title={t(`overview.firstEntry.${name}.title`)}
          subtitle={t(`overview.firstEntry.${name}.subtitle`)}
          onPress={() => navigation.navigate(route, { vehicleId })}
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
