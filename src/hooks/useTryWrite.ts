import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlay/useToast';
import { playHaptic } from '../utils/haptics';

/** The returned function runs a write to the device, and shows a toast if it throws. */
export function useTryWrite(): (write: () => void) => boolean {
  const { t } = useTranslation();
  const showToast = useToast();
  return (write) => {
    try {
      write();
      return true;
    } catch {
      playHaptic('error');
      showToast({ message: t('common.saveFailed') });
      return false;
    }
  };
}
