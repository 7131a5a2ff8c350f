import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { spacing } from '../../theme';
import { playHaptic } from '../../utils/haptics';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { useConfirm } from '../overlay/useConfirm';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { FormBody } from './FormBody';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormCompletion, type FormWrite } from './useFormCompletion';
import type { Form } from './useZodForm';

export interface FormDeletion {
  label: string;
  /** Without it, the button deletes at once, which suits a deletion that can be undone. */
  confirmation?: { title: string; message?: string };
  onDelete: FormWrite;
  /** Closes the form. The default goes back. */
  onDeleted?: () => void;
}

interface FormScreenProps<Input extends FieldValues, Output> {
  form: Form<Input, Output>;
  title: string;
  subtitle?: string;
  saveLabel?: string;
  /** Receives valid values. Returning false keeps the form open; throwing shows a message. */
  onSave: (values: Output) => ReturnType<FormWrite>;
  /** Closes the form. The default goes back. */
  onSaved?: () => void;
  deletion?: FormDeletion;
  /** Disables the fields and removes Save. `deletion` stays available. */
  isReadOnly?: boolean;
  /** Unsaved changes that the form does not hold, such as photos. */
  hasOtherChanges?: boolean;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  title,
  subtitle,
  saveLabel,
  onSave,
  onSaved,
  deletion,
  isReadOnly = false,
  hasOtherChanges = false,
  children,
}: FormScreenProps<Input, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const { completeForm, isCompleted, hasFailed } = useFormCompletion();
  useDiscardGuard(isDirty || hasOtherChanges, isCompleted);

  const goBack = () => navigation.goBack();
  const saveForm = form.handleSubmit(
    (values) => {
      Keyboard.dismiss();
      return completeForm('save', () => onSave(values), onSaved ?? goBack);
    },
    () => playHaptic('error'),
  );

  async function deleteRecord({ confirmation, onDelete, onDeleted = goBack }: FormDeletion) {
    const isConfirmed =
      !confirmation ||
      (await confirm({ ...confirmation, confirmLabel: t('common.delete'), isDestructive: true }));
    if (isConfirmed) await completeForm('delete', onDelete, onDeleted);
  }

  return (
    <Screen
      layout="fixed"
      width="form"
      header={<ScreenHeader title={title} subtitle={subtitle} onClose={goBack} />}
    >
      <FormBody
        isReadOnly={isReadOnly}
        footer={
          (hasFailed || !isReadOnly) && (
            <>
              {hasFailed && <Banner tone="danger" isAlert message={t('common.saveFailed')} />}
              {!isReadOnly && (
                <Button label={saveLabel ?? t('common.save')} onPress={() => void saveForm()} />
              )}
            </>
          )
        }
      >
        {children}
        {deletion && (
          <Button
            variant="danger"
            icon="trash"
            label={deletion.label}
            onPress={() => void deleteRecord(deletion)}
            style={{ marginTop: spacing.xs }}
          />
        )}
      </FormBody>
    </Screen>
  );
}
