import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { describeImportError } from '../../../i18n/importMessages';
import { ChooseAnotherFileButton } from '../ChooseAnotherFileButton';
import { preventHyphenBreak } from '../preventHyphenBreak';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useImportFlow';

export function RefusalStep({ step, flow }: StepProps<'refusal'>) {
  const { t } = useTranslation();
  const message = describeImportError(t, step.error);
  useAnnouncement(message);
  return (
    <StepScreen flow={flow} footer={<ChooseAnotherFileButton flow={flow} />}>
      <EmptyState
        icon="triangle-exclamation"
        tone="danger"
        title={t('importing.refusalTitle')}
        message={preventHyphenBreak(message)}
      />
    </StepScreen>
  );
}
