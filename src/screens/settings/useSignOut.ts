import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/overlay/useConfirm';
import { usePendingDeletions } from '../../hooks/usePendingDeletions';
import { usePendingPhotoCount } from '../../hooks/usePhotos';
import { useSession } from '../../hooks/useSession';
import { useSync } from '../../hooks/useSync';

/** The returned function signs out, and asks first when that would lose unsynced work. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOut = useSession((state) => state.signOut);
  const changeCount = useSync((state) => state.pendingCount + state.rejectedCount);
  const deletionCount = usePendingDeletions((state) => state.deletions.length);
  const hasUnsyncedWork = changeCount + deletionCount + usePendingPhotoCount() > 0;

  async function confirmAndSignOut() {
    const isConfirmed =
      !hasUnsyncedWork ||
      (await confirm({
        title: t('settings.signOutDialog.title'),
        message: t('settings.signOutDialog.message'),
        confirmLabel: t('settings.signOutDialog.confirm'),
        cancelLabel: t('settings.signOutDialog.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) await signOut();
  }

  return () => void confirmAndSignOut();
}
