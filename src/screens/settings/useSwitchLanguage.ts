import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/useToast';
import type { Locale } from '../../domain/records';
import { useChangeLanguage } from '../../hooks/useLanguage';

/** The returned function reloads the app in `locale`, or shows a message if it cannot be saved. */
export function useSwitchLanguage(): (locale: Locale) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const changeLanguage = useChangeLanguage();

  return (locale) => {
    changeLanguage(locale).catch(() => showToast({ message: t('common.saveFailed') }));
  };
}
