import type {EventCard, EventDetail} from '../../../api/schema';
import {CoverActions} from '../../../components/CoverActions';
import {useEventLinks} from '../useEventLinks';
import {EventMenu} from './EventMenu';

export function EventHeaderActions({event, detail}: {event: EventCard; detail?: EventDetail}) {
  const {shareEvent} = useEventLinks(event, detail);

  return (
    <CoverActions
      onShare={shareEvent}
      renderMenu={detail && (sheetProps => <EventMenu {...sheetProps} event={detail} />)}
    />
  );
}
