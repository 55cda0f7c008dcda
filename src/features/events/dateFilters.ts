import {parseISO} from 'date-fns/parseISO';
import {
  addLocalDays,
  getTimeOfDay,
  getToday,
  getWallClockAt,
  toUtcDate,
} from '../../utils/wallClock';
import type {EventQuery} from './api';

const EVENING_START = '18:00';
const NIGHT_END = '04:00';

type DateFilter = Required<Pick<EventQuery, 'startDate' | 'endDate' | 'endsAfter'>>;

function createFilterFromEvening(startDate: string, endDate: string): DateFilter {
  return {startDate, endDate, endsAfter: parseISO(`${startDate}T${EVENING_START}`).toISOString()};
}

/** Until `NIGHT_END`, tonight is the night that began yesterday. */
export function getTonightFilter(): DateFilter {
  const isAfterMidnight = getTimeOfDay(getWallClockAt(Date.now())) < NIGHT_END;
  const date = addLocalDays(getToday(), isAfterMidnight ? -1 : 0);
  return createFilterFromEvening(date, date);
}

/** From Friday evening through Sunday of the current week. */
export function getWeekendFilter(): DateFilter {
  const today = getToday();
  const daysUntilSunday = (7 - toUtcDate(today).getUTCDay()) % 7;
  const sunday = addLocalDays(today, daysUntilSunday);
  return createFilterFromEvening(addLocalDays(sunday, -2), sunday);
}
