import type {Locale} from 'date-fns/locale';
import {enGB} from 'date-fns/locale/en-GB';
import {sl} from 'date-fns/locale/sl';
import type {Language} from '../api/schema';

export type DateStyle =
  | 'day' // 10
  | 'weekday' // Sunday
  | 'shortWeekday' // Sun
  | 'short' // 10 Jan
  | 'medium' // Sun 10 Jan
  | 'long' // Sunday, 10 January
  | 'withYear'; // 10 Jan 2027

type LocaleSettings = {
  languageTag: string;
  dateLocale: Locale;
  datePatterns: Record<DateStyle, [currentYear: string, otherYear?: string]>;
};

export const locales: Record<Language, LocaleSettings> = {
  en: {
    languageTag: 'en-GB',
    dateLocale: enGB,
    datePatterns: {
      day: ['d'],
      weekday: ['EEEE'],
      shortWeekday: ['EEE'],
      short: ['d MMM', 'd MMM y'],
      medium: ['EEE d MMM', 'EEE d MMM y'],
      long: ['EEEE, d MMMM', 'EEEE, d MMMM y'],
      withYear: ['d MMM y'],
    },
  },
  sl: {
    languageTag: 'sl-SI',
    dateLocale: sl,
    datePatterns: {
      day: ['d.'],
      weekday: ['EEEE'],
      shortWeekday: ['EEE'],
      short: ['d. MMM', 'd. MMM y'],
      medium: ['EEE, d. MMM', 'EEE, d. MMM y'],
      long: ['EEEE, d. MMMM', 'EEEE, d. MMMM y'],
      withYear: ['d. M. y'],
    },
  },
};
