import {baseApi} from '../../api/baseApi';
import type {MessageInput, MessageResult, Registration, RegistrationList} from '../../api/schema';
import {getEventPath} from '../events/api';
import {getAffectedTags} from '../registrations/api';

type RegistrationKeys = Pick<Registration, 'id' | 'eventId'>;

const attendeeListApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listAttendees: build.query<Registration[], string>({
      query: eventId => ({url: `${getEventPath(eventId)}/registrations`}),
      transformResponse: (list: RegistrationList) => list.items,
      providesTags: (_registrations, _error, eventId) => [{type: 'Attendees', id: eventId}],
    }),
  }),
});

const attendeesApi = attendeeListApi.injectEndpoints({
  endpoints: build => ({
    confirmRegistration: build.mutation<
      Registration,
      RegistrationKeys & {increaseCapacity: boolean}
    >({
      query: ({id, increaseCapacity}) => ({
        url: `/registrations/${id}/confirm`,
        method: 'POST',
        params: {increaseCapacity},
      }),
      invalidatesTags: (_result, _error, {eventId}) => getAffectedTags({eventId, scope: 'this'}),
    }),
    saveCheckIn: build.mutation<null, RegistrationKeys & {isCheckedIn: boolean}>({
      queryFn: async ({id, eventId, isCheckedIn}, {dispatch}, _options, sendRequest) => {
        const method = isCheckedIn ? 'PUT' : 'DELETE';
        const {error} = await sendRequest({url: `/registrations/${id}/check-in`, method});
        if (error) {
          return {error};
        }
        // A list that was requested before this write would overwrite the update below.
        await dispatch(attendeeListApi.util.getRunningQueryThunk('listAttendees', eventId));
        dispatch(
          attendeeListApi.util.updateQueryData('listAttendees', eventId, registrations => {
            const registration = registrations.find(item => item.id === id);
            if (registration) {
              registration.checkedInAt = isCheckedIn ? new Date().toISOString() : undefined;
            }
          }),
        );
        return {data: null};
      },
      // A 409 means that the list is out of date, and after a timeout it may be.
      invalidatesTags: (_result, error, {eventId}) =>
        error ? [{type: 'Attendees', id: eventId}] : [],
    }),
    sendMessage: build.mutation<MessageResult, {eventId: string; message: MessageInput}>({
      query: ({eventId, message}) => ({
        url: `${getEventPath(eventId)}/messages`,
        method: 'POST',
        body: message,
      }),
    }),
  }),
});

export const {
  useListAttendeesQuery,
  useConfirmRegistrationMutation,
  useSaveCheckInMutation,
  useSendMessageMutation,
} = attendeesApi;
