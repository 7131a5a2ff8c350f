import { useCallback, useEffect, useId, useRef } from 'react';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { useOverlayHost } from './overlayContext';

/**
 * Returns a function that shows a dialog and resolves with the answer. A dialog that is dismissed,
 * or replaced by a second call, resolves with false.
 */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { setLayer, removeLayer } = useOverlayHost();
  const id = useId();
  const cancelOpenDialog = useRef<() => void>(undefined);

  useEffect(() => () => cancelOpenDialog.current?.(), []);

  return useCallback(
    (options) =>
      new Promise((resolve) => {
        function handleAnswer(isConfirmed: boolean) {
          cancelOpenDialog.current = undefined;
          removeLayer(id);
          resolve(isConfirmed);
        }
        cancelOpenDialog.current?.();
        cancelOpenDialog.current = () => handleAnswer(false);
        setLayer(id, <ConfirmDialog {...options} onAnswer={handleAnswer} />);
      }),
    [setLayer, removeLayer, id],
  );
}
