import {useCallback, useEffect} from 'react';
import {useServices} from '../../services/ServicesProvider';
import {useAppDispatch} from '../../state/hooks';
import type {AppThunk} from '../../state/rootReducer';
import {eventsApi} from '../events/api';
import {useLiveRefresh} from './useLiveRefresh';

// Invalidating the event's tag would also reload every page of every list that contains it.
function refetchEvent(eventId: string): AppThunk {
  return async dispatch => {
    const {endpoints, util} = eventsApi;
    dispatch(util.invalidateTags(['Attendees']));
    // A running request may have read the event before the change, and it blocks a refetch.
    await dispatch(util.getRunningQueryThunk('getEvent', eventId));
    await dispatch(endpoints.getEvent.initiate(eventId, {subscribe: false, forceRefetch: true}));
  };
}

/** If the event changes, reloads the lists that show it once, when the calling screen closes. */
function useDeferredListRefresh(eventId: string) {
  const {socket} = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    let hasChanged = false;
    const unsubscribe = socket.onMessage(message => {
      hasChanged ||= message.type === 'event_updated' && message.eventId === eventId;
    });
    return () => {
      unsubscribe();
      if (hasChanged) {
        const {invalidateTags} = eventsApi.util;
        dispatch(invalidateTags([{type: 'Event', id: eventId}, 'ManagedEvents', 'Statistics']));
      }
    };
  }, [dispatch, eventId, socket]);
}

/** Keeps the event and its attendees current while the calling screen is mounted. */
export function useLiveEvent(eventId: string) {
  const {socket} = useServices();
  const dispatch = useAppDispatch();
  const refreshEvent = useCallback(() => dispatch(refetchEvent(eventId)), [dispatch, eventId]);

  useEffect(() => socket.watchEvent(eventId), [eventId, socket]);
  useLiveRefresh({type: 'event_updated', eventId}, refreshEvent);
  useDeferredListRefresh(eventId);
}
