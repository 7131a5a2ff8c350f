import Big from 'big.js';
import fc from 'fast-check';

import { formatDecimalInput, parseDecimalInput, parseIntegerInput } from '../numberInput';

describe('parseDecimalInput', () => {
  describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
    it.each([
      ['15,65', '15.65'],
      ['15.65', '15.65'],
      ['٤٠٫٥', '40.5'],
      ['۴۰٫۵', '40.5'],
      ['٤٥٫٦٧٨', '45.678'],
      ['0,105', '0.105'],
      ['0.105', '0.105'],
      ['1234,567', '1234.567'],
      ['1,250.50', '1250.5'],
      ['1.250,50', '1250.5'],
      ['1 250,50', '1250.5'],
      ['١٬٢٥٠', '1250'],
      ['1,000,000', '1000000'],
      ['.5', '0.5'],
      ['40.', '40'],
      [' 007.50 ', '7.5'],
      ['\u206640.5\u2069', '40.5'],
    ])('reads "%s" as %s', (text, expected) => {
      expect(parseDecimalInput(text, decimalSeparator)).toBe(expected);
    });

    it.each(['', '.', 'abc', '-5', '1e3', '1.2.3', '12,34.5', '1,250,5', '4 0', '9'.repeat(33)])(
      'rejects "%s"',
      (text) => {
        expect(parseDecimalInput(text, decimalSeparator)).toBeUndefined();
      },
    );
  });

  it.each([
    ['1,250', '.', '1250'],
    ['1,250', ',', '1.25'],
    ['1.250', '.', '1.25'],
    ['1.250', ',', '1250'],
  ])('resolves "%s" by the separator "%s" as %s', (text, decimalSeparator, expected) => {
    expect(parseDecimalInput(text, decimalSeparator)).toBe(expected);
  });
});

describe('parseIntegerInput', () => {
  it.each(['48250', '48,250', '48.250', '48 250', '٤٨٢٥٠', '٤٨٬٢٥٠'])('reads "%s"', (text) => {
    expect(parseIntegerInput(text)).toBe(48250);
  });

  it.each(['', '48,25', '48250.5', '4,8250', '-1', '1,000.000', '9'.repeat(20)])(
    'rejects "%s"',
    (text) => {
      expect(parseIntegerInput(text)).toBeUndefined();
    },
  );
});

describe('for any number', () => {
  const parameters = { seed: 20260908, numRuns: 2000 };
  const separators = fc.constantFrom('.', ',');
  const quantities = fc
    .oneof(fc.nat(999_999), fc.nat(1_000_000_000))
    .map((thousandths) => new Big(thousandths).div(1000).toFixed());

  it('reads formatted input back unchanged', () => {
    fc.assert(
      fc.property(quantities, separators, (value, separator) => {
        expect(parseDecimalInput(formatDecimalInput(value, separator), separator)).toBe(value);
      }),
      parameters,
    );
  });

  it.each([
    ['en-US', '.'],
    ['en-IN', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
    ['de-CH', '.'],
    ['ar-EG', '.'],
    ['fa-IR', '.'],
  ])('reads it as %s writes it', (locale, separator) => {
    const formatter = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
    fc.assert(
      fc.property(quantities, (value) => {
        expect(parseDecimalInput(formatter.format(Number(value)), separator)).toBe(value);
      }),
      parameters,
    );
  });

  it('returns a canonical decimal or nothing for arbitrary text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0019٥۵.,٫٬ -e') });
    fc.assert(
      fc.property(texts, separators, (text, separator) => {
        expect(parseDecimalInput(text, separator) ?? '0').toMatch(/^(0|[1-9]\d*)(\.\d*[1-9])?$/);
      }),
      parameters,
    );
  });
});
