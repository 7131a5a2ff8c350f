import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField } from '../../components/form/NumberField';
import type { TextFieldProps } from '../../components/form/TextField';
import { normalizeDigits } from '../../domain/numberInput';

/** The model year, which unlike other integers has no digit grouping. */
export function YearField<Input extends FieldValues, Output>(
  props: Pick<TextFieldProps<Input, Output>, 'form' | 'name' | 'nextField'>,
) {
  const { t } = useTranslation();
  return (
    <NumberField
      {...props}
      kind="integer"
      label={t('vehicles.fields.year')}
      formatValue={normalizeDigits}
    />
  );
}
