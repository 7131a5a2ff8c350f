import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import type { ImportProgress } from '../importSteps';
import { StepScreen } from '../StepScreen';
import type { ImportFlow } from '../useImportFlow';

export function ProgressStep({ progress, flow }: { progress: ImportProgress; flow: ImportFlow }) {
  const { t } = useTranslation();
  const title = t(`importing.progress.${progress.stage}`);
  return (
    <StepScreen flow={flow}>
      <EmptyState icon="file-import" title={title}>
        <ProgressBar progress={progress.fraction} label={title} />
      </EmptyState>
    </StepScreen>
  );
}
