import { z } from 'zod';

import { removeBidiControls } from './bidiControls';
import { isCalendarDate } from './dates';
import { FIELD_LIMITS } from './fieldLimits.gen';
import { AMOUNT_PLACES, MAX_AMOUNT, QUANTITY_PLACES, toAmount } from './money';
import { countDecimalPlaces, parseDecimalInput, parseIntegerInput } from './numberInput';

/**
 * The `message` of every issue that these schemas report. Each schema takes the text of a form
 * field and returns the value to store.
 */
const FIELD_ERROR_CODES = [
  'required',
  'invalidNumber',
  'invalidInteger',
  'invalidDate',
  'notPositive',
  'tooLarge',
  'tooLong',
  'tooManyAmountPlaces',
  'tooManyQuantityPlaces',
] as const;
export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export function isFieldErrorCode(message: string): message is FieldErrorCode {
  return FIELD_ERROR_CODES.some((code) => code === message);
}

function rejectField(context: z.RefinementCtx, code: FieldErrorCode): never {
  context.addIssue({ code: 'custom', message: code });
  return z.NEVER;
}

function isBlank(text: string): boolean {
  return removeBidiControls(text).trim() === '';
}

function requireValue<Value>(value: Value | undefined, context: z.RefinementCtx): Value {
  return value ?? rejectField(context, 'required');
}

/** Blank text becomes undefined. U+0000 is removed, because PostgreSQL cannot store it. */
export function createOptionalTextSchema({ maxLength }: { maxLength: number }) {
  return z.string().transform((input, context) => {
    const text = input.replaceAll('\u0000', '').trim();
    if (Array.from(text).length > maxLength) return rejectField(context, 'tooLong');
    return isBlank(text) ? undefined : text;
  });
}

export function createRequiredTextSchema(limits: { maxLength: number }) {
  return createOptionalTextSchema(limits).transform(requireValue);
}

/** `minimum` is 0 or 1. Blank text becomes undefined. */
export function createOptionalIntegerSchema(limits: { minimum: 0 | 1; maximum: number }) {
  return z.string().transform((text, context) => {
    if (isBlank(text)) return undefined;
    const value = parseIntegerInput(text);
    if (value === undefined) return rejectField(context, 'invalidInteger');
    if (value < limits.minimum) return rejectField(context, 'notPositive');
    if (value > limits.maximum) return rejectField(context, 'tooLarge');
    return value;
  });
}

export const optionalOdometerSchema = createOptionalIntegerSchema(FIELD_LIMITS.Odometer);
export const odometerSchema = optionalOdometerSchema.transform(requireValue);
export const shortTextSchema = createOptionalTextSchema(FIELD_LIMITS.ShortText);
export const longTextSchema = createOptionalTextSchema(FIELD_LIMITS.LongText);
export const titleSchema = createRequiredTextSchema(FIELD_LIMITS.Title);
export const dateSchema = z
  .string()
  .transform((text, context) =>
    isCalendarDate(text) ? text : rejectField(context, 'invalidDate'),
  );

function createDecimalSchema(
  decimalSeparator: string,
  maxPlaces: number,
  placesErrorCode: FieldErrorCode,
) {
  return z.string().transform((text, context) => {
    if (isBlank(text)) return rejectField(context, 'required');
    const value = parseDecimalInput(text, decimalSeparator);
    if (value === undefined) return rejectField(context, 'invalidNumber');
    if (Number(value) > MAX_AMOUNT) return rejectField(context, 'tooLarge');
    if (countDecimalPlaces(value) > maxPlaces) return rejectField(context, placesErrorCode);
    return value;
  });
}

/** Returns an amount with exactly 2 places. */
export function createAmountSchema(decimalSeparator: string) {
  return createDecimalSchema(decimalSeparator, AMOUNT_PLACES, 'tooManyAmountPlaces').transform(
    toAmount,
  );
}

/** Returns a volume or unit price with up to 3 places. */
export function createQuantitySchema(decimalSeparator: string) {
  return createDecimalSchema(decimalSeparator, QUANTITY_PLACES, 'tooManyQuantityPlaces');
}
