import { ar } from '../ar';
import { createI18n } from '../createI18n';
import { en } from '../en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const ARABIC_PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

function flattenTexts(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]: [string, object | string]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** The sorted keys that a language with `pluralForms` needs for the keys of `texts`. */
function expandKeys(texts: ReadonlyMap<string, string>, pluralForms: string[]): string[] {
  const keys = [...texts.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralForms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`))
      : key,
  );
  return [...new Set(keys)].sort();
}

function listPlaceholders(text = ''): string {
  return [...new Set(text.match(/{{.+?}}/g))].sort().join();
}

const englishTexts = new Map(flattenTexts(en));
const arabicTexts = new Map(flattenTexts(ar));

it('has both English plural forms of every counted text', () => {
  expect([...englishTexts.keys()].sort()).toEqual(expandKeys(englishTexts, ['one', 'other']));
});

it('has every English key in Arabic, with all six plural forms', () => {
  expect([...arabicTexts.keys()].sort()).toEqual(expandKeys(englishTexts, ARABIC_PLURAL_FORMS));
});

it('has the same placeholders in both languages', () => {
  // A singular form may spell out its number.
  const mismatches = [...englishTexts].filter(
    ([key, text]) =>
      !key.endsWith('_one') && listPlaceholders(text) !== listPlaceholders(arabicTexts.get(key)),
  );

  expect(mismatches).toEqual([]);
});

it('has no empty text', () => {
  expect([...englishTexts, ...arabicTexts].filter(([, text]) => text.trim() === '')).toEqual([]);
});

it.each([
  [0, 'zero'],
  [1, 'one'],
  [2, 'two'],
  [3, 'few'],
  [11, 'many'],
  [100, 'other'],
])('selects for %i the Arabic plural form %s', (count, expected) => {
  const i18n = createI18n('ar');
  const forms = ARABIC_PLURAL_FORMS.map((form) => [`probe_${form}`, form]);
  const probe = i18n.cloneInstance({ forkResourceStore: true });
  probe.addResources('ar', 'translation', Object.fromEntries(forms));

  expect(probe.t('probe', { count, defaultValue: '' })).toBe(expected);
});
