import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAddVehicle } from '../../hooks/useEntitlement';
import { useSync } from '../../hooks/useSync';

const CARD_HEIGHT = 236;

/** Before the first sync, having no vehicles on the device does not mean that the account has none. */
export function EmptyGarage() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addVehicle = useAddVehicle();
  const hasCompletedFirstSync = useSync((state) => state.hasCompletedFirstSync);
  const isSyncBlocked = useSync((state) => state.isOffline || state.failureSource !== undefined);
  const requestSync = useSync((state) => state.requestSync);

  if (!hasCompletedFirstSync) {
    return isSyncBlocked ? (
      <ErrorState
        title={t('garage.notLoaded.title')}
        message={t('garage.notLoaded.message')}
        onRetry={() => void requestSync()}
      />
    ) : (
      <Skeleton heights={[CARD_HEIGHT, CARD_HEIGHT]} />
    );
  }
  return (
    <>
      <SyncBanner />
      <EmptyState
        icon="car-side"
        title={t('garage.empty.title')}
        message={t('garage.empty.message')}
        action={{ label: t('garage.addVehicle'), onPress: addVehicle }}
        secondaryAction={{
          label: t('garage.empty.import'),
          icon: 'file-import',
          onPress: () => navigation.navigate('Import'),
        }}
      />
    </>
  );
}
