import { listCurrencies, searchCurrencies } from '../currencySearch';

it.each([
  ['sar', 'SAR'],
  ['saudi riyal', 'SAR'],
  ['دينار كويتي', 'KWD'],
  ['درهم اماراتي', 'AED'],
])('finds "%s" as %s', (query, expected) => {
  expect(searchCurrencies(query, listCurrencies([], 'en'))).toEqual([expected]);
});

it('lists the given codes first and only once', () => {
  const codes = listCurrencies(['USD', 'SAR', 'USD'], 'en');

  expect(codes.slice(0, 3)).toEqual(['USD', 'SAR', 'AFN']);
  expect(codes.filter((code) => code === 'USD')).toHaveLength(1);
});

it('lists a given code that has no name', () => {
  expect(searchCurrencies('hrk', listCurrencies(['HRK'], 'en'))).toEqual(['HRK']);
});

it.each([
  ['en', ['DZD', 'BHD', 'JOD']],
  ['ar', ['JOD', 'BHD', 'DZD']],
] as const)('orders currencies by their name in %s', (locale, expected) => {
  const codes = listCurrencies([], locale).filter((code) => ['BHD', 'DZD', 'JOD'].includes(code));

  expect(codes).toEqual(expected);
});
