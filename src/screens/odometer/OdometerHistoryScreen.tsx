import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAddButton } from '../../components/FloatingAddButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { listOdometerRows, type OdometerHistoryRow } from '../../domain/odometerHistory';
import type { VehicleHistory } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsVehicleReadOnly } from '../../hooks/useEntitlement';
import { useVisibleRows } from '../../hooks/usePendingDeletions';
import { useVehicleHistory } from '../../hooks/useRecords';
import type { RootScreenProps } from '../../navigation/routes';
import { MissingRecord } from '../entries/form/MissingRecord';
import { ListHeader } from '../entries/list/ListHeader';
import { MonthList } from '../entries/list/MonthList';
import { CurrentOdometerCard } from './CurrentOdometerCard';
import { OdometerRow } from './OdometerRow';

const getRowId = ({ point }: OdometerHistoryRow) => point.recordId;
const getRowDate = ({ point }: OdometerHistoryRow) => point.date;

export function OdometerHistoryScreen({ route }: RootScreenProps<'OdometerHistory'>) {
  const history = useVehicleHistory(route.params.vehicleId);
  return history ? <OdometerHistory history={history} /> : <MissingRecord />;
}

function OdometerHistory({ history }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { vehicle } = history;
  const isReadOnly = useIsVehicleReadOnly(vehicle.id);
  const allRows = useMemo(() => listOdometerRows(history), [history]);
  const rows = useVisibleRows(allRows, getRowId);

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title={t('odometer.historyTitle')}
          subtitle={vehicle.nickname}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <MonthList
        rows={rows}
        getId={getRowId}
        getDate={getRowDate}
        renderRow={(row) => <OdometerRow row={row} vehicle={vehicle} />}
        header={
          <ListHeader vehicleId={vehicle.id}>
            <CurrentOdometerCard history={history} />
          </ListHeader>
        }
      />
      {!isReadOnly && (
        <FloatingAddButton
          label={t('entries.kinds.reading.add')}
          onPress={() => navigation.navigate('OdometerForm', { vehicleId: vehicle.id })}
        />
      )}
    </Screen>
  );
}
