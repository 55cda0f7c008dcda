import type {RefreshableQuery} from '../../hooks/useRefreshControl';

/** The part of an infinite query's result that a paged list uses. */
export interface PagedQuery extends RefreshableQuery {
  error?: unknown;
  isFetching: boolean;
  isFetchNextPageError?: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** After a failure it does nothing, so that only Retry repeats the request. */
export function loadNextPage(query: PagedQuery) {
  if (query.hasNextPage && !query.isFetching && !query.error) {
    query.fetchNextPage();
  }
}
