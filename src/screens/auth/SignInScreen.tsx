import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useSession } from '../../hooks/useSession';
import type { AuthScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { AuthLayout } from './AuthLayout';
import { BrandHeading } from './BrandHeading';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT } from './credentialInputs';
import { createCurrentPasswordSchema, createEmailSchema } from './credentialSchemas';
import { GoogleSignInSection } from './GoogleSignInSection';
import { LanguageButton } from './LanguageButton';
import { SessionEndingNotice } from './SessionEndingNotice';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { signIn } = useAuthentication();
  const { runRequest, isPending, failure, clearFailure } = useAccountRequest();
  const lastEnding = useSession((state) => state.lastEnding);
  const form = useZodForm(
    z.object({ email: createEmailSchema(t), password: createCurrentPasswordSchema(t) }),
    { email: lastEnding?.reason === 'expired' ? lastEnding.email : '', password: '' },
  );

  const submitForm = form.handleSubmit((credentials) => {
    Keyboard.dismiss();
    return runRequest(() => signIn(credentials));
  });
  const openScreen = (route: 'CreateAccount' | 'ResetPassword') =>
    navigation.navigate(route, { email: form.getValues('email') });
  const isWrongPassword = failure?.code === 'INVALID_CREDENTIALS';

  return (
    <AuthLayout
      header={
        <ScreenHeader>
          <LanguageButton />
        </ScreenHeader>
      }
    >
      <BrandHeading
        titleVariant="display"
        title={t('navigation.appName')}
        message={t('auth.tagline')}
      />
      <SessionEndingNotice />
      <TextField
        {...EMAIL_INPUT}
        form={form}
        name="email"
        label={t('auth.email')}
        nextField="password"
        onChangeText={clearFailure}
      />
      <TextField
        {...CURRENT_PASSWORD_INPUT}
        form={form}
        name="password"
        label={t('auth.password')}
        error={isWrongPassword ? failure.message : undefined}
        action={{ label: t('auth.resetPassword'), onPress: () => openScreen('ResetPassword') }}
        onChangeText={clearFailure}
        onSubmitEditing={() => void submitForm()}
      />
      {failure && !isWrongPassword && <Banner tone="danger" isAlert message={failure.message} />}
      <Button label={t('auth.signIn')} isLoading={isPending} onPress={() => void submitForm()} />
      <GoogleSignInSection
        // An attempt with the password clears an earlier Google error.
        key={form.formState.submitCount}
        isDisabled={isPending}
        onStart={clearFailure}
        onResetPassword={() => openScreen('ResetPassword')}
      />
      <View style={styles.footer}>
        <Text color="textSecondary">{t('auth.newHere')}</Text>
        <Button
          variant="link"
          label={t('auth.createAccount')}
          onPress={() => openScreen('CreateAccount')}
        />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
