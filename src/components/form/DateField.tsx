import type { FieldValues } from 'react-hook-form';

import { DateInput, type DateInputOptions } from './DateInput';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface DateFieldProps<Input extends FieldValues, Output>
  extends FieldProps<Input, Output>, DateInputOptions {
  hint?: string;
}

/** A field whose value is a calendar date, or an empty string for none. */
export function DateField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  ...dateOptions
}: DateFieldProps<Input, Output>) {
  const { value, onChange, error, isReadOnly, frameRef } = useField(form, name);
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <DateInput
        {...dateOptions}
        label={label}
        value={value}
        onChange={onChange}
        hasError={error !== undefined}
        isReadOnly={isReadOnly}
      />
    </FieldFrame>
  );
}
