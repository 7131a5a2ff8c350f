import { use, useImperativeHandle, useRef } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput, View } from 'react-native';

import { isFieldErrorCode } from '../../domain/fieldSchemas';
import { FormContext } from './formContext';
import type { Form } from './useZodForm';

export interface FieldProps<Input extends FieldValues, Output> {
  form: Form<Input, Output>;
  name: FieldPath<NoInfer<Input>>;
  label: string;
}

/**
 * Binds a field to its form. When the form focuses the field, as it does for the first error, the
 * view with `frameRef` scrolls into sight and the input with `inputRef` gets the keyboard.
 */
export function useField<Input extends FieldValues, Output>(
  form: Form<Input, Output>,
  name: FieldPath<Input>,
) {
  const { t } = useTranslation();
  const { isReadOnly, scrollToField } = use(FormContext);
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: registerHandle, value, onChange, onBlur } = field;
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(registerHandle, () => ({
    focus() {
      if (form.getFieldState(name).invalid && frameRef.current) scrollToField?.(frameRef.current);
      inputRef.current?.focus();
    },
  }));

  // A message that is not an error code is already translated.
  const message = fieldState.error?.message;
  const error = message && isFieldErrorCode(message) ? t(`common.fieldErrors.${message}`) : message;
  return { value, onChange, onBlur, error, isReadOnly, frameRef, inputRef };
}
