import {skipToken} from '@reduxjs/toolkit/query/react';
import {useTranslation} from 'react-i18next';
import {flattenPages} from '../../api/pagination';
import {eventsApi} from '../events/api';
import {profilesApi} from '../profiles/api';
import type {SearchState} from './useSearchState';

/** Returns `7 matches` or `More than 20 matches` from the pages that the result list has loaded. */
export function useMatchSummary({segment, queries}: SearchState): string | undefined {
  const {t} = useTranslation('search');
  const events = eventsApi.endpoints.searchEvents.useInfiniteQueryState(
    queries?.events ?? skipToken,
  );
  const profiles = profilesApi.endpoints.searchProfiles.useInfiniteQueryState(
    queries && segment !== 'events' ? queries[segment] : skipToken,
  );
  const {data, isError} = segment === 'events' ? events : profiles;

  if (!data || isError) {
    return undefined;
  }
  const count = flattenPages<{id: string}>(data).length;
  return data.pages.at(-1)?.hasMore ? t('moreMatches', {total: count}) : t('matches', {count});
}
