import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useConfirm } from '../../../components/overlay/useConfirm';
import { useToast } from '../../../components/overlay/useToast';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { listUndoDeletions } from '../../../domain/import/plan/changes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSaveChanges } from '../../../hooks/useRecords';
import { useLayout } from '../../../theme';
import { playHaptic } from '../../../utils/haptics';
import { StepIntro } from '../StepIntro';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useImportFlow';
import { useImportWording } from '../useImportWording';

export function ResultStep({ step: { plans, summary }, flow }: StepProps<'result'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveChanges = useSaveChanges();
  const confirm = useConfirm();
  const showToast = useToast();
  const { describeRecordCount } = useImportWording();
  const { isCompact } = useLayout();
  const [hasUndoFailed, setHasUndoFailed] = useState(false);
  useAnnouncement(t('importing.result.title'));

  async function undoImport(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('importing.result.undoTitle'),
      message: t('importing.result.undoMessage'),
      confirmLabel: t('importing.result.undoConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      saveChanges(listUndoDeletions(plans));
    } catch {
      setHasUndoFailed(true);
      return;
    }
    playHaptic('delete');
    showToast({ message: t('importing.result.undone') });
    flow.restart();
  }

  const filledPlans = plans.filter(({ records }) => records.length > 0);
  const undoButton = (
    <Button
      variant="secondary"
      icon="rotate-left"
      label={t('importing.result.undo')}
      onPress={() => void undoImport()}
    />
  );
  const footer = (
    <>
      {hasUndoFailed && <Banner isAlert tone="danger" message={t('common.saveFailed')} />}
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      {!isCompact && undoButton}
    </>
  );
  return (
    <StepScreen flow={flow} footer={footer}>
      <StepIntro
        icon="check"
        tone="success"
        title={t('importing.result.title')}
        message={t('importing.result.message', {
          records: describeRecordCount(summary.recordCount),
        })}
      />
      {filledPlans.length > 0 && (
        <ListGroup title={t('importing.result.check')}>
          {filledPlans.map(({ vehicle: { id, nickname } }) => (
            <ListRow
              key={id}
              icon="list-check"
              title={nickname}
              subtitle={t('importing.result.checkHint')}
              detail={!isCompact && <Icon name="chevron-right" size={13} color="textSecondary" />}
              accessibilityLabel={t('importing.result.checkVehicle', { nickname })}
              onPress={() => navigation.navigate('RecordsCheck', { vehicleId: id })}
            />
          ))}
        </ListGroup>
      )}
      {isCompact && undoButton}
    </StepScreen>
  );
}
