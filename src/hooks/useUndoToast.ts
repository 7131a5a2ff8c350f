import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlay/useToast';
import { usePendingDeletions } from './usePendingDeletions';

/** Offers Undo for the latest pending deletion, and reports one that could not be saved. */
export function useUndoToast(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const deletion = usePendingDeletions((state) => state.deletions.at(-1));
  const undoDeletion = usePendingDeletions((state) => state.undoDeletion);
  const failedDeletion = usePendingDeletions((state) => state.failedDeletion);

  useEffect(() => {
    if (!deletion) return undefined;
    return showToast({
      message: deletion.message,
      action: { label: t('common.undo'), onPress: () => undoDeletion(deletion) },
    });
  }, [deletion, showToast, t, undoDeletion]);

  useEffect(() => {
    if (!failedDeletion) return undefined;
    return showToast({ message: t('entries.deleteFailed') });
  }, [failedDeletion, showToast, t]);
}
