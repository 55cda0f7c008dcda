import {useTranslation} from 'react-i18next';
import type {Recurrence} from '../../../api/schema';
import {useFormatters} from '../../../i18n/formatters';
import {joinFacts, type OptionalText} from '../../../utils/text';
import {getLocalDate} from '../../../utils/wallClock';
import {useStyleCatalog} from '../../catalog/useStyleCatalog';
import type {EventValues} from '../form/eventValues';
import {getWeekOfMonth, isGeneratedRule, previewSeries} from '../form/recurrence';
import {useRecurrenceLabels} from '../useRecurrenceLabels';

function joinLines(lines: OptionalText[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Describes each step in a few lines. `values` must have passed `eventSchema`. */
export function useStepSummaries(values: EventValues, publishedRecurrence?: Recurrence) {
  const {t} = useTranslation(['eventEditor', 'common', 'venue']);
  const {formatDateTime, formatDateTimeRange} = useFormatters();
  const {formatStyleNames} = useStyleCatalog();
  const {formatWeekOfMonth, formatDateCount, formatRecurrence} = useRecurrenceLabels();

  function describeRecurrence({startAt, recurrence}: EventValues): OptionalText {
    const {rule, isLastWeekday} = recurrence;
    if (!isGeneratedRule(rule)) {
      return rule === 'custom' && t('common:recurrenceRule.custom');
    }
    const firstDate = getLocalDate(startAt);
    return joinFacts([
      rule === 'monthly'
        ? formatWeekOfMonth(getWeekOfMonth(firstDate, isLastWeekday), firstDate)
        : t(`common:recurrenceRule.${rule}`),
      formatDateCount(previewSeries(firstDate, recurrence).includedDates),
    ]);
  }

  function describeRegistration({
    capacity,
    priceText,
    maxRoleImbalance,
    regOpensAt,
    regClosesAt,
  }: EventValues): string {
    if (!values.registrationOpen) {
      return joinLines([t('review.noRegistration'), priceText]);
    }
    return joinLines([
      joinFacts([
        capacity.trim() ? t('review.capacity', {count: Number(capacity)}) : t('review.unlimited'),
        priceText,
      ]),
      values.roleRequired &&
        joinFacts([
          t('review.roleRequired'),
          maxRoleImbalance && t('review.imbalance', {limit: maxRoleImbalance}),
        ]),
      regOpensAt && t('review.opensAt', {time: formatDateTime(regOpensAt)}),
      regClosesAt && t('review.closesAt', {time: formatDateTime(regClosesAt)}),
    ]);
  }

  const guestTeachers = values.teachers.filter(({id}) => id !== values.host?.id);
  return {
    basics: joinLines([
      joinFacts([
        t(`common:eventType.${values.type}`),
        t(`common:level.${values.level}`),
        formatStyleNames(values.styles),
      ]),
      joinFacts([values.host?.name, guestTeachers.map(({name}) => name).join(', ')]),
    ]),
    where: joinLines([
      values.venue,
      joinFacts([values.address, values.city?.name, values.pin && t('venue:pin.isSet')]),
    ]),
    when: joinLines([
      formatDateTimeRange(values.startAt, values.endAt),
      publishedRecurrence ? formatRecurrence(publishedRecurrence) : describeRecurrence(values),
    ]),
    registration: describeRegistration(values),
  };
}
