import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MIN_PASSWORD_LENGTH } from '../../domain/credentials';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { useAuthentication } from '../../hooks/useAuthentication';
import type { AuthScreenProps } from '../../navigation/routes';
import { AuthLayout } from './AuthLayout';
import { BrandHeading } from './BrandHeading';
import { EMAIL_INPUT, NEW_PASSWORD_INPUT } from './credentialInputs';
import { createEmailSchema, createNewPasswordSchema } from './credentialSchemas';
import { GoogleSignInSection } from './GoogleSignInSection';
import { LegalNotice } from './LegalNotice';

export function CreateAccountScreen({ navigation, route }: AuthScreenProps<'CreateAccount'>) {
  const { t } = useTranslation();
  const { createAccount } = useAuthentication();
  const { runRequest, isPending, failure, clearFailure } = useAccountRequest();
  const form = useZodForm(
    z.object({ email: createEmailSchema(t), password: createNewPasswordSchema(t) }),
    { email: route.params?.email ?? '', password: '' },
  );

  const submitForm = form.handleSubmit((credentials) => {
    Keyboard.dismiss();
    return runRequest(() => createAccount(credentials));
  });
  const openReset = () => navigation.navigate('ResetPassword', { email: form.getValues('email') });
  const isEmailTaken = failure?.code === 'EMAIL_TAKEN';

  return (
    <AuthLayout header={<ScreenHeader onBack={() => navigation.goBack()} />}>
      <BrandHeading title={t('auth.create.title')} message={t('auth.create.message')} />
      <TextField
        {...EMAIL_INPUT}
        form={form}
        name="email"
        label={t('auth.email')}
        error={isEmailTaken ? failure.message : undefined}
        action={isEmailTaken ? { label: t('auth.resetPassword'), onPress: openReset } : undefined}
        nextField="password"
        onChangeText={clearFailure}
      />
      <TextField
        {...NEW_PASSWORD_INPUT}
        form={form}
        name="password"
        label={t('auth.password')}
        hint={t('auth.create.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={() => void submitForm()}
      />
      {failure && !isEmailTaken && <Banner tone="danger" isAlert message={failure.message} />}
      <Button
        label={t('auth.createAccount')}
        isLoading={isPending}
        onPress={() => void submitForm()}
      />
      <GoogleSignInSection
        key={form.formState.submitCount}
        isDisabled={isPending}
        onStart={clearFailure}
        onResetPassword={openReset}
      />
      <LegalNotice />
    </AuthLayout>
  );
}
