import { useUndoToast } from '../hooks/useUndoToast';

/** Runs the hooks that belong to no screen, without re-rendering the navigator. */
export function UserEffects() {
  useUndoToast();
  return null;
}
