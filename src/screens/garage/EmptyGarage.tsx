import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAddVehicle } from '../../hooks/useEntitlement';

export function EmptyGarage() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addVehicle = useAddVehicle();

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
