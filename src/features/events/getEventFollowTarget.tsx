import type {EventCard} from '../../api/schema';
import {sizes} from '../../theme/tokens';
import type {FollowTarget} from '../follows/useToggleFollow';
import {EventThumbnail} from './components/EventThumbnail';

export function getEventFollowTarget(event: EventCard): FollowTarget {
  return {
    targetType: 'event',
    targetId: event.id,
    name: event.title,
    isFollowed: event.isFollowed,
    artwork: <EventThumbnail event={event} size={sizes.touchTarget} />,
  };
}
