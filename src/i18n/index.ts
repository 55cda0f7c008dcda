import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import type {Language} from '../api/schema';
import type en from './en';
import initialEn from './en/initial';
import initialSl from './sl/initial';

// Keys are typed from English alone, so Slovenian is free to add its `_two` and `_few` forms.
// translations.test.ts keeps the two languages in step.
declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const languages = ['en', 'sl'] as const satisfies Language[];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // Only the namespaces used outside lazy screens. Copies, because i18next adds the others to them.
  resources: {en: {...initialEn}, sl: {...initialSl}},
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: {escapeValue: false},
});

function isLanguage(value: unknown): value is Language {
  return languages.some(language => language === value);
}

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(tag => tag.split('-')[0]).find(isLanguage) ?? 'en';
}

export function getLanguage(): Language {
  return matchLanguage([i18n.language]);
}
