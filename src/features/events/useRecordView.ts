import {useEffect, useRef} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAppDispatch} from '../../state/hooks';
import {eventsApi} from './api';

/** Counts one view for as long as the screen shows `eventId`. A failure is not worth a message. */
export function useRecordView(eventId: string) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const recordedIdRef = useRef<string>(null);

  useEffect(() => {
    if (isOnline && recordedIdRef.current !== eventId) {
      recordedIdRef.current = eventId;
      void dispatch(eventsApi.endpoints.recordView.initiate(eventId, {track: false}));
    }
  }, [dispatch, eventId, isOnline]);
}
