import {baseApi} from '../../api/baseApi';
import {flattenPages, infiniteQueryOptions} from '../../api/pagination';
import type {EventCardList, MyEventsPeriod} from '../../api/schema';
import {getListTags} from '../../api/tags';

export const myEventsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listMyEvents: build.infiniteQuery<EventCardList, MyEventsPeriod, number>({
      infiniteQueryOptions,
      query: ({queryArg: period, pageParam: page}) => ({url: '/me/events', params: {period, page}}),
      providesTags: data => ['MyEvents', ...getListTags('Event', flattenPages(data))],
    }),
  }),
});

export const {useListMyEventsInfiniteQuery} = myEventsApi;
