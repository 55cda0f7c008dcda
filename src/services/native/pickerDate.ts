import {
  addWallClockMinutes,
  getLocalDate,
  getTimeOfDay,
  getToday,
  getWallClockAt,
  getWallClockTime,
  toUtcDate,
} from '../../utils/wallClock';
import type {DateFieldMode, DateFieldProps} from '../types';

/** The pickers run in UTC, where every wall-clock time of any venue exists exactly once. */
export const PICKER_TIME_ZONE = 'UTC';

export type PickerProps = Pick<DateFieldProps, 'mode' | 'value' | 'minimumDate' | 'onChange'>;

/** Returns the date on which a picker opens: `value`, or else the next full hour. */
export function toPickerDate({mode, value, minimumDate = ''}: PickerProps): Date {
  if (value) {
    return toUtcDate(mode === 'time' ? `${getToday()}T${value}` : value);
  }
  const inOneHour = addWallClockMinutes(getWallClockAt(Date.now()), 60);
  const date = minimumDate > inOneHour ? minimumDate : getLocalDate(inOneHour);
  return toUtcDate(`${date}T${getTimeOfDay(inOneHour).slice(0, 2)}:00`);
}

export function toPickerMinimum({mode, minimumDate}: PickerProps): Date | undefined {
  return minimumDate && mode !== 'time' ? toUtcDate(minimumDate) : undefined;
}

export function toFieldValue(date: Date, mode: DateFieldMode): string {
  const getValue = {date: getLocalDate, time: getTimeOfDay, datetime: getWallClockTime}[mode];
  return getValue(date.toISOString());
}
