import {useTranslation} from 'react-i18next';
import {useFormatters} from '../i18n/formatters';
import {mdiCalendarBlankOutline, mdiClockOutline} from '../theme/icons.generated';
import type {DateFieldMode} from './types';

/** What a DateField shows on every platform. `text` is empty when `value` is. */
export function useDateFieldDisplay(mode: DateFieldMode, value: string) {
  const {t} = useTranslation();
  const {formatDate, formatDateTime} = useFormatters();
  const formatValue = {date: formatDate, time: String, datetime: formatDateTime}[mode];

  return {
    text: value && formatValue(value),
    placeholder: t(`dateField.${mode}`),
    icon: mode === 'time' ? mdiClockOutline : mdiCalendarBlankOutline,
  };
}
