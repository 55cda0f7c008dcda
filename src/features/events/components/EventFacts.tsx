import {useTranslation} from 'react-i18next';
import type {EventCard, EventDetail} from '../../../api/schema';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {RowLink} from '../../../components/RowLink';
import {WebsiteRow} from '../../../components/WebsiteRow';
import {useFormatters} from '../../../i18n/formatters';
import {
  mdiCalendarBlankOutline,
  mdiMapMarkerOutline,
  mdiTagOutline,
} from '../../../theme/icons.generated';
import {joinFacts} from '../../../utils/text';
import {isAllDayEvent, isMultiDayEvent} from '../../../utils/wallClock';
import {useIsPriceBesideAction} from '../pricePlacement';
import {useEventLinks} from '../useEventLinks';

const MIN_SHOWN_DISTANCE_KM = 0.1;

export function EventFacts({event, detail}: {event: EventCard; detail?: EventDetail}) {
  const {t} = useTranslation(['events', 'common']);
  const formatters = useFormatters();
  const {addToCalendar, showOnMap} = useEventLinks(event, detail);
  const {startAt, endAt, priceText, distanceKm = 0} = event;
  const isPriceBesideAction = useIsPriceBesideAction(priceText);
  const websiteUrl = detail?.websiteUrl;

  const schedule = isMultiDayEvent(startAt, endAt)
    ? {
        title: formatters.formatEventDates(startAt, endAt),
        subtitle: isAllDayEvent(startAt, endAt)
          ? t('common:time.allDay')
          : `${formatters.formatDateTime(startAt)} –\n${formatters.formatDateTime(endAt)}`,
      }
    : {
        title: formatters.formatDate(startAt, 'long'),
        subtitle: formatters.formatTimeRange(startAt, endAt),
      };
  const distance = distanceKm >= MIN_SHOWN_DISTANCE_KM && formatters.formatDistance(distanceKm);
  const cityLine = joinFacts([event.city, distance]);

  return (
    <ListGroup>
      <ListRow
        icon={mdiCalendarBlankOutline}
        {...schedule}
        trailing={
          <RowLink
            label={t('common:add')}
            aria-label={t('addToCalendar')}
            onPress={addToCalendar}
          />
        }
      />
      <ListRow
        icon={mdiMapMarkerOutline}
        title={event.venue}
        subtitle={detail?.address ? `${detail.address}\n${cityLine}` : cityLine}
        trailing={<RowLink label={t('map')} aria-label={t('showOnMap')} onPress={showOnMap} />}
      />
      {priceText !== '' && !isPriceBesideAction && (
        <ListRow icon={mdiTagOutline} title={t('price')} subtitle={priceText} />
      )}
      {websiteUrl ? <WebsiteRow url={websiteUrl} /> : null}
    </ListGroup>
  );
}
