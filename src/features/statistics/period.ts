import type {DateRange} from '../../components/DateRangeChip';
import {addLocalDays, getToday} from '../../utils/wallClock';

export const PERIOD_PRESETS = ['allTime', 'week', 'fourWeeks'] as const;

export type Period = (typeof PERIOD_PRESETS)[number] | DateRange;

/** Returns the `dayCount` days that end today. */
export function getRecentDays(dayCount: number): DateRange {
  const today = getToday();
  return {startDate: addLocalDays(today, 1 - dayCount), endDate: today};
}

export function resolvePeriod(period: Period): Partial<DateRange> {
  switch (period) {
    case 'allTime':
      return {};
    case 'week':
      return getRecentDays(7);
    case 'fourWeeks':
      return getRecentDays(28);
    default:
      return period;
  }
}
