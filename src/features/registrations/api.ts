import {baseApi} from '../../api/baseApi';
import type {
  Registration,
  RegistrationInput,
  RegistrationList,
  SeriesScope,
} from '../../api/schema';
import {getEventPath} from '../events/api';

type Occurrences = {eventId: string; scope: SeriesScope};

// A failure invalidates too: a 409 means that the event changed, and after a timeout it may have.
export function getAffectedTags({eventId, scope}: Occurrences) {
  return [
    scope === 'this' ? ({type: 'Event', id: eventId} as const) : 'Event',
    'MyEvents',
    'Attendees',
    'Audience',
    'ManagedEvents',
    'Statistics',
  ] as const;
}

export const registrationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createRegistrations: build.mutation<Registration[], Occurrences & {body: RegistrationInput}>({
      query: ({eventId, scope, body}) => ({
        url: `${getEventPath(eventId)}/${scope === 'this' ? 'registrations' : 'series-registrations'}`,
        method: 'POST',
        body,
      }),
      transformResponse: (response: Registration | RegistrationList) =>
        'items' in response ? response.items : [response],
      invalidatesTags: (_result, _error, occurrences) => getAffectedTags(occurrences),
    }),
    cancelRegistration: build.mutation<null, Occurrences & {registrationId: string}>({
      query: ({registrationId, scope}) => ({
        url: `/registrations/${registrationId}`,
        method: 'DELETE',
        params: {scope},
      }),
      invalidatesTags: (_result, _error, occurrences) => getAffectedTags(occurrences),
    }),
  }),
});

export const {useCreateRegistrationsMutation, useCancelRegistrationMutation} = registrationsApi;
