import Big from 'big.js';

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
const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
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

  const text = normalizeDigits(cell.normalize('NFKC')).replace(BIDI_CONTROLS, '');
  const [, prefix = '', digits, exponent, suffix = ''] = NUMBER_PARTS.exec(text) ?? [];
  if (digits === undefined) return undefined;

  const signedAffix = `${prefix} ${suffix}`;
  const unsignedAffix = signedAffix.replace(MINUS_SIGNS, '');
  const affix = unsignedAffix.replace('+', '').trim();
  if (affix !== '' && !isKnownAffix(affix)) return undefined;
  return { digits, exponent, affix, isNegative: unsignedAffix !== signedAffix };
}

/** Returns a decimal string such as `-12.5`. `decimalMark` decides only an ambiguous cell. */
export function parseNumberCell(cell: string, decimalMark: DecimalMark): string | undefined {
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
  return cell === undefined || parseNumberCell(cell, '.') === '0' ? undefined : cell;
}
