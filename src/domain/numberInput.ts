import { removeBidiControls } from './bidiControls';

const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const ARABIC_DECIMAL_MARK = '٫';
const MAX_INPUT_LENGTH = 32;

/** Groups of three digits, or of two before the last group as in 1,00,000, with one separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,٬'’\s])(?:\d{2,3}\1)*\d{3}$/;
const DECIMAL_PARTS = /^(.*)([.,٫])(\d*)$/;

/** Replaces Arabic-Indic and Persian digits with Western digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (code >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO));
  });
}

/** Parses a non-negative integer with optional digit grouping. Returns undefined for other text. */
export function parseIntegerInput(text: string): number | undefined {
  const digits = parseIntegerDigits(cleanInput(text));
  const value = Number(digits);
  return Number.isSafeInteger(value) ? value : undefined;
}

/**
 * Parses a non-negative number into a decimal string such as `1250.5`, without redundant zeros.
 * Returns undefined for other text. `decimalSeparator` is that of the device's locale, and decides
 * only input with two readings, such as `1,250`.
 */
export function parseDecimalInput(text: string, decimalSeparator: string): string | undefined {
  const input = cleanInput(text);
  const [, integerText = '', mark, fractionDigits = ''] = DECIMAL_PARTS.exec(input) ?? [];
  if (mark === undefined) return parseIntegerDigits(input);

  const isMarkRepeated = integerText.includes(mark);
  const isLocaleMark = mark === ARABIC_DECIMAL_MARK || mark === getDecimalMark(decimalSeparator);
  if (isMarkRepeated || (!isLocaleMark && GROUPED_INTEGER.test(input))) {
    return parseIntegerDigits(input);
  }

  if (integerText === '' && fractionDigits === '') return undefined;
  const integerDigits = parseIntegerDigits(integerText || '0');
  if (integerDigits === undefined) return undefined;
  const fraction = fractionDigits.replace(/0+$/, '');
  return fraction === '' ? integerDigits : `${integerDigits}.${fraction}`;
}

/** Returns the field text that `parseDecimalInput` reads back as `value` in the same locale. */
export function formatDecimalInput(value: string, decimalSeparator: string): string {
  return value.replace('.', getDecimalMark(decimalSeparator));
}

/** `value` is a decimal string, as returned by `parseDecimalInput`. */
export function countDecimalPlaces(value: string): number {
  return value.split('.')[1]?.length ?? 0;
}

/** Locales whose separator is `٫` write a point when they use Western digits. */
function getDecimalMark(decimalSeparator: string): '.' | ',' {
  return decimalSeparator === ',' ? ',' : '.';
}

/** Text longer than `MAX_INPUT_LENGTH` becomes empty, which no parser accepts. */
function cleanInput(text: string): string {
  if (text.length > MAX_INPUT_LENGTH) return '';
  return removeBidiControls(normalizeDigits(text)).trim();
}

function parseIntegerDigits(input: string): string | undefined {
  if (!/^\d+$/.test(input) && !GROUPED_INTEGER.test(input)) return undefined;
  return input.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
}
