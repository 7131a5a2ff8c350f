import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { preventHyphenBreak } from '../preventHyphenBreak';
import { StepIntro } from '../StepIntro';
import { StepScreen } from '../StepScreen';
import type { ImportFlow } from '../useImportFlow';
import { useImportWording } from '../useImportWording';

const APP_FORMATS = ['fuelio', 'fuelly', 'drivvo', 'spritmonitor', 'lubelogger'] as const;

export function PickStep({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  const { joinTexts } = useImportWording();
  const appNames = APP_FORMATS.map((format) => t(`importing.format.${format}`));
  return (
    <StepScreen
      flow={flow}
      footer={
        <Button icon="file-csv" label={t('importing.pick.choose')} onPress={flow.chooseFile} />
      }
    >
      <StepIntro
        icon="file-import"
        title={t('importing.pick.title')}
        message={t('importing.pick.message')}
      />
      <ListGroup title={t('importing.pick.sources')}>
        <ListRow
          icon="gas-pump"
          tone="fuel"
          title={t('importing.pick.apps')}
          subtitle={joinTexts(appNames)}
        />
        <ListRow
          icon="table"
          tone="modification"
          title={t('importing.pick.spreadsheet')}
          subtitle={preventHyphenBreak(t('importing.pick.spreadsheetHint'))}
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
