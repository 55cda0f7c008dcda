import type {LocalDate, WallClockTime} from '../api/schema';

// An API time carries the venue's offset, so its first 16 characters are the venue's wall clock.
// These functions work on that text and on UTC: a Date in the device's zone cannot represent the
// times that the device's own daylight saving change skips.

const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 24 * 60;

/** Returns the `YYYY-MM-DD` of an RFC 3339 time, a wall-clock time or a local date. */
export function getLocalDate(time: string): LocalDate {
  return time.slice(0, 10);
}

/** Returns the `HH:MM` of an RFC 3339 or wall-clock time. */
export function getTimeOfDay(time: string): string {
  return time.slice(11, 16);
}

/** Returns the `YYYY-MM-DDTHH:MM` of an RFC 3339 time; a local date gives its midnight. */
export function getWallClockTime(time: string): WallClockTime {
  return `${getLocalDate(time)}T${getTimeOfDay(time) || '00:00'}`;
}

/** Returns the UTC offset of an RFC 3339 time, or undefined for a value without one. */
export function getOffsetMinutes(time: string): number | undefined {
  if (time.endsWith('Z')) {
    return 0;
  }
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(time) ?? [];
  return sign ? (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) : undefined;
}

export function getDeviceOffsetMinutes(instant: string | number): number {
  return -new Date(instant).getTimezoneOffset();
}

/** Returns a Date whose UTC fields equal the wall clock of `time`. */
export function toUtcDate(time: string): Date {
  return new Date(`${getWallClockTime(time)}:00Z`);
}

/** Returns the wall clock at `instant` for a UTC offset, by default the device's. */
export function getWallClockAt(
  instant: string | number,
  offsetMinutes = getDeviceOffsetMinutes(instant),
): WallClockTime {
  const timestamp = new Date(instant).getTime() + offsetMinutes * MILLISECONDS_PER_MINUTE;
  return getWallClockTime(new Date(timestamp).toISOString());
}

/** Returns today's date for a UTC offset, by default the device's. */
export function getToday(offsetMinutes?: number): LocalDate {
  return getLocalDate(getWallClockAt(Date.now(), offsetMinutes));
}

export function addWallClockMinutes(time: string, minuteCount: number): WallClockTime {
  return getWallClockAt(toUtcDate(time).getTime(), minuteCount);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addWallClockMinutes(date, dayCount * MINUTES_PER_DAY));
}

export function countWallClockMinutes(start: string, end: string): number {
  return (toUtcDate(end).getTime() - toUtcDate(start).getTime()) / MILLISECONDS_PER_MINUTE;
}

/** Counts calendar days from the date of `start` to the date of `end`. */
export function countLocalDays(start: string, end: string): number {
  return countWallClockMinutes(getLocalDate(start), getLocalDate(end)) / MINUTES_PER_DAY;
}

/** Returns an event's last date. A night that ends by 06:00 belongs to the day before. */
export function getLastEventDate(startAt: string, endAt: string): LocalDate {
  const endsOvernight = countLocalDays(startAt, endAt) > 0 && getTimeOfDay(endAt) <= '06:00';
  return addLocalDays(getLocalDate(endAt), endsOvernight ? -1 : 0);
}

export function isMultiDayEvent(startAt: string, endAt: string): boolean {
  return getLastEventDate(startAt, endAt) > getLocalDate(startAt);
}

export function isAllDayEvent(startAt: string, endAt: string): boolean {
  return getTimeOfDay(startAt) === '00:00' && getTimeOfDay(endAt) === '00:00';
}
