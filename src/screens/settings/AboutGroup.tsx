import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';

export function AboutGroup() {
  const { t } = useTranslation();
  const { config } = useServices();
  const openUrl = useOpenUrl();
  const linkIcon = <Icon name="arrow-up-right-from-square" size={13} color="textSecondary" />;

  return (
    <ListGroup title={t('settings.sections.about')}>
      <SettingsRow
        role="link"
        icon="file-lines"
        label={t('settings.terms')}
        trailing={linkIcon}
        onPress={() => openUrl(config.termsUrl)}
      />
      <SettingsRow
        role="link"
        icon="shield-halved"
        label={t('settings.privacy')}
        trailing={linkIcon}
        onPress={() => openUrl(config.privacyUrl)}
      />
      <SettingsRow icon="circle-info" label={t('settings.version')} value={config.version} />
    </ListGroup>
  );
}
