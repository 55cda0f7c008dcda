import type {LocalDate, RecurrenceRule} from '../../../api/schema';
import {addLocalDays, getLocalDate, toUtcDate} from '../../../utils/wallClock';

const MAX_OCCURRENCE_COUNT = 52;
const DAYS_PER_WEEK = 7;

export type RecurrenceValues = {
  rule: RecurrenceRule | 'never';
  until: LocalDate;
  skippedDates: LocalDate[];
  /** Selects "last Saturday" over "fourth Saturday" when the first date is both. */
  isLastWeekday: boolean;
};

export const noRecurrence: RecurrenceValues = {
  rule: 'never',
  until: '',
  skippedDates: [],
  isLastWeekday: true,
};

/** `custom` marks an imported series, whose dates follow no rule. */
export function isGeneratedRule(rule: RecurrenceValues['rule']) {
  return rule !== 'never' && rule !== 'custom';
}

const ORDINAL_WEEKS = ['first', 'second', 'third', 'fourth'] as const;

export type WeekOfMonth = (typeof ORDINAL_WEEKS)[number] | 'last';

/** A fifth weekday is always the last, because most months have none. */
export function getWeekOfMonth(date: LocalDate, isLastWeekday: boolean): WeekOfMonth {
  const isInLastWeek = addLocalDays(date, DAYS_PER_WEEK) >= getMonthStart(date, 1);
  const weekIndex = Math.floor((toUtcDate(date).getUTCDate() - 1) / DAYS_PER_WEEK);
  return isLastWeekday && isInLastWeek ? 'last' : (ORDINAL_WEEKS[weekIndex] ?? 'last');
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate) {
  return toUtcDate(date).getUTCDay() as 0 | 1 | 2 | 3 | 4 | 5 | 6;
}

function getMonthStart(date: LocalDate, monthOffset: number): LocalDate {
  const monthStart = toUtcDate(date);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1);
  return getLocalDate(monthStart.toISOString());
}

function getMonthlyDate(firstDate: LocalDate, week: WeekOfMonth, monthOffset: number): LocalDate {
  const weekStart =
    week === 'last'
      ? addLocalDays(getMonthStart(firstDate, monthOffset + 1), -DAYS_PER_WEEK)
      : addLocalDays(
          getMonthStart(firstDate, monthOffset),
          ORDINAL_WEEKS.indexOf(week) * DAYS_PER_WEEK,
        );
  const dayOffset = (getWeekday(firstDate) - getWeekday(weekStart) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addLocalDays(weekStart, dayOffset);
}

export function getOccurrenceDate(
  firstDate: LocalDate,
  {rule, isLastWeekday}: RecurrenceValues,
  index: number,
): LocalDate {
  return rule === 'monthly'
    ? getMonthlyDate(firstDate, getWeekOfMonth(firstDate, isLastWeekday), index)
    : addLocalDays(firstDate, index * DAYS_PER_WEEK * (rule === 'biweekly' ? 2 : 1));
}

export interface SeriesPreview {
  /** Every date of the rule, skipped or not, up to the limit. */
  dates: LocalDate[];
  includedDates: LocalDate[];
  isOverLimit: boolean;
}

/** Lists the dates that the server will generate. */
export function previewSeries(firstDate: LocalDate, recurrence: RecurrenceValues): SeriesPreview {
  const dates: LocalDate[] = [];
  const includedDates: LocalDate[] = [];
  let date = firstDate;
  while (date <= recurrence.until) {
    if (!recurrence.skippedDates.includes(date)) {
      if (includedDates.length === MAX_OCCURRENCE_COUNT) {
        return {dates, includedDates, isOverLimit: true};
      }
      includedDates.push(date);
    }
    dates.push(date);
    date = getOccurrenceDate(firstDate, recurrence, dates.length);
  }
  return {dates, includedDates, isOverLimit: false};
}
