import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {EventCard, EventDetail} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useFormatters} from '../../../i18n/formatters';
import {
  mdiCalendarBlankOutline,
  mdiMapMarkerOutline,
  mdiTagOutline,
  mdiWeb,
} from '../../../theme/icons.generated';
import {isMultiDayEvent} from '../../../utils/wallClock';
import {useIsPriceBesideAction} from '../pricePlacement';
import {useEventLinks} from '../useEventLinks';
import {useExternalLinks} from '../useExternalLinks';

const MIN_SHOWN_DISTANCE_KM = 0.1;
// `URL` would throw on a host that the server accepts and a browser does not.
const HOST_PATTERN = /^https?:\/\/(?:www\.)?([^/?#]+)/i;

interface RowLinkProps {
  label: string;
  'aria-label': string;
  onPress?: () => void;
}

function RowLink({onPress, ...labels}: RowLinkProps) {
  return onPress && <Button {...labels} variant="link" onPress={onPress} style={styles.link} />;
}

export function EventFacts({event, detail}: {event: EventCard; detail?: EventDetail}) {
  const {t} = useTranslation(['events', 'common']);
  const formatters = useFormatters();
  const {addToCalendar, showOnMap} = useEventLinks(event, detail);
  const {openUrl} = useExternalLinks();
  const {startAt, endAt, priceText, distanceKm = 0} = event;
  const isPriceBesideAction = useIsPriceBesideAction(priceText);
  const websiteUrl = detail?.websiteUrl;

  const schedule = isMultiDayEvent(startAt, endAt)
    ? {
        title: formatters.formatEventDates(startAt, endAt),
        subtitle: `${formatters.formatDateTime(startAt)} –\n${formatters.formatDateTime(endAt)}`,
      }
    : {
        title: formatters.formatDate(startAt, 'long'),
        subtitle: formatters.formatTimeRange(startAt, endAt),
      };
  const distance = distanceKm >= MIN_SHOWN_DISTANCE_KM && formatters.formatDistance(distanceKm);
  const cityLine = [event.city, distance].filter(Boolean).join(' · ');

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
      {websiteUrl ? (
        <ListRow
          icon={mdiWeb}
          title={t('website')}
          subtitle={HOST_PATTERN.exec(websiteUrl)?.[1]}
          trailing={
            <RowLink
              label={t('open')}
              aria-label={t('openWebsite')}
              onPress={() => openUrl(websiteUrl)}
            />
          }
        />
      ) : null}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  link: {justifyContent: 'flex-end', maxWidth: '35%'},
});
