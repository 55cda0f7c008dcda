import {baseApi} from '../../api/baseApi';
import type {Session, SessionInput, SignInCodeInput} from '../../api/schema';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createSignInCode: build.mutation<null, SignInCodeInput>({
      query: body => ({url: '/auth/codes', method: 'POST', body}),
    }),
    createSession: build.mutation<Session, SessionInput>({
      query: body => ({url: '/auth/sessions', method: 'POST', body}),
    }),
    deleteSession: build.mutation<null, void>({
      query: () => ({url: '/auth/sessions/current', method: 'DELETE'}),
    }),
  }),
});

export const {useCreateSignInCodeMutation, useCreateSessionMutation} = authApi;
