import {baseApi} from '../../api/baseApi';
import type {
  CalendarImport,
  operations,
  PublicationInput,
  PublicationResult,
} from '../../api/schema';
import type {PickedFile} from '../../services/types';

export type ImportRequest = {
  file: PickedFile;
  params: operations['importCalendar']['parameters']['query'];
};

const importApi = baseApi.injectEndpoints({
  endpoints: build => ({
    importCalendar: build.mutation<CalendarImport, ImportRequest>({
      query: request => ({url: '/calendar-imports', method: 'POST', ...request}),
      invalidatesTags: (_result, _error, {params}) => (params.dryRun ? [] : ['ManagedEvents']),
    }),
    publishEvents: build.mutation<PublicationResult, PublicationInput>({
      query: body => ({url: '/publications', method: 'POST', body}),
      invalidatesTags: ['Event', 'ManagedEvents', 'Profile', 'Statistics'],
    }),
  }),
});

export const {useImportCalendarMutation, usePublishEventsMutation} = importApi;
