import {baseApi} from '../../api/baseApi';
import type {CalendarSubscription} from '../../api/schema';

const url = '/me/calendar-subscription';

const subscriptionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCalendarSubscription: build.query<CalendarSubscription, void>({
      query: () => ({url}),
      providesTags: ['CalendarSubscription'],
      // Another device may revoke the link, so a cached one is never offered.
      keepUnusedDataFor: 0,
    }),
    createCalendarSubscription: build.mutation<CalendarSubscription, void>({
      query: () => ({url, method: 'PUT'}),
      invalidatesTags: ['CalendarSubscription'],
    }),
    deleteCalendarSubscription: build.mutation<null, void>({
      query: () => ({url, method: 'DELETE'}),
      invalidatesTags: ['CalendarSubscription'],
    }),
  }),
});

export const {
  useGetCalendarSubscriptionQuery,
  useCreateCalendarSubscriptionMutation,
  useDeleteCalendarSubscriptionMutation,
} = subscriptionApi;
