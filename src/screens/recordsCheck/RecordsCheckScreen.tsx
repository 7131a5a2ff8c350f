import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useVehicleHistory } from '../../hooks/useRecords';
import type { RootScreenProps } from '../../navigation/routes';
import { MissingRecord } from '../entries/form/MissingRecord';
import { FindingList } from './FindingList';

export function RecordsCheckScreen({ route, navigation }: RootScreenProps<'RecordsCheck'>) {
  const { t } = useTranslation();
  const history = useVehicleHistory(route.params.vehicleId);
  if (!history) return <MissingRecord />;

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title={t('recordsCheck.title')}
          subtitle={history.vehicle.nickname}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <FindingList history={history} />
    </Screen>
  );
}
