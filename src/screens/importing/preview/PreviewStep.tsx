import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import type { ConsumptionCheck } from '../../../domain/import/plan/fills';
import { ChooseAnotherFileButton } from '../ChooseAnotherFileButton';
import { RecordCounts } from '../RecordCounts';
import { StepIntro } from '../StepIntro';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useImportFlow';
import { useImportWording } from '../useImportWording';
import { NoticeList } from './NoticeList';
import { RowErrorList } from './RowErrorList';
import { SummaryCard } from './SummaryCard';

function ConsumptionBanner({ agreedCount, comparedCount }: ConsumptionCheck) {
  const { t } = useTranslation();
  if (comparedCount === 0) return null;
  const message = t('importing.preview.figuresAgree', { agreedCount, comparedCount });
  return agreedCount === comparedCount ? (
    <Banner tone="success" icon="circle-check" message={message} />
  ) : (
    <Banner
      tone="warning"
      icon="triangle-exclamation"
      message={`${message} ${t('importing.preview.figuresDiffer')}`}
    />
  );
}

function NothingNewPreview({ step, flow }: StepProps<'preview'>) {
  const { t } = useTranslation();
  const hasDuplicates =
    step.summary.duplicateLines.length > 0 || step.summary.rowErrors.length === 0;
  return (
    <StepScreen flow={flow} footer={<ChooseAnotherFileButton flow={flow} />}>
      <StepIntro
        icon={hasDuplicates ? 'clone' : 'triangle-exclamation'}
        tone={hasDuplicates ? 'accent' : 'danger'}
        title={t('importing.preview.nothingNewTitle')}
        message={t(`importing.preview.${hasDuplicates ? 'allDuplicates' : 'noValidRows'}`)}
      />
      <RowErrorList rowErrors={step.summary.rowErrors} />
      <NoticeList {...step} />
    </StepScreen>
  );
}

export function PreviewStep({ step, flow }: StepProps<'preview'>) {
  const { t } = useTranslation();
  const { describeRecordCount } = useImportWording();
  const { recordCount, newVehicleCount, countsByTable, consumptionCheck, rowErrors } = step.summary;
  if (recordCount + newVehicleCount === 0) return <NothingNewPreview step={step} flow={flow} />;

  const saveLabel =
    recordCount === 0
      ? t('importing.preview.saveVehicles')
      : t('importing.preview.save', { records: describeRecordCount(recordCount) });
  const footer = (
    <>
      {step.hasSaveFailed && <Banner isAlert tone="danger" message={t('common.saveFailed')} />}
      <Button label={saveLabel} onPress={() => flow.confirmImport(step)} />
    </>
  );
  return (
    <StepScreen flow={flow} footer={footer}>
      <SummaryCard {...step} />
      <ConsumptionBanner {...consumptionCheck} />
      <RowErrorList rowErrors={rowErrors} />
      <RecordCounts
        title={t('importing.preview.contents')}
        counts={{ ...countsByTable, vehicles: newVehicleCount }}
      />
      <NoticeList {...step} />
    </StepScreen>
  );
}
