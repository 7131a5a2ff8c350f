import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { FIELD_LIMITS } from '../../domain/fieldLimits.gen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLanguage';
import { useSettings } from '../../hooks/useSettings';
import { OptionRow } from './OptionRow';
import { useSaveSettings } from './useSaveSettings';
import { useSwitchLanguage } from './useSwitchLanguage';

export function DisplayGroup() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const switchLanguage = useSwitchLanguage();

  return (
    <ListGroup title={t('settings.sections.display')}>
      <OptionRow
        icon="language"
        label={t('settings.language')}
        value={locale}
        values={FIELD_LIMITS.Locale.enum}
        getValueLabel={(value) => t(`settings.languages.${value}`)}
        onChange={switchLanguage}
      />
      <OptionRow
        icon="circle-half-stroke"
        label={t('settings.theme')}
        value={settings.theme}
        values={FIELD_LIMITS.Theme.enum}
        getValueLabel={(value) => t(`settings.themes.${value}`)}
        onChange={(theme) => saveSettings({ theme })}
      />
      <SettingsRow
        icon="coins"
        label={t('settings.currency.title')}
        value={settings.currency}
        onPress={() => navigation.navigate('Currency')}
      />
      <OptionRow
        icon="ruler"
        label={t('settings.defaultUnit')}
        value={settings.defaultUnit}
        values={FIELD_LIMITS.DistanceUnit.enum}
        getValueLabel={(value) => t(`units.distanceName.${value}`)}
        onChange={(defaultUnit) => saveSettings({ defaultUnit })}
      />
    </ListGroup>
  );
}
