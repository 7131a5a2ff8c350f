import { toKey } from './words';

const TRUE_WORDS =
  '1 x y yes true full نعم صح صحيح كامل ممتلئ فل ja wahr voll sim si oui vrai да tak evet ano igen';
const FALSE_WORDS =
  '0 n no false partial لا خطأ جزئي nein falsch não non faux falso нет nie hayır ne nem nee nej';
const CHECK_MARK = /^[✓✔☑✅]/;

const VALUE_BY_KEY = new Map([
  ...TRUE_WORDS.split(' ').map((word) => [toKey(word), true] as const),
  ...FALSE_WORDS.split(' ').map((word) => [toKey(word), false] as const),
]);

/** Returns undefined for text that is neither a yes nor a no. */
export function parseBooleanCell(text: string): boolean | undefined {
  const value = VALUE_BY_KEY.get(text) ?? VALUE_BY_KEY.get(toKey(text.replace(/[.,]0+$/, '')));
  return value ?? (CHECK_MARK.test(text) ? true : undefined);
}
