import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/form/FieldFrame';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { FIELD_LIMITS } from '../../domain/fieldLimits.gen';
import type { VehicleHistory } from '../../domain/records';
import { useLocale } from '../../hooks/useLanguage';
import { useVehicleHistory } from '../../hooks/useRecords';
import { useShareServiceHistory } from '../../hooks/useShareServiceHistory';
import type { RootScreenProps } from '../../navigation/routes';
import { ServiceHistoryContents } from './ServiceHistoryContents';

export function ServiceHistoryScreen({ route, navigation }: RootScreenProps<'ServiceHistory'>) {
  const history = useVehicleHistory(route.params.vehicleId);
  // When the vehicle is deleted, its tabs below this screen return to the Garage.
  return history && <ServiceHistoryForm history={history} onClose={() => navigation.goBack()} />;
}

function ServiceHistoryForm({
  history,
  onClose,
}: {
  history: VehicleHistory;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [locale, setLocale] = useState(useLocale());
  const [includesCosts, setIncludesCosts] = useState(false);
  const { status, sharePdf } = useShareServiceHistory(history);
  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('serviceHistory.title')} onClose={onClose} />}
      footer={
        <>
          {status === 'failed' && (
            <Banner isAlert tone="danger" message={t('serviceHistory.failed')} />
          )}
          <Button
            icon="share-nodes"
            label={t('serviceHistory.share')}
            isLoading={status === 'sharing'}
            onPress={() => void sharePdf(locale, includesCosts)}
          />
        </>
      }
    >
      <ServiceHistoryContents history={history} />
      <ListGroup>
        <SwitchRow
          icon="coins"
          label={t('serviceHistory.includeCosts')}
          description={t('serviceHistory.includeCostsHint')}
          value={includesCosts}
          onChange={setIncludesCosts}
        />
      </ListGroup>
      <FieldFrame label={t('serviceHistory.language')}>
        <ChipGroup
          label={t('serviceHistory.language')}
          options={FIELD_LIMITS.Locale.enum.map((value) => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={locale}
          onChange={setLocale}
        />
      </FieldFrame>
    </Screen>
  );
}
