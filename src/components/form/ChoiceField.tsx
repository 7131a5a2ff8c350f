import type { FieldValues } from 'react-hook-form';

import { ChipGroup, type ChipOption } from '../ChipGroup';
import { SegmentedControl } from '../SegmentedControl';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface ChoiceFieldProps<
  Input extends FieldValues,
  Output,
  Value extends string,
> extends FieldProps<Input, Output> {
  options: readonly ChipOption<Value>[];
  hint?: string;
  /** Shows a `SegmentedControl` instead of chips. */
  isSegmented?: boolean;
  /** Called after the field has taken `value`. */
  onChange?: (value: Value) => void;
}

export function ChoiceField<Input extends FieldValues, Output, Value extends string>({
  form,
  name,
  label,
  options,
  hint,
  isSegmented = false,
  onChange,
}: ChoiceFieldProps<Input, Output, Value>) {
  const { frameRef, ...field } = useField(form, name);
  const Choices = isSegmented ? SegmentedControl : ChipGroup;
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={field.error}>
      <Choices<Value>
        label={label}
        options={options}
        value={field.value}
        isDisabled={field.isReadOnly}
        onChange={(value) => {
          if (value === field.value) return;
          field.onChange(value);
          onChange?.(value);
        }}
      />
    </FieldFrame>
  );
}
