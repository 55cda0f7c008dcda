import {baseApi} from './baseApi';
import type {User, UserPatch} from './schema';

/** Both responses are copied into the session; read the user with `useCurrentUser`. */
export const currentUserApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCurrentUser: build.query<User, void>({
      query: () => ({url: '/me'}),
      providesTags: ['CurrentUser'],
    }),
    updateCurrentUser: build.mutation<User, UserPatch>({
      query: body => ({url: '/me', method: 'PATCH', body}),
      // The server renders notifications in the user's language.
      invalidatesTags: (user, _error, patch) => (user && patch.language ? ['Notifications'] : []),
    }),
  }),
});

export const {useUpdateCurrentUserMutation} = currentUserApi;
