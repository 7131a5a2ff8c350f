import type { EditableSettings } from '../../domain/settings';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useTryWrite } from '../../hooks/useTryWrite';

/** The returned function reports whether the changes were saved, and shows a message if not. */
export function useSaveSettings(): (changes: Partial<EditableSettings>) => boolean {
  const tryWrite = useTryWrite();
  const updateSettings = useUpdateSettings();
  return (changes) => tryWrite(() => updateSettings(changes));
}
