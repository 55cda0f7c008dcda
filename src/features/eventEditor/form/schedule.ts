import {
  addLocalDays,
  addWallClockMinutes,
  countWallClockMinutes,
  getLocalDate,
  getTimeOfDay,
  getToday,
} from '../../../utils/wallClock';

// The server accepts the years 2000 to 2199.
const COMPLETE_TIME_PATTERN = /^2[01]\d\d-\d\d-\d\dT\d\d:\d\d$/;

/** A form time is `date` + `T` + `time`, and either part is empty while it is being typed. */
export function isCompleteTime(time: string): boolean {
  return COMPLETE_TIME_PATTERN.test(time);
}

export function splitTime(value: string): {date: string; timeOfDay: string} {
  const [date = '', timeOfDay = ''] = value.split('T');
  return {date, timeOfDay};
}

export function isBeforeToday(time: string): boolean {
  return getLocalDate(time) < getToday();
}

/** Returns `time` at the same offset from `newStart` as it had from `oldStart`. */
export function moveWithStart(time: string, oldStart: string, newStart: string): string {
  return [time, oldStart, newStart].every(isCompleteTime)
    ? addWallClockMinutes(time, countWallClockMinutes(oldStart, newStart))
    : time;
}

/** Returns the first `timeOfDay` at or after `startAt`: an earlier one is on the next day. */
export function getEndAtTime(startAt: string, timeOfDay: string): string {
  const isNextDay = timeOfDay !== '' && timeOfDay < getTimeOfDay(startAt);
  return `${addLocalDays(getLocalDate(startAt), isNextDay ? 1 : 0)}T${timeOfDay}`;
}

/** Returns undefined while either time is incomplete. */
export function getDurationMinutes(startAt: string, endAt: string): number | undefined {
  return [startAt, endAt].every(isCompleteTime) ? countWallClockMinutes(startAt, endAt) : undefined;
}
