import type {EventDetail, EventLevel, EventType, Profile, ProfileCard} from '../../../api/schema';
import {addLocalDays, getToday, getWallClockTime} from '../../../utils/wallClock';
import {toLocationValues, type LocationValues} from '../../venue/locationValues';
import {noRecurrence, type RecurrenceValues} from './recurrence';

/** Times are the venue's wall clock, numbers are the typed text, and '' is an absent value. */
export type EventValues = LocationValues & {
  /** Null once the host profile is deleted. */
  host: ProfileCard | null;
  title: string;
  type: EventType;
  styles: string[];
  level: EventLevel;
  teachers: ProfileCard[];
  description: string;
  coverUrl: string;
  websiteUrl: string;
  venue: string;
  startAt: string;
  endAt: string;
  /** Only a draft can change its recurrence, so any other event has `noRecurrence` here. */
  recurrence: RecurrenceValues;
  registrationOpen: boolean;
  priceText: string;
  capacity: string;
  roleRequired: boolean;
  maxRoleImbalance: string;
  regOpensAt: string;
  regClosesAt: string;
};

export function createDefaultValues(host: Profile): EventValues {
  const tomorrow = addLocalDays(getToday(), 1);
  return {
    host,
    title: '',
    type: 'class',
    styles: host.styles,
    level: 'all',
    teachers: host.kind === 'teacher' ? [host] : [],
    description: '',
    coverUrl: '',
    websiteUrl: '',
    venue: host.kind === 'school' ? host.name : '',
    ...toLocationValues(host),
    startAt: `${tomorrow}T19:00`,
    endAt: `${tomorrow}T20:00`,
    recurrence: noRecurrence,
    registrationOpen: true,
    priceText: '',
    capacity: '',
    roleRequired: false,
    maxRoleImbalance: '',
    regOpensAt: '',
    regClosesAt: '',
  };
}

export function toEventValues(event: EventDetail): EventValues {
  return {
    host: event.host ?? null,
    title: event.title,
    type: event.type,
    styles: event.styles,
    level: event.level,
    teachers: event.teachers,
    description: event.description,
    coverUrl: event.coverUrl ?? '',
    websiteUrl: event.websiteUrl ?? '',
    venue: event.venue,
    ...toLocationValues(event),
    startAt: getWallClockTime(event.startAt),
    endAt: getWallClockTime(event.endAt),
    recurrence: event.status === 'draft' ? {...noRecurrence, ...event.recurrence} : noRecurrence,
    registrationOpen: event.registrationOpen,
    priceText: event.priceText,
    capacity: String(event.capacity ?? ''),
    roleRequired: event.roleRequired,
    maxRoleImbalance: String(event.maxRoleImbalance ?? ''),
    regOpensAt: event.regOpensAt ? getWallClockTime(event.regOpensAt) : '',
    regClosesAt: event.regClosesAt ? getWallClockTime(event.regClosesAt) : '',
  };
}
