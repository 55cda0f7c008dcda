import {baseApi} from '../../api/baseApi';
import {infiniteQueryOptions} from '../../api/pagination';
import type {operations, Statistics} from '../../api/schema';

type StatisticsFilter = NonNullable<operations['exportStatistics']['parameters']['query']>;

const statisticsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getStatistics: build.infiniteQuery<Statistics, StatisticsFilter, number>({
      infiniteQueryOptions,
      query: ({queryArg, pageParam}) => ({
        url: '/statistics',
        params: {...queryArg, page: pageParam},
      }),
      providesTags: ['Statistics'],
    }),
  }),
});

export const {useGetStatisticsInfiniteQuery} = statisticsApi;
