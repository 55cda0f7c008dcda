import {baseApi} from '../../api/baseApi';
import type {operations, ProfileCard, ProfileCardList} from '../../api/schema';
import {getListTags} from '../../api/tags';

type NewProfileQuery = NonNullable<operations['listNewProfiles']['parameters']['query']>;

const discoverApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listNewProfiles: build.query<ProfileCard[], NewProfileQuery>({
      query: params => ({url: '/new-profiles', params}),
      transformResponse: (list: ProfileCardList) => list.items,
      providesTags: profiles => getListTags('Profile', profiles),
    }),
  }),
});

export const {useListNewProfilesQuery} = discoverApi;
