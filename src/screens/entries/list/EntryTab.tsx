import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { FloatingAddButton } from '../../../components/FloatingAddButton';
import { Screen } from '../../../components/Screen';
import { listEntries } from '../../../domain/entries';
import type { EntryTable, VehicleHistory } from '../../../domain/records';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsVehicleReadOnly } from '../../../hooks/useEntitlement';
import { useVisibleRows } from '../../../hooks/usePendingDeletions';
import { useVehicleHistory } from '../../../hooks/useRecords';
import { usePullToRefresh } from '../../../hooks/useSync';
import { getRecordKind } from '../recordKinds';
import { CostStats } from './CostStats';
import { EntryList } from './EntryList';
import { FuelStats } from './FuelStats';
import { ListHeader } from './ListHeader';

const getRecordId = ({ id }: { id: string }) => id;

/** The vehicle tab that lists one kind of entry. */
export function EntryTab({ vehicleId, table }: { vehicleId: string; table: EntryTable }) {
  const history = useVehicleHistory(vehicleId);
  return history ? <EntryTabContent history={history} table={table} /> : null;
}

function EntryTabContent({ history, table }: { history: VehicleHistory; table: EntryTable }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pullToRefresh = usePullToRefresh();
  const vehicleId = history.vehicle.id;
  const isReadOnly = useIsVehicleReadOnly(vehicleId);
  const visibleHistory = { ...history, [table]: useVisibleRows(history[table], getRecordId) };
  const entries = listEntries(visibleHistory, table);

  const { name, icon, tone, route } = getRecordKind(table, history.vehicle);
  const addAction = {
    label: t(`entries.kinds.${name}.add`),
    onPress: () => navigation.navigate(route, { vehicleId }),
  };

  if (entries.length === 0) {
    return (
      <Screen edges={[]} pullToRefresh={pullToRefresh}>
        <ListHeader vehicleId={vehicleId} />
        <EmptyState
          icon={icon}
          tone={tone}
          title={t(`entries.kinds.${name}.emptyTitle`)}
          message={isReadOnly ? undefined : t(`entries.kinds.${name}.emptyMessage`)}
          action={isReadOnly ? undefined : { ...addAction, icon: 'plus' }}
        />
      </Screen>
    );
  }

  const header = (
    <ListHeader vehicleId={vehicleId}>
      {table === 'fuelEntries' ? (
        <FuelStats history={visibleHistory} />
      ) : (
        <CostStats history={visibleHistory} table={table} />
      )}
    </ListHeader>
  );
  return (
    <Screen edges={[]} layout="fixed">
      <EntryList entries={entries} header={header} />
      {!isReadOnly && <FloatingAddButton {...addAction} />}
    </Screen>
  );
}
