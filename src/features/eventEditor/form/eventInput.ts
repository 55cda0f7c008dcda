import type {EventDetail, EventInput, EventUpdate, Recurrence} from '../../../api/schema';
import {getLocalDate} from '../../../utils/wallClock';
import {toLocationInput} from '../../venue/locationValues';
import {toEventValues, type EventValues} from './eventValues';
import {isGeneratedRule, previewSeries} from './recurrence';

const NOTIFIED_FIELDS = ['startAt', 'endAt', 'venue', 'address', 'city', 'lat', 'lng'] as const;

function toRecurrence({startAt, recurrence}: EventValues): Recurrence | undefined {
  const {rule, until, skippedDates, isLastWeekday} = recurrence;
  if (!isGeneratedRule(rule)) {
    return undefined;
  }
  const {dates} = previewSeries(getLocalDate(startAt), recurrence);
  return {
    rule,
    until,
    skippedDates: dates.filter(date => skippedDates.includes(date)),
    isLastWeekday: rule === 'monthly' ? isLastWeekday : undefined,
  };
}

/** `values` must have passed `eventSchema`. */
export function toEventInput(values: EventValues): EventInput {
  return {
    schoolId: values.host?.kind === 'school' ? values.host.id : null,
    title: values.title,
    type: values.type,
    styles: values.styles,
    level: values.level,
    teacherIds: values.teachers.map(({id}) => id),
    description: values.description,
    coverUrl: values.coverUrl || null,
    websiteUrl: values.websiteUrl || null,
    venue: values.venue,
    ...toLocationInput(values),
    startAt: values.startAt,
    endAt: values.endAt,
    recurrence: toRecurrence(values),
    registrationOpen: values.registrationOpen,
    priceText: values.priceText,
    capacity: values.capacity ? Number(values.capacity) : null,
    roleRequired: values.roleRequired,
    maxRoleImbalance: values.maxRoleImbalance ? Number(values.maxRoleImbalance) : null,
    regOpensAt: values.regOpensAt || null,
    regClosesAt: values.regClosesAt || null,
  };
}

export function toEventUpdate(values: EventValues, event: EventDetail): EventUpdate {
  const isDraftSeries = event.status === 'draft' && event.seriesId !== undefined;
  return {
    ...toEventInput(values),
    version: event.version,
    removeRecurrence: isDraftSeries && values.recurrence.rule === 'never',
  };
}

/** Reports whether saving `values` changes the time or venue, which notifies the audience. */
export function hasNotifiedChange(values: EventValues, event: EventDetail): boolean {
  const edited = toEventInput(values);
  const stored = toEventInput(toEventValues(event));
  return NOTIFIED_FIELDS.some(name => edited[name] !== stored[name]);
}
