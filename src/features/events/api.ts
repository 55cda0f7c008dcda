import {baseApi} from '../../api/baseApi';
import {flattenPages, infiniteQueryOptions} from '../../api/pagination';
import type {EventCard, EventCardList, EventDetail, operations} from '../../api/schema';
import {getListTags} from '../../api/tags';
import type {RootState} from '../../state/rootReducer';
import {restoreArea, selectSavedArea} from '../location/locationSlice';

export type EventQuery = Omit<
  NonNullable<operations['searchEvents']['parameters']['query']>,
  'page'
>;

/** Returns the path of an event, both in the API and as its public link. */
export function getEventPath(id: string): string {
  return `/events/${encodeURIComponent(id)}`;
}

export const eventsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchEvents: build.infiniteQuery<EventCardList, EventQuery, number>({
      infiniteQueryOptions,
      query: ({queryArg, pageParam}) => ({url: '/events', params: {...queryArg, page: pageParam}}),
      providesTags: data => getListTags('Event', flattenPages(data)),
    }),
    getEvent: build.query<EventDetail, string>({
      // The origin only adds `distanceKm`. It is no argument, so that an event has one cache entry.
      queryFn: async (id, {dispatch, getState}, _options, sendRequest) => {
        await dispatch(restoreArea());
        const {origin} = selectSavedArea(getState() as RootState);
        const params = {lat: origin?.lat, lng: origin?.lng};
        const {data, error} = await sendRequest({url: getEventPath(id), params});
        return error ? {error} : {data: data as EventDetail};
      },
      providesTags: (_event, _error, id) => [{type: 'Event', id}],
    }),
    listOccurrences: build.query<EventCard[], string>({
      query: id => ({url: `${getEventPath(id)}/occurrences`}),
      transformResponse: (list: EventCardList) => list.items,
      providesTags: occurrences => getListTags('Event', occurrences),
    }),
    recordView: build.mutation<null, string>({
      query: id => ({url: `${getEventPath(id)}/views`, method: 'POST'}),
    }),
  }),
});

export const {useSearchEventsInfiniteQuery, useGetEventQuery, useListOccurrencesQuery} = eventsApi;
