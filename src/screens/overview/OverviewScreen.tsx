import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ReadOnlyNotice } from '../../components/pro/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useVehicleHistory } from '../../hooks/useRecords';
import { usePullToRefresh } from '../../hooks/useSync';
import type { VehicleTabProps } from '../../navigation/routes';
import { OverviewCards } from './OverviewCards';

export function OverviewScreen({ vehicleId }: VehicleTabProps) {
  const { t } = useTranslation();
  const history = useVehicleHistory(vehicleId);
  const pullToRefresh = usePullToRefresh();
  if (!history) return null;

  return (
    <Screen edges={[]} width="wide" pullToRefresh={pullToRefresh}>
      <SyncBanner />
      <RejectionNotice recordId={vehicleId} />
      <ReadOnlyNotice vehicleId={vehicleId} />
      {history.vehicle.archivedAt !== undefined && (
        <Banner icon="box-archive" message={t('overview.archivedNotice')} />
      )}
      <OverviewCards history={history} />
    </Screen>
  );
}
