import {baseApi} from '../../api/baseApi';
import type {Operator} from '../../api/schema';

const legalApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getOperator: build.query<Operator, void>({query: () => ({url: '/operator'})}),
  }),
});

export const {useGetOperatorQuery} = legalApi;
