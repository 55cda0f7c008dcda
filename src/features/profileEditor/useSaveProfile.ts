import type {Profile, ProfileInput, ProfileKind} from '../../api/schema';
import {useClientId} from '../../forms/useClientId';
import {useCreateProfileMutation, useUpdateProfileMutation} from './api';

/** Returns a function that updates the profile `id`, or creates one when `id` is absent. */
export function useSaveProfile(kind: ProfileKind, id: string | undefined) {
  const {clientId, recordAttempt} = useClientId();
  const [createProfile] = useCreateProfileMutation();
  const [updateProfile] = useUpdateProfileMutation();

  return async function saveProfile(body: ProfileInput): Promise<Profile> {
    if (id) {
      return updateProfile({kind, id, body}).unwrap();
    }
    const {hasInputChanged} = recordAttempt(body);
    const created = await createProfile({kind, body: {...body, id: clientId}}).unwrap();
    return hasInputChanged ? updateProfile({kind, id: created.id, body}).unwrap() : created;
  };
}
