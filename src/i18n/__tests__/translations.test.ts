import { createI18n, selectLanguage } from '../createI18n';
import { de } from '../de';
import { en } from '../en';

function flattenTexts(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const englishTexts = new Map(flattenTexts(en));
const germanTexts = new Map(flattenTexts(de));

/** A singular can spell out its count in one language only. */
function listParameters(texts) {
  return [...texts].map(([key, text]) => {
    const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
    const requiredNames = names.filter((name) => name !== 'count' || !key.endsWith('_one'));
    return [key, [...new Set(requiredNames)].sort()];
  });
}

it('has the same keys in both languages', () => {
  expect([...germanTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
});

it('interpolates the same parameters in both languages', () => {
  expect(Object.fromEntries(listParameters(germanTexts))).toEqual(
    Object.fromEntries(listParameters(englishTexts)),
  );
});

it('has no empty text', () => {
  expect([...englishTexts, ...germanTexts].filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('has both forms of every plural', () => {
  const listStems = (suffix) =>
    [...englishTexts.keys()]
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.slice(0, -suffix.length));
  expect(listStems('_one')).toEqual(listStems('_other'));
});

it('selects the German plural form by count', () => {
  const { t } = createI18n('de');
  expect([1, 2].map((count) => t('settings.storage.confirmTitle', { count }))).toEqual([
    '1 Video entfernen?',
    '2 Videos entfernen?',
  ]);
});

it.each([
  [['de', 'en'], 'de'],
  [['fr', 'de'], 'de'],
  [['fr'], 'en'],
])('selects the language for the phone languages %j', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});
