import type { FieldValues } from 'react-hook-form';

import { AMOUNT_PLACES, toAmount } from '../../domain/money';
import {
  countDecimalPlaces,
  formatDecimalInput,
  parseDecimalInput,
  parseIntegerInput,
} from '../../domain/numberInput';
import { useServices } from '../../hooks/useServices';
import { TextField, type TextFieldProps } from './TextField';

type NumberKind = 'integer' | 'amount' | 'decimal';

/** Returns the number as it was understood. Text that does not parse stays as typed. */
export function formatNumberText(
  text: string,
  kind: NumberKind,
  decimalSeparator: '.' | ',',
): string {
  if (kind === 'integer') {
    const groupSeparator = decimalSeparator === ',' ? '.' : ',';
    const digits = parseIntegerInput(text)?.toString();
    return digits?.replace(/\B(?=(\d{3})+$)/g, groupSeparator) ?? text;
  }
  const value = parseDecimalInput(text, decimalSeparator);
  if (value === undefined) return text;
  const isAmount = kind === 'amount' && countDecimalPlaces(value) <= AMOUNT_PLACES;
  return formatDecimalInput(isAmount ? toAmount(value) : value, decimalSeparator);
}

/** Holds the text as typed, for a schema of `domain/fieldSchemas` to parse. */
export function NumberField<Input extends FieldValues, Output>({
  kind,
  ...fieldProps
}: TextFieldProps<Input, Output> & { kind: NumberKind }) {
  const { decimalSeparator } = useServices().deviceLocale;
  return (
    <TextField
      isLeftToRight
      inputMode={kind === 'integer' ? 'numeric' : 'decimal'}
      formatValue={(text) => formatNumberText(text, kind, decimalSeparator)}
      {...fieldProps}
    />
  );
}
