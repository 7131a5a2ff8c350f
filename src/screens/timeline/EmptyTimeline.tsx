import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAddVehicle, useEditableVehicles } from '../../hooks/useEntitlement';
import { usePullToRefresh } from '../../hooks/useSync';
import { getFuelKind } from '../entries/recordKinds';

export function EmptyTimeline() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pullToRefresh = usePullToRefresh();
  const addVehicle = useAddVehicle();
  const [vehicle] = useEditableVehicles();

  const action = vehicle
    ? {
        label: t(`entries.kinds.${getFuelKind(vehicle).name}.add`),
        onPress: () => navigation.navigate('FuelForm', { vehicleId: vehicle.id }),
      }
    : { label: t('timeline.addVehicle'), onPress: addVehicle };

  return (
    <Screen
      edges={['top']}
      header={<ScreenHeader title={t('timeline.title')} />}
      pullToRefresh={pullToRefresh}
    >
      <SyncBanner />
      <EmptyState
        icon="clock-rotate-left"
        title={t('timeline.emptyTitle')}
        message={t('timeline.emptyMessage')}
        action={{ ...action, icon: 'plus' }}
      />
    </Screen>
  );
}
