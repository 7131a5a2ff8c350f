import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlay/useToast';
import type { RecordChange } from '../domain/records';
import { playHaptic } from '../utils/haptics';
import { useSaveChanges } from './useRecords';

interface UndoableSave {
  changes: readonly RecordChange[];
  undoChanges: readonly RecordChange[];
  /** Shown beside Undo. */
  message: string;
}

/** For a save outside a form. A toast offers Undo, or reports that the write failed. */
export function useSaveWithUndo(): (save: UndoableSave) => boolean {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveChanges = useSaveChanges();

  function trySave(changes: readonly RecordChange[]): boolean {
    try {
      saveChanges(changes);
      return true;
    } catch {
      playHaptic('error');
      showToast({ message: t('common.saveFailed') });
      return false;
    }
  }

  return ({ changes, undoChanges, message }) => {
    if (!trySave(changes)) return false;
    playHaptic('save');
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => trySave(undoChanges) },
    });
    return true;
  };
}
