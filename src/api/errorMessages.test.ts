import {i18n} from '../i18n';
import {getErrorMessage} from './errorMessages';

it.each([
  ['invalid_code', {remainingAttempts: 1}, '1 attempt left.'],
  ['invalid_code', {remainingAttempts: 0}, 'Ask for a new one.'],
  ['capacity_below_confirmed', {confirmedCount: 3}, '3 are already confirmed.'],
  ['too_many_occurrences', {limit: 52, lastValidDate: '2028-01-02'}, 'date is 2 Jan 2028.'],
  ['payload_too_large', {limit: 15}, 'The limit is 15 MB.'],
  ['image_too_large', {limit: 50}, 'The limit is 50 megapixels.'],
])('adds the details of %s %j', (code, details, expected) => {
  expect(getErrorMessage({code, details, status: 400})).toContain(expected);
});

it('hides the text of an error that is not from the API', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(i18n.t('errors:unexpected'));
});

it('shows the general message for an unknown error code', () => {
  expect(getErrorMessage({code: 'added_later', status: 409})).toBe(i18n.t('errors:unexpected'));
});

it('uses the current language', async () => {
  await i18n.changeLanguage('sl');

  expect(getErrorMessage({code: 'event_full', status: 409})).toBe('Vsa mesta so zasedena.');
});
