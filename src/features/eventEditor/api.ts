import {baseApi} from '../../api/baseApi';
import type {Audience, EventDetail, EventInput, EventUpdate, SeriesScope} from '../../api/schema';
import type {TagType} from '../../api/tags';
import {eventsApi, getEventPath} from '../events/api';

type ScopedEvent = {id: string; scope: SeriesScope};

// Whole tag types are invalidated because one write can change every occurrence of a series.
const invalidatesTags: TagType[] = [
  'Attendees',
  'Event',
  'ManagedEvents',
  'MyEvents',
  'Profile',
  'Statistics',
];

const eventEditorApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createEvent: build.mutation<EventDetail, EventInput>({
      query: body => ({url: '/events', method: 'POST', body}),
      invalidatesTags,
    }),
    updateEvent: build.mutation<EventDetail, ScopedEvent & {body: EventUpdate}>({
      query: ({id, scope, body}) => ({url: getEventPath(id), method: 'PUT', params: {scope}, body}),
      invalidatesTags,
    }),
    publishEvent: build.mutation<EventDetail, string>({
      query: id => ({url: `${getEventPath(id)}/publish`, method: 'POST'}),
      // Event detail opens next, and would show the cached draft until its refetch completes.
      async onQueryStarted(id, {dispatch, queryFulfilled}) {
        const result = await queryFulfilled.catch(() => undefined);
        if (result) {
          dispatch(eventsApi.util.updateQueryData('getEvent', id, () => result.data));
        }
      },
      invalidatesTags,
    }),
    cancelEvent: build.mutation<EventDetail, ScopedEvent>({
      query: ({id, scope}) => ({
        url: `${getEventPath(id)}/cancel`,
        method: 'POST',
        params: {scope},
      }),
      invalidatesTags,
    }),
    copyEvent: build.mutation<EventDetail, {id: string; copyId: string}>({
      query: ({id, copyId}) => ({
        url: `${getEventPath(id)}/copy`,
        method: 'POST',
        body: {id: copyId},
      }),
      invalidatesTags: ['ManagedEvents'],
    }),
    deleteEvent: build.mutation<null, ScopedEvent>({
      query: ({id, scope}) => ({url: getEventPath(id), method: 'DELETE', params: {scope}}),
      invalidatesTags,
    }),
    unlistOwnTeacher: build.mutation<null, ScopedEvent & {teacherId: string}>({
      query: ({id, scope, teacherId}) => ({
        url: `${getEventPath(id)}/teachers/${teacherId}`,
        method: 'DELETE',
        params: {scope},
      }),
      invalidatesTags,
    }),
    getAudience: build.query<Audience, ScopedEvent>({
      query: ({id, scope}) => ({url: `${getEventPath(id)}/audience`, params: {scope}}),
      providesTags: (_audience, _error, {id}) => [{type: 'Audience', id}],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useCreateEventMutation,
  useUpdateEventMutation,
  usePublishEventMutation,
  useCancelEventMutation,
  useCopyEventMutation,
  useDeleteEventMutation,
  useUnlistOwnTeacherMutation,
  useGetAudienceQuery,
} = eventEditorApi;
