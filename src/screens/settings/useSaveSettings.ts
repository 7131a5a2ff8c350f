import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/useToast';
import type { EditableSettings } from '../../domain/settings';
import { useUpdateSettings } from '../../hooks/useSettings';

/** The returned function reports whether the changes were saved, and shows a message if not. */
export function useSaveSettings(): (changes: Partial<EditableSettings>) => boolean {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateSettings = useUpdateSettings();

  return (changes) => {
    try {
      updateSettings(changes);
      return true;
    } catch {
      showToast({ message: t('common.saveFailed') });
      return false;
    }
  };
}
