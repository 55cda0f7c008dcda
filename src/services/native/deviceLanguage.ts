import {getLocales} from 'react-native-localize';
import type {DeviceLanguage} from '../types';

export const deviceLanguage: DeviceLanguage = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};
