import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function RecordLinks({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListGroup title={t('overview.records')}>
      <SettingsRow
        icon="gauge-high"
        label={t('overview.odometerHistory')}
        onPress={() => navigation.navigate('OdometerHistory', { vehicleId })}
      />
      <SettingsRow
        icon="list-check"
        label={t('overview.recordsCheck')}
        onPress={() => navigation.navigate('RecordsCheck', { vehicleId })}
      />
      <SettingsRow
        icon="file-pdf"
        label={t('overview.serviceHistory')}
        onPress={() => navigation.navigate('ServiceHistory', { vehicleId })}
      />
    </ListGroup>
  );
}
