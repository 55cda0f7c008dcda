import type {User} from '../api/schema';
import {useAppSelector} from '../state/hooks';
import {selectCurrentUser} from '../state/sessionSlice';

/** Returns the signed-in user, also offline, or null for a guest. */
export function useCurrentUser(): User | null {
  return useAppSelector(selectCurrentUser);
}
