import { normalizeSearchText } from '../../search';

/** Names and keywords come early, and this bounds the work for a very long cell. */
const MAX_SCANNED_LENGTH = 500;
const WORD_SEPARATORS = /[^a-z0-9\u00c0-\u058f\u0621-\u1fff\u3040-\ud7ff]+/;
const ARABIC_ARTICLE = /^(بال|ال|لل)(?=..)/;

/** Splits `text` into words without case, diacritics, punctuation or the Arabic article. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text.slice(0, MAX_SCANNED_LENGTH))
    .split(WORD_SEPARATORS)
    .filter(Boolean)
    .map((word) => word.replace(ARABIC_ARTICLE, ''));
}

/** `Fuel-up Date` and `fuelup_date` have the same key. */
export function toKey(text: string): string {
  return splitWords(text).join('');
}

/**
 * Returns a function that finds the value whose keywords a text contains as a whole word. Each
 * entry is a value and its space-separated keywords, and an earlier entry wins.
 */
export function createKeywordMatcher<const Value>(
  entries: readonly (readonly [Value, string])[],
): (text: string | undefined) => Value | undefined {
  const rankByWord = new Map(
    entries.flatMap(([, keywords], rank) => splitWords(keywords).map((word) => [word, rank])),
  );
  return (text) => {
    if (!text) return undefined;
    let bestRank = entries.length;
    for (const word of splitWords(text)) {
      bestRank = Math.min(bestRank, rankByWord.get(word) ?? bestRank);
    }
    return entries[bestRank]?.[0];
  };
}

/** Returns the member of `values` that `text` spells, in any letter case. */
export function findEnumValue<Value extends string>(
  values: readonly Value[],
  text: string | undefined,
): Value | undefined {
  if (!text) return undefined;
  const key = toKey(text);
  return values.find((value) => value.toLowerCase() === key);
}
