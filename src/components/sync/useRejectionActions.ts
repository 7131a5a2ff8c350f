import { useTranslation } from 'react-i18next';

import type { Operation } from '../../domain/operations';
import { useRecords } from '../../hooks/useRecords';
import { useConfirm } from '../overlay/useConfirm';
import { useToast } from '../overlay/useToast';

export interface RejectionActions {
  retry(changes: readonly Operation[]): void;
  /** Asks first, and resolves with whether the changes were discarded. */
  discard(changes: readonly Operation[]): Promise<boolean>;
}

export function useRejectionActions(): RejectionActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const retryChanges = useRecords((state) => state.retryChanges);
  const discardChanges = useRecords((state) => state.discardChanges);

  function updateQueue(action: (operationIds: string[]) => void, changes: readonly Operation[]) {
    try {
      action(changes.map((change) => change.id));
      return true;
    } catch {
      showToast({ message: t('common.saveFailed') });
      return false;
    }
  }

  return {
    retry: (changes) => updateQueue(retryChanges, changes),
    async discard(changes) {
      const hasVehicle = changes.some((change) => change.table === 'vehicles');
      const isConfirmed = await confirm({
        title: t('sync.discardDialog.title', { count: changes.length }),
        message: t(hasVehicle ? 'sync.discardDialog.vehicleMessage' : 'sync.discardDialog.message'),
        confirmLabel: t('sync.discard'),
        isDestructive: true,
      });
      return isConfirmed && updateQueue(discardChanges, changes);
    },
  };
}
