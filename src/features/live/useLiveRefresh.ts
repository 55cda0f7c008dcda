import {useEffect} from 'react';
import type {SocketServerMessage} from '../../api/schema';
import {useServices} from '../../services/ServicesProvider';
import {createThrottle} from './createThrottle';

const MIN_REFRESH_INTERVAL_MS = 1_000;

/**
 * Calls `refresh`, at most once a second, for each matching message, and for each new connection
 * because messages may have been missed. `refresh` must have a stable identity.
 */
export function useLiveRefresh(
  {type, eventId}: Pick<SocketServerMessage, 'type' | 'eventId'>,
  refresh: () => void,
) {
  const {socket} = useServices();

  useEffect(() => {
    const throttle = createThrottle(refresh, MIN_REFRESH_INTERVAL_MS);
    const unsubscribe = socket.onMessage(message => {
      if (message.type === 'ready' || (message.type === type && message.eventId === eventId)) {
        throttle.requestRun();
      }
    });
    return () => {
      unsubscribe();
      throttle.cancel();
    };
  }, [eventId, refresh, socket, type]);
}
