import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';
import {tagTypes} from './tags';

/** Each feature adds its endpoints with `baseApi.injectEndpoints`. */
export const baseApi = createApi({
  baseQuery,
  tagTypes,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
