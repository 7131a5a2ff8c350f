import Big from 'big.js';

import { removeBidiControls } from '../../bidiControls';
import { normalizeDigits, parseDecimalInput } from '../../numberInput';
import { isUnitName } from './unitNames';

export type DecimalMark = '.' | ',';

export interface NumberCell {
  /** The digits with their decimal and grouping marks. */
  digits: string;
  isNegative: boolean;
  exponent?: string;
  /** The currency or unit typed before or after the number. */
  affix: string;
}

const MAX_CELL_LENGTH = 48;
const PLAIN_NUMBER = /^[\d.,]+$/;
/** Most cells: integer digits, and optionally a mark and a fraction with its trailing zeros apart. */
const UNGROUPED_NUMBER = /^(0|[1-9]\d{0,11})(?:([.,])(\d{0,11}[1-9])?0*)?$/;
const ZERO = /^[0٠۰]+(?:[.,٫][0٠۰]*)?(?:e[+-]?\d+)?$/i;
const NON_NUMERIC = /[^\d٠-٩۰-۹.,٫٬]/;
const NUMBER_PARTS = /^(\D*)(\d(?:[\d.,٫٬'’\s]*\d)?)(?:e([+-]?\d{1,2}))?(\D*)$/i;
const MINUS_SIGNS = /[-−()]/g;
const CURRENCY_CODE = /^([A-Z]{3}|[A-Z]{0,2}[$€£¥₹₽₩₪₺₴฿₫₱])$/;
const CURRENCY_ABBREVIATION =
  /^(kr|zł|kč|ft|lei|fr|rs|rp|rm|r|sr|kd|bd|qr|dhs?|руб|ريال|درهم|دينار|جنيه|[رد]\.? ?[سقعإاكبأمت]|ج\.? ?م)\.?$/i;

/** One mark before exactly three digits, as in `1,250`, is a decimal or a grouping mark. */
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LAST_MARK = /([.,])\d+$/;

function isKnownAffix(affix: string): boolean {
  return CURRENCY_CODE.test(affix) || CURRENCY_ABBREVIATION.test(affix) || isUnitName(affix);
}

/** Returns undefined unless `cell` is one number, with at most a sign and a currency or unit. */
export function splitNumberCell(cell: string): NumberCell | undefined {
  if (PLAIN_NUMBER.test(cell)) return { digits: cell, isNegative: false, affix: '' };
  if (cell.length > MAX_CELL_LENGTH) return undefined;

  const text = removeBidiControls(normalizeDigits(cell.normalize('NFKC')));
  const [, prefix = '', digits, exponent, suffix = ''] = NUMBER_PARTS.exec(text) ?? [];
  if (digits === undefined) return undefined;

  const signedAffix = `${prefix} ${suffix}`;
  const unsignedAffix = signedAffix.replace(MINUS_SIGNS, '');
  const affix = unsignedAffix.replace('+', '').trim();
  if (affix !== '' && !isKnownAffix(affix)) return undefined;
  return { digits, exponent, affix, isNegative: unsignedAffix !== signedAffix };
}

/** Returns the currency or unit that is typed beside the number in `cell`. */
export function findAffix(cell: string | undefined): string | undefined {
  return cell && NON_NUMERIC.test(cell) ? splitNumberCell(cell)?.affix : undefined;
}

/** Returns a decimal string such as `-12.5`. `decimalMark` decides only an ambiguous cell. */
export function parseNumberCell(cell: string, decimalMark: DecimalMark): string | undefined {
  const ungrouped = UNGROUPED_NUMBER.exec(cell);
  if (ungrouped && (ungrouped[2] ?? decimalMark) === decimalMark) {
    return ungrouped[3] ? `${ungrouped[1]}.${ungrouped[3]}` : ungrouped[1];
  }

  const parts = splitNumberCell(cell);
  if (!parts) return undefined;

  const { digits, exponent, isNegative } = parts;
  const mantissa = parseDecimalInput(digits, exponent ? getLastMark(digits) : decimalMark);
  if (mantissa === undefined) return undefined;
  const value = exponent ? new Big(`${mantissa}e${exponent}`).toFixed() : mantissa;
  return isNegative && value !== '0' ? `-${value}` : value;
}

/** Parses a value that is never written with grouping marks, such as a coordinate. */
export function parseUngroupedNumberCell(cell: string): string | undefined {
  return parseNumberCell(cell, getLastMark(cell));
}

/** Parses the number that stands for a unit, a fuel or a category. Other text gives NaN. */
export function parseIdCell(cell: string | undefined): number {
  return Number(cell === undefined ? undefined : parseUngroupedNumberCell(cell));
}

function getLastMark(digits: string): DecimalMark {
  return digits.lastIndexOf(',') > digits.lastIndexOf('.') ? ',' : '.';
}

/** Returns the decimal mark that `cell` proves, `ambiguous` if it needs one, or else undefined. */
export function findDecimalMark(cell: string): DecimalMark | 'ambiguous' | undefined {
  const parts = splitNumberCell(cell);
  if (!parts || !LAST_MARK.test(parts.digits)) return undefined;
  if (!parts.exponent && AMBIGUOUS_DIGITS.test(parts.digits)) return 'ambiguous';

  const mark = getLastMark(parts.digits);
  const isRepeated = parts.digits.indexOf(mark) !== parts.digits.lastIndexOf(mark);
  if (!isRepeated) return mark;
  return mark === ',' ? '.' : ',';
}

/** Other apps write 0 for a value that the user did not enter. */
export function omitZero(cell: string | undefined): string | undefined {
  return !cell || ZERO.test(cell) ? undefined : cell;
}
