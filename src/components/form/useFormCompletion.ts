import { useRef, useState } from 'react';

import { playHaptic } from '../../utils/haptics';

/** Writes the form's change. Returning false keeps the form open; throwing shows a message. */
export type FormWrite = () => boolean | void | Promise<boolean | void>;

/** Runs one save or deletion at a time, and none after one has succeeded. */
export function useFormCompletion() {
  const isRunning = useRef(false);
  const isCompleted = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function completeForm(event: 'save' | 'delete', write: FormWrite, close: () => void) {
    if (isRunning.current || isCompleted.current) return;
    isRunning.current = true;
    setHasFailed(false);
    try {
      isCompleted.current = (await write()) !== false;
    } catch {
      setHasFailed(true);
      playHaptic('error');
    }
    isRunning.current = false;
    if (isCompleted.current) {
      playHaptic(event);
      close();
    }
  }

  return { completeForm, isCompleted, hasFailed };
}
