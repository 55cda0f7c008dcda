import {useEffect} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useGetEventQuery} from './api';

// The server's clock decides when registration opens. If it is behind the device's, this repeats.
const MIN_REFETCH_DELAY_MS = 2_000;
// setTimeout overflows after about 25 days.
const MAX_REFETCH_DELAY_MS = 3_600_000;

/** Loads an event, and loads it again at the moment when its registration opens. */
export function useEventDetail(eventId: string) {
  const query = useGetEventQuery(eventId, {refetchOnMountOrArgChange: true});
  const isOnline = useIsOnline();
  const {currentData: event, isFetching, refetch} = query;
  const opensAt = event?.registrationState === 'not_yet_open' ? event.regOpensAt : undefined;

  useEffect(() => {
    if (!opensAt || isFetching || !isOnline) {
      return;
    }
    const delayMs = Math.max(Date.parse(opensAt) - Date.now(), MIN_REFETCH_DELAY_MS);
    const timer = setTimeout(() => refetch(), Math.min(delayMs, MAX_REFETCH_DELAY_MS));
    return () => clearTimeout(timer);
  }, [isFetching, isOnline, opensAt, query.requestId, refetch]);

  return query;
}
