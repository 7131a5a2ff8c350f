import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVehicleHistory } from '../../hooks/useRecords';
import type { RootScreenProps } from '../../navigation/routes';
import { AddVehicleForm } from './AddVehicleForm';
import { EditVehicleForm } from './EditVehicleForm';

export function VehicleFormScreen({ route }: RootScreenProps<'VehicleForm'>) {
  const vehicleId = route.params?.vehicleId;
  const history = useVehicleHistory(vehicleId);
  if (vehicleId === undefined) return <AddVehicleForm />;
  return history ? <EditVehicleForm history={history} /> : <MissingVehicle />;
}

function MissingVehicle() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // After the user's own deletion this screen is already closing, and needs no explanation.
  const isFocused = useIsFocused();
  return (
    <Screen width="form" header={<ScreenHeader onClose={() => navigation.goBack()} />}>
      {isFocused && (
        <EmptyState
          icon="car-side"
          tone="neutral"
          title={t('vehicles.missing.title')}
          message={t('vehicles.missing.message')}
        />
      )}
    </Screen>
  );
}
