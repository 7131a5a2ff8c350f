import { parseDateCell } from '../cells/dateCell';
import { parseNumberCell } from '../cells/numberCell';

describe('parseDateCell', () => {
  it.each([
    '2024-01-31',
    '2024/1/31 23:59',
    '2024-01-31T23:59:00Z',
    '31/01/2024',
    '1/31/2024 4:05 PM',
    '31.01.24',
    '31 Jan 2024',
    '31-Jan-24',
    'January 31st, 2024',
    '٣١ يناير ٢٠٢٤',
    '20240131',
    '45322.75',
  ])('reads %s', (cell) => {
    expect(parseDateCell(cell, 'dayFirst')).toBe('2024-01-31');
  });

  it.each(['2023-02-29', '13/13/2024', '1445/07/19', '2200-01-01', 'Jan 2024', 'Total', '12'])(
    'refuses %s',
    (cell) => {
      expect(parseDateCell(cell, 'dayFirst')).toBeUndefined();
    },
  );
});

describe('parseNumberCell', () => {
  it.each([
    '1234.5',
    '1234,50',
    '1,234.50',
    '1.234,5',
    '1\u00a0234,5',
    "1'234.50",
    '١٬٢٣٤٫٥',
    '１２３４.５',
    '1.2345E+03',
    '$1,234.50',
    '1234,5 €',
    'SAR 1234.5',
    'Rs.1234.5',
    '1234.5 km',
  ])('reads %s', (cell) => {
    expect(parseNumberCell(cell, '.')).toBe('1234.5');
  });

  it.each(['-12.5', '-$12.50', '(12.50)'])('reads %s as negative', (cell) => {
    expect(parseNumberCell(cell, '.')).toBe('-12.5');
  });

  it.each(['1.5k', 'about 12', '12 + 3', '1,2,3', '$.99', '#DIV/0!', 'NaN', '12%'])(
    'refuses %s',
    (cell) => {
      expect(parseNumberCell(cell, '.')).toBeUndefined();
    },
  );
});
