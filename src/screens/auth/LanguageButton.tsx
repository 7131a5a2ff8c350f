import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useLocale } from '../../hooks/useLanguage';
import { useSwitchLanguage } from '../settings/useSwitchLanguage';

/** Switches to the other language, whose name it shows in that language. */
export function LanguageButton() {
  const { t } = useTranslation();
  const switchLanguage = useSwitchLanguage();
  const otherLocale = useLocale() === 'en' ? 'ar' : 'en';

  return (
    <Button
      variant="link"
      icon="language"
      label={t(`settings.languages.${otherLocale}`)}
      onPress={() => switchLanguage(otherLocale)}
    />
  );
}
