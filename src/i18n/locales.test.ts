import type { Language } from '../domain/languages';
import { LANGUAGES } from '../domain/languages';
import { createI18n, localeLoaders } from './i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(value: unknown, key = ''): [string, string][] {
  if (typeof value === 'string') {
    return [[key, value]];
  }
  return Object.entries(value as object).flatMap(([name, child]) =>
    flattenStrings(child, key ? `${key}.${name}` : name),
  );
}

async function loadStrings(language: Language) {
  const strings = flattenStrings(await localeLoaders[language]());
  // CLDR gives a currency a symbol in some languages only.
  return new Map(strings.filter(([key]) => !key.startsWith('regions.currencySymbols.')));
}

function findPlaceholders(text = '') {
  const placeholders = text.match(/{{\w+|<\w+>/g) ?? [];
  // A plural form may spell out its count.
  return [...new Set(placeholders)].filter(name => name !== '{{count').sort();
}

describe.each(LANGUAGES)('locale %s', language => {
  test('has every English key, in each of its own plural forms, and no other key', async () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...(await loadStrings('en')).keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );
    const keys = [...(await loadStrings(language)).keys()];

    expect({
      missing: expectedKeys.filter(key => !keys.includes(key)),
      extra: keys.filter(key => !expectedKeys.includes(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('has the placeholders of the English strings', async () => {
    const english = await loadStrings('en');
    const mismatches = [...(await loadStrings(language))].filter(([key, text]) => {
      const englishText = english.get(key) ?? english.get(key.replace(PLURAL_SUFFIX, '_other'));
      return findPlaceholders(text).join() !== findPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });

  test('has no empty string', async () => {
    expect([...(await loadStrings(language))].filter(([, text]) => text === '')).toEqual([]);
  });
});

test('loads only the active language', async () => {
  const i18n = await createI18n('de');

  expect(Object.keys(i18n.store.data)).toEqual(['de']);
});
