import './removeNonHermesApis';
import 'intl-pluralrules';
import {i18n} from '../src/i18n';
import {TEST_NOW} from './clock';

beforeEach(async () => {
  await i18n.changeLanguage('en');
  jest.useFakeTimers({now: new Date(TEST_NOW)});
});
