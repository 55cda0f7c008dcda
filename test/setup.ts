import './removeNonHermesApis';
import 'intl-pluralrules';
import {i18n} from '../src/i18n';
import '../src/i18n/addAllNamespaces';
import {TEST_NOW} from './clock';

beforeEach(async () => {
  await i18n.changeLanguage('en');
  jest.useFakeTimers({now: new Date(TEST_NOW)});
});
