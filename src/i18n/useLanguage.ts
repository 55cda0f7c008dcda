import {useTranslation} from 'react-i18next';
import type {Language} from '../api/schema';
import {matchLanguage} from '.';

export function useLanguage(): Language {
  const {i18n} = useTranslation();
  return matchLanguage([i18n.language]);
}
