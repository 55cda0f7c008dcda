import type {EventCard} from '../../api/schema';
import type {ActionSummary} from '../../state/PendingActionProvider';
import {sizes} from '../../theme/tokens';
import {EventThumbnail} from '../events/components/EventThumbnail';

export function getActionSummary(event: EventCard, reason: string): ActionSummary {
  const artwork = <EventThumbnail event={event} size={sizes.touchTarget} />;
  return {title: event.title, reason, artwork};
}
