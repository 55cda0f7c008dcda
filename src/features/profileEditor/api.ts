import {baseApi} from '../../api/baseApi';
import type {Profile, ProfileInput, ProfileKind} from '../../api/schema';
import type {TagType} from '../../api/tags';
import {getProfilePath, PROFILE_COLLECTION_PATHS, type ProfileKey} from '../profiles/api';

const profileTags: TagType[] = ['Profile', 'ManagedProfiles', 'CurrentUser', 'Follows'];
const hostedEventTags: TagType[] = ['Event', 'ManagedEvents', 'MyEvents', 'Statistics'];

const profileEditorApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createProfile: build.mutation<Profile, {kind: ProfileKind; body: ProfileInput}>({
      query: ({kind, body}) => ({url: PROFILE_COLLECTION_PATHS[kind], method: 'POST', body}),
      invalidatesTags: profileTags,
    }),
    updateProfile: build.mutation<Profile, ProfileKey & {body: ProfileInput}>({
      query: ({body, ...key}) => ({url: getProfilePath(key), method: 'PUT', body}),
      invalidatesTags: [...profileTags, 'Event'],
    }),
    deleteProfile: build.mutation<null, ProfileKey>({
      query: key => ({url: getProfilePath(key), method: 'DELETE'}),
      invalidatesTags: [...profileTags, ...hostedEventTags],
    }),
  }),
});

export const {useCreateProfileMutation, useUpdateProfileMutation, useDeleteProfileMutation} =
  profileEditorApi;
