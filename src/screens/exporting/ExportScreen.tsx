import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ProLockedState } from '../../components/pro/ProLockedState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAddVehicle, useIsPro } from '../../hooks/useEntitlement';
import { useRecords } from '../../hooks/useRecords';
import { ExportContent } from './ExportContent';

export function ExportScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const addVehicle = useAddVehicle();
  const histories = useRecords((state) => state.histories);

  const header = <ScreenHeader title={t('exporting.title')} onClose={() => navigation.goBack()} />;
  if (isPro && histories.size > 0) return <ExportContent header={header} histories={histories} />;
  return (
    <Screen width="form" header={header}>
      {isPro ? (
        <EmptyState
          icon="file-csv"
          title={t('exporting.empty.title')}
          message={t('exporting.empty.message')}
          action={{ label: t('vehicles.add'), onPress: addVehicle }}
        />
      ) : (
        <ProLockedState reason="export" />
      )}
    </Screen>
  );
}
