import {useTranslation} from 'react-i18next';
import type {EventChange, EventDetail} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {useFormatters, type Formatters} from '../../../i18n/formatters';
import {mdiClockAlertOutline, mdiMapMarkerAlertOutline} from '../../../theme/icons.generated';
import {countWallClockMinutes, getLocalDate} from '../../../utils/wallClock';
import {formatVenue} from '../../venue/formatVenue';

interface Props {
  event: EventDetail;
  change: EventChange;
}

/** Compares only the starts of an event that moved, and whole ranges if its duration changed. */
function compareTimes({event: {startAt, endAt}, change}: Props, formatters: Formatters) {
  const {previousStartAt, previousEndAt} = change;
  const hasSameDates =
    getLocalDate(startAt) === getLocalDate(previousStartAt) &&
    getLocalDate(endAt) === getLocalDate(previousEndAt);
  const hasSameDuration =
    countWallClockMinutes(startAt, endAt) === countWallClockMinutes(previousStartAt, previousEndAt);

  if (hasSameDuration) {
    const formatStart = hasSameDates ? formatters.formatTime : formatters.formatDateTime;
    return {previous: formatStart(previousStartAt), current: formatStart(startAt)};
  }
  const formatRange = hasSameDates ? formatters.formatTimeRange : formatters.formatDateTimeRange;
  return {
    previous: formatRange(previousStartAt, previousEndAt),
    current: formatRange(startAt, endAt),
  };
}

function compareVenues({event, change}: Props) {
  const hasSameCity = event.city === change.previousCity;
  return {
    previous: formatVenue(
      change.previousVenue,
      change.previousAddress,
      hasSameCity ? '' : change.previousCity,
    ),
    current: formatVenue(event.venue, event.address, hasSameCity ? '' : event.city),
  };
}

export function ChangeBanner(props: Props) {
  const {t} = useTranslation('events', {keyPrefix: 'change'});
  const formatters = useFormatters();
  const {fields, isLastMinute} = props.change;
  const hasTimeChanged = fields.includes('startAt') || fields.includes('endAt');
  const fieldNames: string[] = [];
  const lines: string[] = [];

  if (hasTimeChanged) {
    fieldNames.push(t('time'));
    lines.push(t('comparison', compareTimes(props, formatters)));
  }
  if (fields.includes('venue')) {
    const venues = compareVenues(props);
    fieldNames.push(t('venue'));
    lines.push(venues.previous === venues.current ? t('pinMoved') : t('comparison', venues));
  }

  return (
    <Banner
      tone="warning"
      icon={hasTimeChanged ? mdiClockAlertOutline : mdiMapMarkerAlertOutline}
      title={t(isLastMinute ? 'lastMinuteTitle' : 'title', {fields: fieldNames.join(', ')})}
      message={lines.join('\n')}
    />
  );
}
