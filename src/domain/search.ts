import { normalizeDigits } from './numberInput';

const NON_ASCII = /[\u0080-\uffff]/;
/** Latin accents, Arabic vowel and hamza marks, the superscript alef and the tatweel. */
const IGNORED_MARKS = /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u0640]/g;

/** Folds case, diacritics, alef variants, final ya and ta marbuta, and digit scripts. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  // NFKD splits أ, إ and آ into a bare alef and a mark.
  return normalizeDigits(lowerCaseText.normalize('NFKD'))
    .replace(IGNORED_MARKS, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ى/g, 'ي')
    .replace(/ة/g, 'ه');
}

/** Splits `query` into normalized words. A text matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
