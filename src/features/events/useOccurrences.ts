import {skipToken} from '@reduxjs/toolkit/query';
import type {EventCard} from '../../api/schema';
import {useListOccurrencesQuery} from './api';

/** Returns the occurrences of the series of `event` by start; none for a single event. */
export function useOccurrences(event: EventCard): EventCard[] {
  return useListOccurrencesQuery(event.seriesId ? event.id : skipToken).currentData ?? [];
}

/** Returns the published occurrences that start after `event`. */
export function useFollowingOccurrences(event: EventCard): EventCard[] {
  return useOccurrences(event).filter(
    ({status, startAt}) =>
      status === 'published' && Date.parse(startAt) > Date.parse(event.startAt),
  );
}
