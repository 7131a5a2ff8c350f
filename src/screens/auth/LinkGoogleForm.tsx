import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Text } from '../../components/Text';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { CURRENT_PASSWORD_INPUT } from './credentialInputs';
import { createCurrentPasswordSchema } from './credentialSchemas';

interface LinkGoogleFormProps {
  onSubmit: (password: string) => Promise<void>;
  onResetPassword: () => void;
}

/** Asks for the password of the account that has the Google identity's email. */
export function LinkGoogleForm({ onSubmit, onResetPassword }: LinkGoogleFormProps) {
  const { t } = useTranslation();
  const { runRequest, isPending, failure, clearFailure } = useAccountRequest();
  const form = useZodForm(z.object({ password: createCurrentPasswordSchema(t) }), { password: '' });
  const submitForm = form.handleSubmit(({ password }) => runRequest(() => onSubmit(password)));

  return (
    <>
      <Text color="textSecondary">{t('auth.link.message')}</Text>
      <TextField
        {...CURRENT_PASSWORD_INPUT}
        form={form}
        name="password"
        label={t('auth.link.password')}
        error={failure?.message}
        action={{ label: t('auth.resetPassword'), onPress: onResetPassword }}
        onChangeText={clearFailure}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('auth.link.submit')}
        isLoading={isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
