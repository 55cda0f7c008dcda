import {i18n, languages, matchLanguage} from '.';
import en from './en';
import sl from './sl';

const pluralSuffix = /_(one|two|few|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{key: prefix + name, text: value}]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

const messagesByLanguage = {en: flattenMessages(en), sl: flattenMessages(sl)};

function listBaseKeys(language) {
  return messagesByLanguage[language].map(({key}) => key.replace(pluralSuffix, ''));
}

// `count` is exempt: a plural form may spell its number out.
function listPlaceholders(language) {
  return messagesByLanguage[language].flatMap(({key, text}) =>
    [...text.matchAll(/{{\s*(\w+)/g)]
      .filter(([, name]) => name !== 'count')
      .map(([, name]) => `${key.replace(pluralSuffix, '')}: ${name}`),
  );
}

function findMissing(expected, actual) {
  const actualSet = new Set(actual);
  return [...new Set(expected)].filter(value => !actualSet.has(value));
}

describe.each(languages)('%s translations', language => {
  it('have every key of the other language', () => {
    expect(findMissing(languages.flatMap(listBaseKeys), listBaseKeys(language))).toEqual([]);
  });

  it('have every placeholder of the other language', () => {
    const expected = languages.flatMap(listPlaceholders);

    expect(findMissing(expected, listPlaceholders(language))).toEqual([]);
  });

  it('have every plural form of the language', () => {
    const keys = messagesByLanguage[language].map(({key}) => key);
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const expected = keys
      .filter(key => pluralSuffix.test(key))
      .flatMap(key => pluralCategories.map(category => key.replace(pluralSuffix, `_${category}`)));

    expect(findMissing(expected, keys)).toEqual([]);
  });
});

it.each([
  [1, 'Imaš še 1 poskus.'],
  [2, 'Imaš še 2 poskusa.'],
  [3, 'Imaš še 3 poskuse.'],
  [5, 'Imaš še 5 poskusov.'],
  [21, 'Imaš še 21 poskusov.'],
  [102, 'Imaš še 102 poskusa.'],
])('selects the Slovenian plural form for %i', (count, expected) => {
  expect(i18n.t('errors:detail.remainingAttempts', {count, lng: 'sl'})).toBe(expected);
});

it('matches the first supported device language', () => {
  expect(matchLanguage(['de-AT', 'sl-SI', 'en-US'])).toBe('sl');
});

it('falls back to English when no device language is supported', () => {
  expect(matchLanguage(['de-AT'])).toBe('en');
});
