import {useEffect} from 'react';
import type {EventDetail} from '../../api/schema';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useGetEventQuery} from './api';

// The server's clock decides the registration state. If it is behind the device's, this repeats.
const MIN_REFETCH_DELAY_MS = 2_000;
// setTimeout overflows after about 25 days.
const MAX_REFETCH_DELAY_MS = 3_600_000;

/** Returns the timestamp at which `registrationState` changes without a write, if it ever does. */
function getStateChangeTime(event: EventDetail): number | undefined {
  const {registrationState, startAt, endAt, regOpensAt = startAt, regClosesAt = startAt} = event;
  switch (registrationState) {
    case 'not_yet_open':
      return Date.parse(regOpensAt);
    case 'open':
    case 'full':
      return Math.min(Date.parse(regClosesAt), Date.parse(endAt));
    case 'closed':
    case 'not_offered':
      return Date.parse(endAt);
    case 'cancelled':
    case 'ended':
      return undefined;
  }
}

/** Loads an event, and loads it again when its registration opens or closes and when it ends. */
export function useEventDetail(eventId: string) {
  const query = useGetEventQuery(eventId, {refetchOnMountOrArgChange: true});
  const isOnline = useIsOnline();
  const {currentData: event, isFetching, refetch} = query;
  const stateChangeTime = event && getStateChangeTime(event);

  useEffect(() => {
    if (!stateChangeTime || isFetching || !isOnline) {
      return;
    }
    const delayMs = Math.max(stateChangeTime - Date.now(), MIN_REFETCH_DELAY_MS);
    const timer = setTimeout(() => refetch(), Math.min(delayMs, MAX_REFETCH_DELAY_MS));
    return () => clearTimeout(timer);
  }, [isFetching, isOnline, stateChangeTime, query.requestId, refetch]);

  return query;
}
