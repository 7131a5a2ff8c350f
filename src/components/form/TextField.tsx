import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { useField, type FieldProps } from './useField';

/** What a read-only field shows instead of a prompt to type. */
export const EMPTY_VALUE = '–';

export interface TextFieldProps<Input extends FieldValues, Output>
  extends
    FieldProps<Input, Output>,
    FieldFrameProps,
    Omit<InputProps, 'value' | 'hasError' | 'ref' | 'onBlur'> {
  /** The field that the keyboard's return key moves to. */
  nextField?: FieldPath<NoInfer<Input>>;
  isOptional?: boolean;
  /** Returns the text to show for the value while the user is not typing. */
  formatValue?: (value: string) => string;
}

/** A field whose value is a string. `error` shows a message that the schema does not produce. */
export function TextField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  error: externalError,
  action,
  nextField,
  isOptional = false,
  formatValue,
  onChangeText,
  ...inputProps
}: TextFieldProps<Input, Output>) {
  const { t } = useTranslation();
  const { frameRef, inputRef, ...field } = useField(form, name);
  const [isTyping, setIsTyping] = useState(false);
  const error = field.error ?? externalError;
  const nextFieldProps = nextField && {
    returnKeyType: 'next' as const,
    submitBehavior: 'submit' as const,
    onSubmitEditing: () => form.setFocus(nextField),
  };

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error} action={action}>
      <Input
        ref={inputRef}
        label={label}
        accessibilityHint={error ?? hint}
        placeholder={isOptional ? t('common.optional') : undefined}
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        readOnly={field.isReadOnly}
        {...nextFieldProps}
        {...inputProps}
        {...(field.isReadOnly && { placeholder: EMPTY_VALUE })}
        value={formatValue && !isTyping ? formatValue(field.value) : field.value}
        hasError={error !== undefined}
        onChangeText={(text) => {
          setIsTyping(true);
          field.onChange(text);
          onChangeText?.(text);
        }}
        onBlur={() => {
          setIsTyping(false);
          field.onBlur();
        }}
      />
    </FieldFrame>
  );
}
