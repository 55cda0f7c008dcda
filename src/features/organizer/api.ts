import {baseApi} from '../../api/baseApi';
import {infiniteQueryOptions} from '../../api/pagination';
import type {
  ManagedEvent,
  ManagedEventList,
  ManagedEventsPeriod,
  ManagedProfile,
  ManagedProfileList,
} from '../../api/schema';

export type SeriesKey = {period: ManagedEventsPeriod; seriesId: string};

export const organizerApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listManagedProfiles: build.query<ManagedProfile[], void>({
      query: () => ({url: '/me/profiles'}),
      transformResponse: (list: ManagedProfileList) => list.items,
      providesTags: ['ManagedProfiles'],
    }),
    listManagedEvents: build.infiniteQuery<ManagedEventList, ManagedEventsPeriod, number>({
      infiniteQueryOptions,
      query: ({queryArg: period, pageParam: page}) => ({
        url: '/me/managed-events',
        params: {period, page},
      }),
      providesTags: ['ManagedEvents'],
    }),
    listManagedOccurrences: build.query<ManagedEvent[], SeriesKey>({
      query: params => ({url: '/me/managed-events', params}),
      transformResponse: (list: ManagedEventList) => list.items,
      providesTags: ['ManagedEvents'],
    }),
  }),
});

export const {
  useListManagedProfilesQuery,
  useListManagedEventsInfiniteQuery,
  useListManagedOccurrencesQuery,
} = organizerApi;
