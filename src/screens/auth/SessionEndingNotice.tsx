import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useSession } from '../../hooks/useSession';

/** Explains a return to Sign-in that was not a plain sign-out. */
export function SessionEndingNotice() {
  const { t } = useTranslation();
  const reason = useSession((state) => state.lastEnding?.reason);

  if (reason === 'expired') {
    return <Banner tone="warning" isAlert message={t('auth.sessionExpired')} />;
  }
  if (reason === 'accountDeleted') {
    return <Banner tone="success" icon="circle-check" isAlert message={t('auth.accountDeleted')} />;
  }
  return null;
}
