import { searchCurrencies } from '../currencySearch';

it.each([
  ['sar', 'SAR'],
  ['saudi riyal', 'SAR'],
  ['دينار كويتي', 'KWD'],
  ['درهم اماراتي', 'AED'],
])('finds "%s" as %s', (query, expected) => {
  expect(searchCurrencies(query, [])).toEqual([expected]);
});

it('lists the given codes first and only once', () => {
  const codes = searchCurrencies('', ['USD', 'SAR', 'USD']);

  expect(codes.slice(0, 3)).toEqual(['USD', 'SAR', 'AED']);
  expect(codes.filter((code) => code === 'USD')).toHaveLength(1);
});

it('lists a given code that has no name', () => {
  expect(searchCurrencies('hrk', ['HRK'])).toEqual(['HRK']);
});
