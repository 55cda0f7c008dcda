import {baseApi} from '../../api/baseApi';
import type {EventCard} from '../../api/schema';
import type {RootState} from '../../state/rootReducer';
import {findFollowables} from '../follows/findFollowables';

/** Returns the event as any cached list holds it. */
export function selectCachedEventCard(state: RootState, eventId: string): EventCard | undefined {
  const responses = Object.values(state[baseApi.reducerPath].queries).map(query => query?.data);
  const [event] = findFollowables(responses, eventId);
  return event as EventCard | undefined;
}
