import { normalizeSearchText, parseSearchTerms } from '../../domain/search';
import { CURRENCY_NAMES } from '../../i18n/currencyNames';

/** Returns the codes whose code or name, in either language, matches `query`. `firstCodes` lead. */
export function searchCurrencies(query: string, firstCodes: readonly string[]): string[] {
  const terms = parseSearchTerms(query);
  const codes = new Set([...firstCodes, ...Object.keys(CURRENCY_NAMES)]);
  return [...codes].filter((code) => {
    const names = Object.values(CURRENCY_NAMES[code] ?? {});
    const text = normalizeSearchText([code, ...names].join(' '));
    return terms.every((term) => text.includes(term));
  });
}
