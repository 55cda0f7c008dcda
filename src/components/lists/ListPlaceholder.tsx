import type {ReactElement} from 'react';
import {QueryErrorState} from '../QueryErrorState';
import type {PagedQuery} from './pagedQuery';

interface Props {
  query: PagedQuery;
  hasResponse: boolean;
  emptyState: ReactElement;
  skeleton: ReactElement;
}

/** What a list without items shows: its empty, failed or loading state. */
export function ListPlaceholder({query, hasResponse, emptyState, skeleton}: Props) {
  if (hasResponse) {
    return emptyState;
  }
  if (query.error && !query.isFetching) {
    return <QueryErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
