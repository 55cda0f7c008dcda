import {array, boolean, mixed, object, string, type ObjectSchema, type TestContext} from 'yup';
import {getFieldErrorMessage} from '../../../api/errorMessages';
import type {EventLevel, EventType, ProfileCard} from '../../../api/schema';
import {
  createFieldMessage,
  createIntegerTextSchema,
  createTextSchema,
  websiteSchema,
} from '../../../forms/schemas';
import {getLanguage, i18n} from '../../../i18n';
import {getFormatters} from '../../../i18n/formatters';
import {getLocalDate, MINUTES_PER_DAY} from '../../../utils/wallClock';
import {stylesSchema} from '../../catalog/stylesSchema';
import {locationSchemaFields} from '../../venue/locationValues';
import type {EventValues} from './eventValues';
import {isGeneratedRule, previewSeries, type RecurrenceValues} from './recurrence';
import {getDurationMinutes, isCompleteTime} from './schedule';

const MAX_TEACHER_COUNT = 100;
const MAX_DURATION_MINUTES = 31 * MINUTES_PER_DAY;

const t = i18n.getFixedT(null, ['eventEditor', 'errors']);

/** Returns the error message for a rule that involves several fields, or undefined if it holds. */
type Check = (values: EventValues) => string | undefined;

const checkStart: Check = ({startAt}) =>
  isCompleteTime(startAt) ? undefined : t('errors.incompleteTime');

const checkEnd: Check = ({startAt, endAt}) => {
  const minuteCount = getDurationMinutes(startAt, endAt);
  if (minuteCount === undefined) {
    return isCompleteTime(endAt) ? undefined : t('errors.incompleteTime');
  }
  if (minuteCount <= 0) {
    return getFieldErrorMessage({code: 'not_after_start'});
  }
  return minuteCount > MAX_DURATION_MINUTES ? t('errors:code.duration_too_long') : undefined;
};

const checkRecurrence: Check = ({startAt, recurrence}) => {
  if (!isGeneratedRule(recurrence.rule) || !isCompleteTime(startAt)) {
    return undefined;
  }
  const {dates, includedDates, isOverLimit} = previewSeries(getLocalDate(startAt), recurrence);
  const lastDate = includedDates.at(-1);
  if (!lastDate) {
    return t(dates.length === 0 ? 'errors.untilBeforeStart' : 'errors.allDatesSkipped');
  }
  const date = getFormatters(getLanguage()).formatDate(lastDate, 'withYear');
  return isOverLimit
    ? `${t('errors:code.too_many_occurrences')} ${t('errors:detail.lastValidDate', {date})}`
    : undefined;
};

const checkRegistrationOpening: Check = ({regOpensAt, regClosesAt, startAt}) =>
  regOpensAt && !regClosesAt && regOpensAt >= startAt ? t('errors.opensAfterStart') : undefined;

const checkRegistrationClosing: Check = ({regOpensAt, regClosesAt}) =>
  regClosesAt && regClosesAt <= regOpensAt ? t('errors.closesBeforeOpening') : undefined;

function toYupTest(check: Check, path?: string) {
  return (_value: unknown, {parent, createError}: TestContext) => {
    const message = check(parent);
    return message === undefined || createError({message, path});
  };
}

export const eventSchema: ObjectSchema<EventValues> = object({
  host: mixed<ProfileCard>().nullable().defined(),
  title: createTextSchema({min: 3, max: 120}),
  type: mixed<EventType>().defined(),
  styles: stylesSchema,
  level: mixed<EventLevel>().defined(),
  teachers: array(mixed<ProfileCard>().defined())
    .defined()
    .max(MAX_TEACHER_COUNT, createFieldMessage('too_many', MAX_TEACHER_COUNT)),
  description: createTextSchema({max: 20_000}),
  coverUrl: string().defined(),
  websiteUrl: websiteSchema,
  venue: createTextSchema({min: 1, max: 200}),
  ...locationSchemaFields,
  startAt: string().defined().test(toYupTest(checkStart)),
  endAt: string().defined().test(toYupTest(checkEnd)),
  recurrence: mixed<RecurrenceValues>()
    .defined()
    .test(toYupTest(checkRecurrence, 'recurrence.until')),
  registrationOpen: boolean().defined(),
  priceText: createTextSchema({max: 200}),
  capacity: createIntegerTextSchema({min: 1, max: 5000}),
  roleRequired: boolean().defined(),
  maxRoleImbalance: createIntegerTextSchema({min: 1, max: 50}),
  regOpensAt: string().defined().test(toYupTest(checkRegistrationOpening)),
  regClosesAt: string().defined().test(toYupTest(checkRegistrationClosing)),
});
