import type {DailyViews, LocalDate} from '../../api/schema';
import type {DateRange} from '../../components/DateRangeChip';
import {addLocalDays, countLocalDays, getToday, toUtcDate} from '../../utils/wallClock';

const MIN_ALL_TIME_DAY_COUNT = 7;
const MAX_LEADING_EMPTY_DAY_COUNT = 365;

type BarUnit = 'day' | 'week' | 'month';
export type ChartBar = DateRange & {viewCount: number};

const getEarlierDate = (first: LocalDate, second: LocalDate) => (first < second ? first : second);
const getLaterDate = (first: LocalDate, second: LocalDate) => (first > second ? first : second);

/** Leaves out the future, and the years of `range` before the first view. */
function getChartRange(dailyViews: readonly DailyViews[], range: Partial<DateRange>): DateRange {
  const today = getToday();
  // The date at a venue can be ahead of the device's.
  const latestDate = getLaterDate(today, dailyViews.at(-1)?.date ?? today);
  const endDate = getEarlierDate(latestDate, range.endDate ?? latestDate);
  const firstViewDate = dailyViews[0]?.date ?? endDate;
  const startDate = range.startDate
    ? getLaterDate(range.startDate, addLocalDays(firstViewDate, -MAX_LEADING_EMPTY_DAY_COUNT))
    : getEarlierDate(firstViewDate, addLocalDays(endDate, 1 - MIN_ALL_TIME_DAY_COUNT));
  return {startDate, endDate};
}

function chooseUnit(dayCount: number, maxBarCount: number): BarUnit {
  if (dayCount <= maxBarCount) {
    return 'day';
  }
  return dayCount <= 7 * (maxBarCount - 1) ? 'week' : 'month';
}

function startsBar(date: LocalDate, unit: BarUnit): boolean {
  switch (unit) {
    case 'day':
      return true;
    case 'week':
      return toUtcDate(date).getUTCDay() === 1;
    case 'month':
      return toUtcDate(date).getUTCDate() === 1;
  }
}

/** Returns a bar for each day, or for each calendar week or month when there would be over `maxBarCount`. */
export function buildChartBars(
  dailyViews: readonly DailyViews[],
  range: Partial<DateRange>,
  maxBarCount: number,
) {
  const {startDate, endDate} = getChartRange(dailyViews, range);
  const dayCount = countLocalDays(startDate, endDate) + 1;
  const unit = chooseUnit(dayCount, maxBarCount);
  const viewCountsByDate = new Map(dailyViews.map(({date, viewCount}) => [date, viewCount]));

  const bars: ChartBar[] = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const date = addLocalDays(startDate, dayIndex);
    const viewCount = viewCountsByDate.get(date) ?? 0;
    const lastBar = bars.at(-1);
    if (!lastBar || startsBar(date, unit)) {
      bars.push({startDate: date, endDate: date, viewCount});
    } else {
      lastBar.endDate = date;
      lastBar.viewCount += viewCount;
    }
  }
  return {unit, bars};
}

/** Returns a round number of at least `maxViewCount` whose half is a whole number. */
export function getAxisMaximum(maxViewCount: number): number {
  const half = Math.max(Math.ceil(maxViewCount / 2), 1);
  const step = Math.ceil(10 ** Math.floor(Math.log10(half)) / 2);
  return 2 * step * Math.ceil(half / step);
}
