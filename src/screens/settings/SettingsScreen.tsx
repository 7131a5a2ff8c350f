import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SettingsRow } from '../../components/SettingsRow';
import { PlanRow } from '../paywall/PlanRow';
import { AboutGroup } from './AboutGroup';
import { AccountRow } from './AccountRow';
import { BiometricLockRow } from './BiometricLockRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DisplayGroup } from './DisplayGroup';
import { EmailConfirmationNotice } from './EmailConfirmationNotice';
import { NotificationsRow } from './NotificationsRow';
import { RecordsGroup } from './RecordsGroup';
import { useSignOut } from './useSignOut';

export function SettingsScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <Screen edges={['top']} header={<ScreenHeader title={t('settings.title')} />}>
      <ListGroup>
        <AccountRow />
        <PlanRow />
      </ListGroup>
      <EmailConfirmationNotice />
      <DisplayGroup />
      <ListGroup title={t('settings.sections.privacy')}>
        <BiometricLockRow />
        <NotificationsRow />
      </ListGroup>
      <RecordsGroup />
      <ListGroup>
        <SettingsRow icon="right-from-bracket" label={t('settings.signOut')} onPress={signOut} />
        <DeleteAccountRow />
      </ListGroup>
      <AboutGroup />
    </Screen>
  );
}
