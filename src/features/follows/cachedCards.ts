import {baseApi} from '../../api/baseApi';
import type {EventCard, ProfileCard} from '../../api/schema';
import type {RootState} from '../../state/rootReducer';
import {findFollowables, type Followable} from './findFollowables';

/** Returns the event or profile with this `id` as any cached response holds it. */
function selectCachedCard(state: RootState, id: string): Followable | undefined {
  const responses = Object.values(state[baseApi.reducerPath].queries).map(query => query?.data);
  return findFollowables(responses, id)[0];
}

export function selectCachedEvent(state: RootState, id: string): EventCard | undefined {
  const card = selectCachedCard(state, id);
  return card && 'title' in card ? card : undefined;
}

export function selectCachedProfile(state: RootState, id: string): ProfileCard | undefined {
  const card = selectCachedCard(state, id);
  return card && 'name' in card ? card : undefined;
}
