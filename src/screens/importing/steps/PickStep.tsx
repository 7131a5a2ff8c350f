import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { StepScreen } from '../StepScreen';
import type { ImportFlow } from '../useImportFlow';

const APP_FORMATS = ['fuelio', 'fuelly', 'drivvo', 'spritmonitor', 'lubelogger'] as const;

export function PickStep({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  const appNames = APP_FORMATS.map((format) => t(`importing.format.${format}`));
  return (
    <StepScreen
      flow={flow}
      footer={
        <Button icon="file-csv" label={t('importing.pick.choose')} onPress={flow.chooseFile} />
      }
    >
      <EmptyState
        icon="file-import"
        title={t('importing.pick.title')}
        message={t('importing.pick.message')}
      />
      <ListGroup title={t('importing.pick.sources')}>
        <ListRow
          icon="gas-pump"
          tone="fuel"
          title={t('importing.pick.apps')}
          subtitle={appNames.join(t('importing.listSeparator'))}
        />
        <ListRow
          icon="table"
          tone="modification"
          title={t('importing.pick.spreadsheet')}
          subtitle={t('importing.pick.spreadsheetHint')}
        />
        <ListRow
          icon="file-export"
          tone="service"
          title={t('importing.pick.sijil')}
          subtitle={t('importing.pick.sijilHint')}
        />
      </ListGroup>
    </StepScreen>
  );
}
