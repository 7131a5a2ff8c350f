import type { Locale } from '../../domain/records';
import { normalizeSearchText, parseSearchTerms } from '../../domain/search';
import { CURRENCY_NAMES } from '../../i18n/currencyNames';

export function getCurrencyName(code: string, locale: Locale): string {
  return CURRENCY_NAMES[code]?.[locale] ?? code;
}

/** Returns `firstCodes`, then every other code in the alphabetical order of its name in `locale`. */
export function listCurrencies(firstCodes: readonly string[], locale: Locale): string[] {
  const collator = new Intl.Collator(locale);
  const sortedCodes = Object.keys(CURRENCY_NAMES).sort((first, second) =>
    collator.compare(getCurrencyName(first, locale), getCurrencyName(second, locale)),
  );
  return [...new Set([...firstCodes, ...sortedCodes])];
}

/** Returns the `codes` whose code or name, in either language, matches `query`. */
export function searchCurrencies(query: string, codes: readonly string[]): string[] {
  const terms = parseSearchTerms(query);
  return codes.filter((code) => {
    const names = Object.values(CURRENCY_NAMES[code] ?? {});
    const text = normalizeSearchText([code, ...names].join(' '));
    return terms.every((term) => text.includes(term));
  });
}
