import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlay/useToast';
import { useServices } from './useServices';

/** Returns a function that opens a page outside the app, and says so when the device cannot. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();
  return (url) => {
    links.openUrl(url).catch(() => showToast({ message: t('paywall.linkFailed') }));
  };
}
