import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {Language} from '../api/schema';
import {
  countLocalDays,
  getDeviceOffsetMinutes,
  getLastEventDate,
  getLocalDate,
  getOffsetMinutes,
  getTimeOfDay,
  getToday,
  getWallClockAt,
  isAllDayEvent,
  isMultiDayEvent,
} from '../utils/wallClock';
import {i18n} from '.';
import {locales, type DateStyle} from './locales';

const relativeDayKeys = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Returns `GMT+2` when the offset of `time` is not the device's at that instant, or else ''. */
function formatZoneLabel(time: string): string {
  const offset = getOffsetMinutes(time);
  if (offset === undefined || offset === getDeviceOffsetMinutes(time)) {
    return '';
  }
  const hours = Math.floor(Math.abs(offset) / 60);
  const minutes = Math.abs(offset) % 60;
  return offset === 0
    ? 'GMT'
    : `GMT${offset < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** `19:00`, or `19:00 GMT+2` */
function formatTime(time: string): string {
  return `${getTimeOfDay(time)} ${formatZoneLabel(time)}`.trim();
}

/**
 * Each formatter takes an RFC 3339 time, a wall-clock time or a local date, and shows the wall
 * clock written in it. For an instant without a venue, pass `getWallClockAt(instant)`.
 */
export function createDateFormatters(language: Language) {
  const {dateLocale, datePatterns} = locales[language];
  const t = i18n.getFixedT(language, 'common', 'time');

  /** See `DateStyle`. A date outside the current year includes its year. */
  function formatDate(time: string, style: DateStyle = 'medium'): string {
    const [pattern, patternWithYear = pattern] = datePatterns[style];
    const isCurrentYear = time.slice(0, 4) === getToday().slice(0, 4);
    const date = parseISO(getLocalDate(time));
    return format(date, isCurrentYear ? pattern : patternWithYear, {locale: dateLocale});
  }

  /** `19:00` or `All day` */
  function formatStartTime(startAt: string, endAt: string): string {
    return isAllDayEvent(startAt, endAt) ? t('allDay') : formatTime(startAt);
  }

  /** `11:00 – 14:00` or `All day` */
  function formatTimeRange(startAt: string, endAt: string): string {
    if (isAllDayEvent(startAt, endAt)) {
      return t('allDay');
    }
    const sharesLabel = formatZoneLabel(startAt) === formatZoneLabel(endAt);
    return `${sharesLabel ? getTimeOfDay(startAt) : formatTime(startAt)} – ${formatTime(endAt)}`;
  }

  /** `Sun 10 Jan, 11:00` */
  function formatDateTime(time: string): string {
    return `${formatDate(time)}, ${formatTime(time)}`;
  }

  /** `Sun 10 Jan, 11:00`, or `Sun 10 Jan` for an all-day event */
  function formatEventStart(startAt: string, endAt: string): string {
    return isAllDayEvent(startAt, endAt) ? formatDate(startAt) : formatDateTime(startAt);
  }

  /** `22–24 Jan` or `30 Jan – 2 Feb`; both ends are inclusive. */
  function formatDateRange(start: string, end: string): string {
    if (getLocalDate(start) === getLocalDate(end)) {
      return formatDate(start, 'short');
    }
    return start.slice(0, 7) === end.slice(0, 7)
      ? `${formatDate(start, 'day')}–${formatDate(end, 'short')}`
      : `${formatDate(start, 'short')} – ${formatDate(end, 'short')}`;
  }

  /** As `formatDateRange`, without the morning on which the last night ends. */
  function formatEventDates(startAt: string, endAt: string): string {
    return formatDateRange(startAt, getLastEventDate(startAt, endAt));
  }

  /** `Sat 9 Jan, 21:00 – 02:00` or `Fri 22 Jan, 18:00 – Sun 24 Jan, 20:00` */
  function formatDateTimeRange(startAt: string, endAt: string): string {
    if (!isMultiDayEvent(startAt, endAt)) {
      return `${formatDate(startAt)}, ${formatTimeRange(startAt, endAt)}`;
    }
    return isAllDayEvent(startAt, endAt)
      ? `${formatDate(startAt)} – ${formatDate(getLastEventDate(startAt, endAt))}`
      : `${formatDateTime(startAt)} – ${formatDateTime(endAt)}`;
  }

  /** `Yesterday`, `Today` or `Tomorrow`, or else the date in `style`. */
  function formatRelativeDay(time: string, style: DateStyle = 'medium'): string {
    const key = relativeDayKeys.get(countLocalDays(getToday(getOffsetMinutes(time)), time));
    return key ? t(key) : formatDate(time, style);
  }

  /** `Today · 9 Jan` or `Friday · 22 Jan` */
  function formatDayHeading(time: string): string {
    return `${formatRelativeDay(time, 'weekday')} · ${formatDate(time, 'short')}`;
  }

  /** `Just now`, `5 min ago`, `2 hours ago`, `Yesterday`, `3 days ago`, then the device's date. */
  function formatRelativeTime(instant: string | number): string {
    const minuteCount = Math.floor((Date.now() - new Date(instant).getTime()) / 60_000);
    if (minuteCount < 60) {
      return minuteCount < 1 ? t('justNow') : t('minutesAgo', {count: minuteCount});
    }
    if (minuteCount < 24 * 60) {
      return t('hoursAgo', {count: Math.floor(minuteCount / 60)});
    }
    const deviceTime = getWallClockAt(instant);
    const dayCount = countLocalDays(deviceTime, getToday());
    return dayCount > 1 && dayCount < 7
      ? t('daysAgo', {count: dayCount})
      : formatRelativeDay(deviceTime, 'short');
  }

  return {
    formatZoneLabel,
    formatTime,
    formatStartTime,
    formatTimeRange,
    formatDate,
    formatDateTime,
    formatEventStart,
    formatDateRange,
    formatEventDates,
    formatDateTimeRange,
    formatRelativeDay,
    formatDayHeading,
    formatRelativeTime,
  };
}
