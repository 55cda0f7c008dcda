import {baseApi} from '../../api/baseApi';
import {flattenPages, infiniteQueryOptions} from '../../api/pagination';
import type {
  operations,
  Profile,
  ProfileCard,
  ProfileCardList,
  ProfileKind,
} from '../../api/schema';
import {getListTags} from '../../api/tags';

export type ProfileKey = Pick<ProfileCard, 'kind' | 'id'>;

/** `role` applies only to teachers. */
export type ProfileSearch = {kind: ProfileKind} & Omit<
  NonNullable<operations['searchTeachers']['parameters']['query']>,
  'page'
>;

export const PROFILE_COLLECTION_PATHS = {school: '/schools', teacher: '/teachers'};

export function getProfilePath({kind, id}: ProfileKey): string {
  return `${PROFILE_COLLECTION_PATHS[kind]}/${encodeURIComponent(id)}`;
}

export const profilesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<Profile, ProfileKey>({
      query: key => ({url: getProfilePath(key)}),
      providesTags: (_profile, _error, {id}) => [{type: 'Profile', id}],
    }),
    searchProfiles: build.infiniteQuery<ProfileCardList, ProfileSearch, number>({
      infiniteQueryOptions,
      query: ({queryArg: {kind, ...filters}, pageParam}) => ({
        url: PROFILE_COLLECTION_PATHS[kind],
        params: {...filters, page: pageParam},
      }),
      providesTags: data => getListTags('Profile', flattenPages(data)),
    }),
  }),
});

export const {useGetProfileQuery, useLazyGetProfileQuery, useSearchProfilesInfiniteQuery} =
  profilesApi;
