import {useTranslation} from 'react-i18next';
import type {LocalDate, Recurrence} from '../../api/schema';
import {useFormatters} from '../../i18n/formatters';
import {getWeekday, type WeekOfMonth} from './form/recurrence';

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export function useRecurrenceLabels() {
  const {t} = useTranslation(['eventEditor', 'common']);
  const {formatDate} = useFormatters();

  /** `Second Friday of the month` */
  function formatWeekOfMonth(week: WeekOfMonth, date: LocalDate): string {
    // "Last" agrees with the weekday's gender in Slovenian, so each weekday has its own text.
    return week === 'last'
      ? t(`recurrence.lastWeekday.${WEEKDAYS[getWeekday(date)]}`)
      : t(`recurrence.week.${week}`, {weekday: formatDate(date, 'weekday')});
  }

  /** `9 dates · last on 16 Mar` */
  function formatDateCount(dates: LocalDate[]): string {
    const lastDate = dates.at(-1);
    const count = t('dateCount', {count: dates.length});
    return lastDate
      ? `${count} · ${t('recurrence.lastDate', {date: formatDate(lastDate, 'short')})}`
      : count;
  }

  /** `Weekly · until 16 Mar` */
  function formatRecurrence({rule, until}: Recurrence): string {
    return `${t(`common:recurrenceRule.${rule}`)} · ${t('recurrence.untilDate', {date: formatDate(until, 'short')})}`;
  }

  return {formatWeekOfMonth, formatDateCount, formatRecurrence};
}
