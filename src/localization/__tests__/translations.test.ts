import { LANGUAGES } from '../../domain/preferences/preferences';
import { createI18n } from '../createI18n';

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getTexts(language) {
  return new Map(flattenTexts(createI18n(language).getResourceBundle(language, 'translation')));
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const ENGLISH_TEXTS = getTexts('en');

describe.each(LANGUAGES)('%s', (language) => {
  const texts = getTexts(language);

  it('has exactly the English keys, with each of its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...ENGLISH_TEXTS.keys()].flatMap((key) =>
      /_(one|other)$/.test(key) ? pluralCategories.map((category) => key.replace(/[a-z]+$/, category)) : key,
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('keeps every placeholder', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const englishText = ENGLISH_TEXTS.get(key) ?? ENGLISH_TEXTS.get(key.replace(/_[a-z]+$/, '_other')) ?? '';
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });
});
