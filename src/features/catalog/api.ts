import {baseApi} from '../../api/baseApi';
import type {operations, Place, PlaceList, Style, StyleList} from '../../api/schema';

type PlaceQuery = NonNullable<operations['listPlaces']['parameters']['query']>;

export const catalogApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listStyles: build.query<Style[], void>({
      query: () => ({url: '/styles'}),
      transformResponse: (list: StyleList) => list.items,
      keepUnusedDataFor: Infinity,
    }),
    listPlaces: build.query<Place[], PlaceQuery>({
      query: params => ({url: '/places', params}),
      transformResponse: (list: PlaceList) => list.items,
    }),
  }),
});

export const {useListStylesQuery, useListPlacesQuery} = catalogApi;
