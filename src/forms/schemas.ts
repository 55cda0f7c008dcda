import {string} from 'yup';
import {getFieldErrorMessage} from '../api/errorMessages';
import type {FieldErrorCode} from '../api/schema';
import {i18n} from '../i18n';
import {countCharacters} from '../utils/text';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;
// The scheme is optional because the server adds https to an address without one.
const WEBSITE_PATTERN = /^(https?:\/\/)?[^\s/:@?#.]+(\.[^\s/:@?#.]+)+(:\d+)?([/?#]\S*)?$/i;

/** Returns a yup message that is translated at validation time, so a schema can be a constant. */
export function createFieldMessage(code: FieldErrorCode, limit?: number) {
  return () => getFieldErrorMessage({code, limit});
}

/** Trimmed text, measured as the server measures it. A `min` of 1 or more makes it required. */
export function createTextSchema({min = 0, max}: {min?: number; max: number}) {
  return string()
    .trim()
    .defined()
    .test('required', createFieldMessage('required'), text => min === 0 || text !== '')
    .test(
      'min',
      createFieldMessage('too_short', min),
      text => !text || countCharacters(text) >= min,
    )
    .test('max', createFieldMessage('too_long', max), text => countCharacters(text) <= max);
}

export function createEmailSchema() {
  return createTextSchema({min: 1, max: 254}).matches(EMAIL_PATTERN, {
    excludeEmptyString: true,
    message: () => i18n.t('errors:field.email'),
  });
}

export const websiteSchema = createTextSchema({max: 2000}).matches(WEBSITE_PATTERN, {
  excludeEmptyString: true,
  message: () => i18n.t('components:websiteField.invalid'),
});

/** An optional whole number, as the text that was typed. */
export function createIntegerTextSchema({min, max}: {min: number; max: number}) {
  return string()
    .trim()
    .defined()
    .test('integer', (text, {createError}) => {
      if (text === '') {
        return true;
      }
      if (!/^-?\d+$/.test(text)) {
        return createError({message: i18n.t('errors:field.integer')});
      }
      if (Number(text) < min) {
        return createError({message: createFieldMessage('too_small', min)});
      }
      return Number(text) <= max || createError({message: createFieldMessage('too_large', max)});
    });
}
