import { createI18n } from '../createI18n';
import { createFormatters, type FormatOptions } from '../formatters';

function createFormat({ locale = 'en', decimalSeparator = '.' }: Partial<FormatOptions> = {}) {
  const { t } = createI18n(locale);
  return createFormatters({ t, locale, decimalSeparator, currency: 'SAR', today: '2027-01-10' });
}

it('formats cents as money', () => {
  expect(createFormat().formatMoney(125_050)).toBe('SAR 1,250.50');
});

it('keeps Western digits and uses the currency symbol in Arabic', () => {
  expect(createFormat({ locale: 'ar' }).formatMoney(125_050)).toBe('1,250.50 ر.س');
});

it('follows a device with a decimal comma', () => {
  expect(createFormat({ decimalSeparator: ',' }).formatAmount(125_050)).toBe('1.250,50');
});

it.each([
  [0.105, '0.105'],
  [17.002, '17.00'],
])('formats a cost per distance of %d as %s', (cost, expected) => {
  expect(createFormat().formatCostPerDistance(cost)).toBe(expected);
});

it('names the month in Arabic', () => {
  expect(createFormat({ locale: 'ar' }).formatDate('2026-09-08')).toBe('8 سبتمبر 2026');
});

it.each([
  ['2027-01-09', '9\u00a0Jan'],
  ['2026-12-27', '27 Dec 2026'],
])('shortens %s to %s', (date, expected) => {
  expect(createFormat().formatShortDate(date)).toBe(expected);
});

it('isolates Arabic text of the user in English', () => {
  expect(createFormat().isolateUserText('المطار')).toBe('\u2068المطار\u2069');
});
