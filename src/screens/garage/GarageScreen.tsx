import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAddVehicle } from '../../hooks/useEntitlement';
import { useRecords } from '../../hooks/useRecords';
import { usePullToRefresh } from '../../hooks/useSync';
import { EmptyGarage } from './EmptyGarage';
import { VehicleGrid } from './VehicleGrid';

export function GarageScreen() {
  const { t } = useTranslation();
  const addVehicle = useAddVehicle();
  const pullToRefresh = usePullToRefresh();
  const hasVehicles = useRecords((state) => state.vehicles.length > 0);

  return (
    <Screen
      edges={['top']}
      width="wide"
      layout={hasVehicles ? 'fixed' : 'scroll'}
      pullToRefresh={pullToRefresh}
      header={
        <ScreenHeader title={t('garage.title')}>
          {hasVehicles && (
            <Button
              variant="link"
              icon="plus"
              label={t('garage.addVehicle')}
              onPress={addVehicle}
            />
          )}
        </ScreenHeader>
      }
    >
      {hasVehicles ? <VehicleGrid /> : <EmptyGarage />}
    </Screen>
  );
}
