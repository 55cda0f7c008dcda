import {getLanguage, i18n} from '../i18n';
import {getFormatters} from '../i18n/formatters';
import {isApiError, type ApiError} from './apiError';
import type {FieldError} from './schema';

const t = i18n.getFixedT(null, 'errors');

function describeLimit(code: ApiError['code'], limit: number): string | undefined {
  switch (code) {
    case 'payload_too_large':
      return t('detail.megabyteLimit', {limit});
    case 'image_too_large':
      return t('detail.megapixelLimit', {limit});
    case 'rate_limited':
    case 'too_many_entries':
      return t('detail.limit', {limit});
    default:
      return undefined;
  }
}

function describeDetails({code, details = {}}: ApiError): string | undefined {
  const {remainingAttempts, confirmedCount, lastValidDate, limit} = details;
  if (remainingAttempts !== undefined) {
    return remainingAttempts > 0
      ? t('detail.remainingAttempts', {count: remainingAttempts})
      : t('detail.noRemainingAttempts');
  }
  if (confirmedCount !== undefined) {
    return t('detail.confirmedCount', {count: confirmedCount});
  }
  if (lastValidDate !== undefined) {
    const date = getFormatters(getLanguage()).formatDate(lastValidDate, 'withYear');
    return t('detail.lastValidDate', {date});
  }
  return limit === undefined ? undefined : describeLimit(code, limit);
}

/** Returns the text to show for any thrown value, in the current language. */
export function getErrorMessage(error: unknown): string {
  // A server that is newer than the app can send a code without a translation.
  if (!isApiError(error) || !i18n.exists(`errors:code.${error.code}`)) {
    return t('unexpected');
  }
  return [t(`code.${error.code}`), describeDetails(error)].filter(Boolean).join(' ');
}

/** Returns the text under a form field, for the server's errors and the form's own alike. */
export function getFieldErrorMessage({code, limit}: FieldError): string {
  switch (code) {
    case 'required':
    case 'invalid':
    case 'unknown_value':
    case 'not_after_start':
      return t(`field.${code}`);
    case 'too_short':
    case 'too_long':
    case 'too_small':
    case 'too_large':
    case 'too_many':
      return limit === undefined ? t('field.invalid') : t(`field.${code}`, {count: limit});
  }
}
