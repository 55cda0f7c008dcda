import {baseApi} from '../../api/baseApi';
import type {Pin, PinInput} from '../../api/schema';

const venueApi = baseApi.injectEndpoints({
  endpoints: build => ({
    parsePin: build.mutation<Pin, PinInput>({
      query: body => ({url: '/pins', method: 'POST', body}),
    }),
  }),
});

export const {useParsePinMutation} = venueApi;
