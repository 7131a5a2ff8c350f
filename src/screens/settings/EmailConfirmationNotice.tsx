import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { resendEmailConfirmation } from '../../api/auth';
import { Banner } from '../../components/Banner';
import { useToast } from '../../components/overlay/useToast';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { useSession } from '../../hooks/useSession';
import { useUserStores } from '../../hooks/useUserStores';

export function EmailConfirmationNotice() {
  const { t } = useTranslation();
  const { api } = useUserStores();
  const showToast = useToast();
  const { runRequest, failure } = useAccountRequest();
  const isEmailConfirmed = useSession((state) => state.isEmailConfirmed);
  const refreshSession = useSession((state) => state.refreshSession);

  // The link may have been opened on another device.
  useFocusEffect(useCallback(() => void refreshSession(), [refreshSession]));

  async function resendLink() {
    await resendEmailConfirmation(api);
    showToast({ message: t('settings.confirmation.sent') });
  }

  if (isEmailConfirmed) return null;
  return (
    <>
      <Banner
        tone="service"
        icon="envelope"
        title={t('settings.confirmation.title')}
        message={t('settings.confirmation.message')}
        actions={[
          { label: t('settings.confirmation.resend'), onPress: () => void runRequest(resendLink) },
        ]}
      />
      {failure && <Banner tone="danger" isAlert message={failure.message} />}
    </>
  );
}
