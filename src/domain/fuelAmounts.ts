import { calculateFuelTotal, calculateFuelVolume, calculateUnitPrice } from './money';
import { formatDecimalInput, parseDecimalInput } from './numberInput';

export type FuelAmountField = 'volume' | 'unitPrice' | 'total';

/** The text of the three fields, of which any two give the third. */
export type FuelAmounts = Record<FuelAmountField, string>;

/** Least recently typed first. The first field is derived from the other two. */
export type TypingOrder = readonly FuelAmountField[];

/** A total typed at the prefilled price gives the volume. */
export const NEW_ENTRY_TYPING_ORDER: TypingOrder = ['total', 'volume', 'unitPrice'];

/** A corrected total changes the price, so the stored volume and its consumption stay. */
export const STORED_ENTRY_TYPING_ORDER: TypingOrder = ['total', 'unitPrice', 'volume'];

export interface FuelAmountsState {
  amounts: FuelAmounts;
  typingOrder: TypingOrder;
}

/**
 * Recomputes the derived field after the user changed `typedField`, whose new text is already in
 * `state.amounts`. A cleared field counts as never typed, so it is the next to be derived.
 */
export function applyTypedAmount(
  { amounts, typingOrder }: FuelAmountsState,
  typedField: FuelAmountField,
  decimalSeparator: string,
): FuelAmountsState {
  const otherFields = typingOrder.filter((field) => field !== typedField);
  const isCleared = amounts[typedField].trim() === '';
  if (isCleared && typingOrder[0] === typedField) return { amounts, typingOrder };

  const [derivedField = 'total'] = otherFields;
  return {
    amounts: { ...amounts, [derivedField]: deriveAmount(amounts, derivedField, decimalSeparator) },
    typingOrder: isCleared ? [typedField, ...otherFields] : [...otherFields, typedField],
  };
}

/** Returns the text of `field` computed from the other two, or '' when they do not give one. */
export function deriveAmount(
  amounts: FuelAmounts,
  field: FuelAmountField,
  decimalSeparator: string,
): string {
  const volume = parseDecimalInput(amounts.volume, decimalSeparator);
  const unitPrice = parseDecimalInput(amounts.unitPrice, decimalSeparator);
  const total = parseDecimalInput(amounts.total, decimalSeparator);

  let value: string | undefined;
  if (field === 'total' && volume && unitPrice) value = calculateFuelTotal(volume, unitPrice);
  if (field === 'volume' && total && unitPrice) value = calculateFuelVolume(total, unitPrice);
  if (field === 'unitPrice' && total && volume) value = calculateUnitPrice(total, volume);
  return formatDecimalInput(value ?? '', decimalSeparator);
}
