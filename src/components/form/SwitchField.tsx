import type { FieldValues } from 'react-hook-form';

import { Card } from '../Card';
import type { IconName } from '../Icon';
import { SwitchRow } from '../SwitchRow';
import { useField, type FieldProps } from './useField';

interface SwitchFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  description?: string;
  icon?: IconName;
}

export function SwitchField<Input extends FieldValues, Output>({
  form,
  name,
  ...rowProps
}: SwitchFieldProps<Input, Output>) {
  const { value, onChange, isReadOnly } = useField(form, name);
  return (
    <Card isPadded={false}>
      <SwitchRow {...rowProps} value={value} onChange={onChange} isDisabled={isReadOnly} />
    </Card>
  );
}
