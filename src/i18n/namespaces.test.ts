import { LANGUAGES } from '@duemap/contracts';
import { NAMESPACES } from './namespaces';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(tree, prefix) {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getTexts(language) {
  return new Map(
    Object.entries(NAMESPACES).flatMap(([name, texts]) =>
      flattenTexts(texts[language], `${name}:`),
    ),
  );
}

/** A plural form may spell out its count, so `count` is not required. */
function listPlaceholders(text) {
  return [...new Set(text.match(/{{(?!count}})\w+}}/g))].sort().join();
}

const englishTexts = getTexts('en');

describe.each(LANGUAGES)('the %s translations', (language) => {
  const texts = getTexts(language);

  it('have every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()]
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      );

    expect(expectedKeys.filter((key) => !texts.has(key))).toEqual([]);
  });

  it('use the placeholders of the English text', () => {
    const mismatches = [...texts].filter(
      ([key, text]) =>
        !PLURAL_SUFFIX.test(key) &&
        listPlaceholders(text) !== listPlaceholders(englishTexts.get(key)),
    );

    expect(mismatches).toEqual([]);
  });
});
