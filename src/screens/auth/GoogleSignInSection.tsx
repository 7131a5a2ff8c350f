import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useServices } from '../../hooks/useServices';
import { LinkGoogleForm } from './LinkGoogleForm';

interface GoogleSignInSectionProps {
  isDisabled: boolean;
  onStart: () => void;
  onResetPassword: () => void;
}

/** Renders nothing in a build without a Google client id. */
export function GoogleSignInSection({
  isDisabled,
  onStart,
  onResetPassword,
}: GoogleSignInSectionProps) {
  const { t } = useTranslation();
  const { googleSignIn, network } = useServices();
  const { signInWithGoogle } = useAuthentication();
  const { runRequest, isPending, failure } = useAccountRequest();
  const [chooserError, setChooserError] = useState<string>();
  const [idTokenToLink, setIdTokenToLink] = useState<string>();

  async function continueWithGoogle() {
    onStart();
    if (!network.isOnline()) return setChooserError(t('auth.errors.noConnection'));
    setChooserError(undefined);
    const result = await googleSignIn.requestIdToken();
    if (result.status === 'cancelled') return;
    if (result.status !== 'succeeded') {
      return setChooserError(t(`auth.errors.google.${result.status}`));
    }
    try {
      await signInWithGoogle(result.idToken);
    } catch (error) {
      if (!hasErrorCode(error, 'PASSWORD_REQUIRED')) throw error;
      setIdTokenToLink(result.idToken);
    }
  }

  if (!googleSignIn.isConfigured) return null;
  const errorMessage = failure?.message ?? chooserError;
  const closeSheet = () => setIdTokenToLink(undefined);

  return (
    <>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('auth.or')}
      </Text>
      <Button
        variant="secondary"
        icon="google"
        label={t('auth.continueWithGoogle')}
        isLoading={isPending}
        isDisabled={isDisabled}
        onPress={() => void runRequest(continueWithGoogle)}
      />
      {errorMessage !== undefined && <Banner tone="danger" isAlert message={errorMessage} />}
      {idTokenToLink !== undefined && (
        <Sheet isVisible title={t('auth.link.title')} onClose={closeSheet}>
          <LinkGoogleForm
            onSubmit={(password) => signInWithGoogle(idTokenToLink, password)}
            onResetPassword={() => {
              closeSheet();
              onResetPassword();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
