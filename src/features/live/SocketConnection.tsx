import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useServices} from '../../services/ServicesProvider';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {selectToken, sessionExpired} from '../../state/sessionSlice';

/** Keeps the socket connected as the current session while the device is online. */
export function SocketConnection() {
  const {socket} = useServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const connect = () => socket.connect(token, () => token && dispatch(sessionExpired(token)));
    let disconnect = connect();
    // The connection of a suspended app can end without a close event.
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        disconnect();
        disconnect = connect();
      }
    });
    return () => {
      appStateSubscription.remove();
      disconnect();
    };
  }, [dispatch, isOnline, socket, token]);

  return null;
}
