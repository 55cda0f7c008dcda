import type {EventCard, EventDetail} from '../../api/schema';
import {useEnsureOnline} from '../../hooks/useEnsureOnline';
import {useExternalLinks} from '../../hooks/useExternalLinks';
import {formatVenue} from '../venue/formatVenue';
import {getEventPath} from './api';

/** Returns press handlers. One is undefined if it does not apply, or until `detail` has loaded. */
export function useEventLinks(event: EventCard, detail: EventDetail | undefined) {
  const {sharePublicLink, openMap, downloadApiFile} = useExternalLinks();
  const ensureOnline = useEnsureOnline();
  const path = getEventPath(event.id);
  const isUpcoming = event.status === 'published' && detail?.registrationState !== 'ended';

  function addToCalendar() {
    if (ensureOnline()) {
      void downloadApiFile(`${path}/calendar.ics`);
    }
  }

  function openVenueMap({lat, lng, hasPin, venue, address, city}: EventDetail) {
    // Without a pin the coordinates are the city's, so the map searches for the venue near them.
    const query = hasPin ? undefined : formatVenue(venue, address, city);
    return openMap({lat, lng, label: venue, query});
  }

  return {
    shareEvent: event.status === 'draft' ? undefined : () => sharePublicLink(event.title, path),
    addToCalendar: isUpcoming ? addToCalendar : undefined,
    showOnMap: detail && (() => openVenueMap(detail)),
  };
}
