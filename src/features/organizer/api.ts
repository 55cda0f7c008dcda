import {baseApi} from '../../api/baseApi';
import type {ManagedProfile, ManagedProfileList} from '../../api/schema';

export const organizerApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listManagedProfiles: build.query<ManagedProfile[], void>({
      query: () => ({url: '/me/profiles'}),
      transformResponse: (list: ManagedProfileList) => list.items,
      providesTags: ['ManagedProfiles'],
    }),
  }),
});

export const {useListManagedProfilesQuery} = organizerApi;
