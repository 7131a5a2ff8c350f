import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlay/useToast';
import type { RecordChange } from '../domain/records';
import { playHaptic } from '../utils/haptics';
import { useSaveChanges } from './useRecords';
import { useTryWrite } from './useTryWrite';

interface UndoableSave {
  changes: readonly RecordChange[];
  undoChanges: readonly RecordChange[];
  /** Shown beside Undo. */
  message: string;
}

/** The returned function shows a toast whose Undo saves `undoChanges`. */
export function useUndoOffer(): (message: string, undoChanges: readonly RecordChange[]) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveChanges = useSaveChanges();
  const tryWrite = useTryWrite();
  return (message, undoChanges) => {
    const onPress = () => tryWrite(() => saveChanges(undoChanges));
    showToast({ message, action: { label: t('common.undo'), onPress } });
  };
}

/** For a save outside a form. A toast offers Undo, or reports that the write failed. */
export function useSaveWithUndo(): (save: UndoableSave) => void {
  const saveChanges = useSaveChanges();
  const tryWrite = useTryWrite();
  const offerUndo = useUndoOffer();
  return ({ changes, undoChanges, message }) => {
    if (!tryWrite(() => saveChanges(changes))) return;
    playHaptic('save');
    offerUndo(message, undoChanges);
  };
}
