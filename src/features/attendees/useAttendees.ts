import {isAccessError} from '../../api/apiError';
import {useGetEventQuery} from '../events/api';
import {useLiveEvent} from '../live/useLiveEvent';
import {useListAttendeesQuery} from './api';

/** Loads an event and its registrations as one query, which follows changes made on other devices. */
export function useAttendees(eventId: string, {skip}: {skip: boolean}) {
  const options = {skip, refetchOnMountOrArgChange: true};
  const eventQuery = useGetEventQuery(eventId, options);
  const listQuery = useListAttendeesQuery(eventId, options);
  useLiveEvent(eventId);

  const event = eventQuery.currentData;
  const registrations = listQuery.currentData;
  const error = listQuery.error ?? eventQuery.error;
  // A failed refetch keeps the previous list, which someone who lost access must not go on seeing.
  const hasLostAccess = isAccessError(error);

  async function refetch() {
    const [eventResult, listResult] = await Promise.all([
      eventQuery.refetch(),
      listQuery.refetch(),
    ]);
    return {error: listResult.error ?? eventResult.error};
  }

  return {
    data: event && registrations && !hasLostAccess ? {event, registrations} : undefined,
    error,
    isFetching: eventQuery.isFetching || listQuery.isFetching,
    isUninitialized: skip,
    refetch,
  };
}
