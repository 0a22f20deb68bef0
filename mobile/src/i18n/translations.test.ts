import { LANGUAGES } from '../domain/settings';
import { i18n } from './translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');

/** Returns `[dottedKey, text]` for each string in `resource`. */
function flattenResource(resource, prefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenResource(value, `${prefix}${name}.`),
  );
}

function listMessages(language) {
  return flattenResource(i18n.getResourceBundle(language, 'translation')).map(([key, text]) => ({
    key: key.replace(PLURAL_SUFFIX, ''),
    pluralCategory: key.match(PLURAL_SUFFIX)?.[1],
    placeholders: (text.match(PLACEHOLDER) ?? []).sort().join(),
    text,
  }));
}

const englishMessages = new Map(listMessages('en').map(message => [message.key, message]));

describe.each(TRANSLATED_LANGUAGES)('%s', language => {
  const messages = listMessages(language);

  test('has the same keys as English', () => {
    expect(new Set(messages.map(({ key }) => key))).toEqual(new Set(englishMessages.keys()));
  });

  test('has the same placeholders as English', () => {
    const mismatches = messages.filter(
      ({ key, placeholders }) => placeholders !== englishMessages.get(key)?.placeholders,
    );

    expect(mismatches).toEqual([]);
  });

  test('has no empty text', () => {
    expect(messages.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  test('copies no English text of several words', () => {
    const copies = messages.filter(
      ({ key, text }) => text === englishMessages.get(key)?.text && /[a-z] [a-z]/i.test(text),
    );

    expect(copies).toEqual([]);
  });
});

test.each(LANGUAGES)('%s has each of its CLDR plural forms', language => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = [...englishMessages.values()]
    .filter(({ pluralCategory }) => pluralCategory)
    .flatMap(({ key }) => pluralCategories.map(category => `${key}_${category}`));

  const pluralKeys = listMessages(language)
    .filter(({ pluralCategory }) => pluralCategory)
    .map(({ key, pluralCategory }) => `${key}_${pluralCategory}`);

  expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
});

test.each([
  [1, '1 новый токен на OKX'],
  [3, '3 новых токена на OKX'],
  [11, '11 новых токенов на OKX'],
  [21, '21 новый токен на OKX'],
])('selects the Russian plural form for a count of %i', (count, expected) => {
  const t = i18n.getFixedT('ru');

  expect(t('listings.notification.summaryTitle', { count, exchange: 'OKX' })).toBe(expected);
});
