import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { useAuthentication } from '../../hooks/useAuthentication';
import type { AuthScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { AuthLayout } from './AuthLayout';
import { BrandHeading } from './BrandHeading';
import { EMAIL_INPUT } from './credentialInputs';
import { createEmailSchema } from './credentialSchemas';

export function ResetPasswordScreen({ navigation, route }: AuthScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { sendResetLink } = useAuthentication();
  const { runRequest, isPending, failure } = useAccountRequest();
  const [recipient, setRecipient] = useState<string>();
  const form = useZodForm(z.object({ email: createEmailSchema(t) }), {
    email: route.params?.email ?? '',
  });
  useAnnouncement(recipient && t('auth.reset.sentTitle'));

  const submitForm = form.handleSubmit(({ email }) => {
    Keyboard.dismiss();
    return runRequest(async () => {
      await sendResetLink(email);
      setRecipient(email);
    });
  });

  return (
    <AuthLayout header={<ScreenHeader onBack={() => navigation.goBack()} />}>
      {recipient === undefined ? (
        <>
          <BrandHeading title={t('auth.reset.title')} message={t('auth.reset.message')} />
          <TextField
            {...EMAIL_INPUT}
            form={form}
            name="email"
            label={t('auth.email')}
            returnKeyType="send"
            onSubmitEditing={() => void submitForm()}
          />
          {failure && <Banner tone="danger" isAlert message={failure.message} />}
          <Button
            label={t('auth.reset.submit')}
            isLoading={isPending}
            onPress={() => void submitForm()}
          />
        </>
      ) : (
        <EmptyState
          icon="envelope-circle-check"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage')}
          action={{ label: t('auth.reset.backToSignIn'), onPress: () => navigation.popToTop() }}
          secondaryAction={{ label: t('auth.reset.again'), onPress: () => setRecipient(undefined) }}
        >
          <Text
            variant="bodyStrong"
            isCentered
            isLeftToRight
            maxFontSizeMultiplier={1.5}
            style={styles.recipient}
          >
            {recipient}
          </Text>
        </EmptyState>
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  recipient: { marginTop: -spacing.sm, marginBottom: spacing.sm },
});
