import 'dayjs/locale/ar';

import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { FIRST_STRONG_ISOLATE, LEFT_TO_RIGHT_ISOLATE, POP_ISOLATE } from '../domain/bidiControls';
import type { CalendarDate, DistanceUnit, Locale } from '../domain/records';
import type { EfficiencyUnit, FuelUnit } from '../domain/units';

const NO_BREAK_SPACE = '\u00a0';
const DAY_AND_MONTH = `D${NO_BREAK_SPACE}MMM`;
const ARABIC_LETTER = /[\u0621-\u064a]/;

const ARABIC_CURRENCY_SYMBOLS: Partial<Record<string, string>> = {
  AED: 'د.إ',
  BHD: 'د.ب',
  DZD: 'د.ج',
  EGP: 'ج.م',
  IQD: 'د.ع',
  JOD: 'د.أ',
  KWD: 'د.ك',
  LBP: 'ل.ل',
  LYD: 'د.ل',
  MAD: 'د.م',
  OMR: 'ر.ع',
  QAR: 'ر.ق',
  SAR: 'ر.س',
  SDG: 'ج.س',
  SYP: 'ل.س',
  TND: 'د.ت',
  YER: 'ر.ي',
};

export interface FormatOptions {
  t: TFunction;
  locale: Locale;
  /** ISO 4217. */
  currency: string;
  /** That of the device, so that a displayed number reads the way it is typed. */
  decimalSeparator: '.' | ',';
  today: CalendarDate;
}

export type Formatters = ReturnType<typeof createFormatters>;

/** A number, or a decimal string as the records store it. */
type Numeric = number | string;

export function hasArabicLetter(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/** A line never breaks between a number and its unit. */
function joinUnit(value: string, unit: string): string {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

/** Formats values for display. Numbers have Western digits in both languages. */
export function createFormatters({ t, locale, currency, decimalSeparator, today }: FormatOptions) {
  const numberLocale = decimalSeparator === ',' ? 'de-DE' : 'en-US';
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const currencyLabel = (locale === 'ar' && ARABIC_CURRENCY_SYMBOLS[currency]) || currency;

  function formatNumber(value: Numeric, minimumPlaces = 0, maximumPlaces = minimumPlaces): string {
    const key = `${minimumPlaces}-${maximumPlaces}`;
    let numberFormat = numberFormats.get(key);
    if (!numberFormat) {
      numberFormat = new Intl.NumberFormat(numberLocale, {
        minimumFractionDigits: minimumPlaces,
        maximumFractionDigits: maximumPlaces,
      });
      numberFormats.set(key, numberFormat);
    }
    return numberFormat.format(Number(value));
  }

  function formatDatePattern(date: string, pattern: string): string {
    return dayjs(date).locale(locale).format(pattern);
  }

  const formatAmount = (cents: number) => formatNumber(cents / 100, 2);
  const formatDate = (date: CalendarDate) => formatDatePattern(date, 'D MMM YYYY');

  return {
    /** `SAR`, or `ر.س` in Arabic. */
    currencyLabel,
    formatNumber,
    /** `1,250.50` */
    formatAmount,
    /** `SAR 1,250.50` */
    formatMoney: (cents: number) =>
      t('units.money', { amount: formatAmount(cents), currency: currencyLabel }),
    /** A price per unit of fuel: `2.35`, `1.879`. */
    formatUnitPrice: (price: Numeric) => formatNumber(price, 2, 3),
    /** `0.105`, but `17.00`, because a third decimal there would read as thousands. */
    formatCostPerDistance: (cost: Numeric) => formatNumber(cost, 2, Number(cost) < 1 ? 3 : 2),
    /** `48,250 km` */
    formatDistance: (distance: number, unit: DistanceUnit) =>
      joinUnit(formatNumber(distance), t(`units.distance.${unit}`)),
    /** `40.5 L`, of a volume that is already in `unit`. */
    formatVolume: (volume: Numeric, unit: FuelUnit) =>
      joinUnit(formatNumber(volume, 1, 3), t(`units.volume.${unit}`)),
    /** `7.0 L/100 km` */
    formatConsumption: (consumption: Numeric, unit: EfficiencyUnit) =>
      joinUnit(formatNumber(consumption, 1), t(`units.consumption.${unit}`)),

    /** `9 Jan 2027` */
    formatDate,
    /** `9 Jan` */
    formatDayAndMonth: (date: CalendarDate) => formatDatePattern(date, DAY_AND_MONTH),
    /** `9 Jan` in the current year, and `9 Jan 2025` in another. */
    formatShortDate: (date: CalendarDate) =>
      date.slice(0, 4) === today.slice(0, 4)
        ? formatDatePattern(date, DAY_AND_MONTH)
        : formatDate(date),
    /** `January 2027`, of `2027-01`. */
    formatMonth: (monthKey: string) => formatDatePattern(`${monthKey}-01`, 'MMMM YYYY'),
    /** `Jan`, of `2027-01`. */
    formatShortMonth: (monthKey: string) => formatDatePattern(`${monthKey}-01`, 'MMM'),

    /** Keeps a plate, VIN, email or signed number left to right inside an Arabic sentence. */
    isolateLeftToRight: (text: string) =>
      locale === 'ar' ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_ISOLATE}` : text,
    /** Keeps the user's text, in either script, from reordering the text around it. */
    isolateUserText: (text: string) =>
      locale === 'ar' || hasArabicLetter(text)
        ? `${FIRST_STRONG_ISOLATE}${text}${POP_ISOLATE}`
        : text,
  };
}
