import type {Language} from '../api/schema';
import {createDateFormatters} from './dateFormatters';
import {createNumberFormatters} from './numberFormatters';
import {useLanguage} from './useLanguage';

export type Formatters = ReturnType<typeof createDateFormatters> &
  ReturnType<typeof createNumberFormatters>;

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function getFormatters(language: Language): Formatters {
  formattersByLanguage[language] ??= {
    ...createDateFormatters(language),
    ...createNumberFormatters(language),
  };
  return formattersByLanguage[language];
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
