import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ProLockedState } from '../../components/pro/ProLockedState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useAddVehicle, useIsPro } from '../../hooks/useEntitlement';
import { useRecords, useVehicleHistory, useVehicles } from '../../hooks/useRecords';
import { usePullToRefresh } from '../../hooks/useSync';
import { AnalyticsPreview } from './AnalyticsPreview';
import { AnalyticsReportView } from './AnalyticsReportView';
import { VehiclePicker } from './VehiclePicker';

export function AnalyticsScreen() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const addVehicle = useAddVehicle();
  const pullToRefresh = usePullToRefresh();
  const vehicles = useVehicles();
  const allHistories = useRecords((state) => state.histories);
  const [vehicleId, setVehicleId] = useState<string>();
  const selectedHistory = useVehicleHistory(vehicleId);
  const histories = useMemo(
    () => (selectedHistory ? [selectedHistory] : [...allHistories.values()]),
    [selectedHistory, allHistories],
  );
  const hasVehicles = vehicles.length > 0;

  return (
    <Screen
      edges={['top']}
      width="wide"
      pullToRefresh={pullToRefresh}
      header={
        <ScreenHeader title={t('analytics.title')}>
          {isPro && vehicles.length > 1 && (
            <VehiclePicker
              vehicles={vehicles}
              selectedVehicle={selectedHistory?.vehicle}
              onSelect={setVehicleId}
            />
          )}
        </ScreenHeader>
      }
    >
      <SyncBanner />
      {!isPro && <ProLockedState reason="analytics" preview={<AnalyticsPreview />} />}
      {isPro && hasVehicles && <AnalyticsReportView histories={histories} />}
      {isPro && !hasVehicles && (
        <EmptyState
          icon="chart-simple"
          title={t('analytics.empty.noVehiclesTitle')}
          message={t('analytics.empty.noVehiclesMessage')}
          action={{ label: t('vehicles.add'), onPress: addVehicle }}
        />
      )}
    </Screen>
  );
}
