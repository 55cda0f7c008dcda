import {baseApi} from '../../api/baseApi';
import type {EventCard, ProfileCard} from '../../api/schema';
import type {RootState} from '../../state/rootReducer';
import {findFollowables} from './findFollowables';

/** Returns the event or profile with this `id` as any cached response holds it. */
export function selectCachedCard<Card extends EventCard | ProfileCard>(
  state: RootState,
  id: string,
): Card | undefined {
  const responses = Object.values(state[baseApi.reducerPath].queries).map(query => query?.data);
  const [card] = findFollowables(responses, id);
  return card as Card | undefined;
}
