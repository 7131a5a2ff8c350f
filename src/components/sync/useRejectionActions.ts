import { useTranslation } from 'react-i18next';

import { isRejectedForLackOfPro } from '../../domain/entitlement';
import type { Operation } from '../../domain/operations';
import { useIsPro, useRequirePro } from '../../hooks/useEntitlement';
import { useRecords } from '../../hooks/useRecords';
import { useTryWrite } from '../../hooks/useTryWrite';
import type { ButtonAction } from '../Button';
import { useConfirm } from '../overlay/useConfirm';

export interface RejectionActions {
  retryChanges(changes: readonly Operation[]): void;
  /** Asks first, and resolves with whether the changes were discarded. */
  discardChanges(changes: readonly Operation[]): Promise<boolean>;
  /** Defined when Pro would let the change through. The upgrade itself retries it. */
  getUpgradeAction(change: Operation): ButtonAction | undefined;
}

export function useRejectionActions(): RejectionActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const tryWrite = useTryWrite();
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const retryOperations = useRecords((state) => state.retryChanges);
  const discardOperations = useRecords((state) => state.discardChanges);

  const updateQueue = (action: (operationIds: string[]) => void, changes: readonly Operation[]) =>
    tryWrite(() => action(changes.map((change) => change.id)));

  return {
    retryChanges: (changes) => updateQueue(retryOperations, changes),
    async discardChanges(changes) {
      const hasVehicle = changes.some((change) => change.table === 'vehicles');
      const isConfirmed = await confirm({
        title: t('sync.discardDialog.title', { count: changes.length }),
        message: t(hasVehicle ? 'sync.discardDialog.vehicleMessage' : 'sync.discardDialog.message'),
        confirmLabel: t('sync.discardDialog.confirm'),
        isDestructive: true,
      });
      return isConfirmed && updateQueue(discardOperations, changes);
    },
    getUpgradeAction({ rejectionCode }) {
      if (isPro || !isRejectedForLackOfPro(rejectionCode)) return undefined;
      const reason = rejectionCode === 'PRO_REQUIRED' ? 'photos' : 'vehicleLimit';
      return { label: t('sync.upgrade'), onPress: () => requirePro(reason) };
    },
  };
}
