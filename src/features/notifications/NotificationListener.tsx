import {useEffect} from 'react';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useServices} from '../../services/ServicesProvider';
import {useAppSelector} from '../../state/hooks';
import {selectToken} from '../../state/sessionSlice';
import {useIncomingNotifications} from './useIncomingNotifications';
import {useOpenNotification} from './useOpenNotification';
import {usePermissionPrompt} from './usePermissionPrompt';
import {usePushRegistration} from './usePushRegistration';

function SessionListener() {
  usePushRegistration();
  useIncomingNotifications();
  return null;
}

/** Mount it once navigation is ready, because a tap that launched the app navigates at once. */
export function NotificationListener() {
  const {pushGateway, notifier} = useServices();
  const token = useAppSelector(selectToken);
  const user = useCurrentUser();
  const openNotification = useOpenNotification();

  usePermissionPrompt();

  useEffect(
    () => pushGateway.onOpen(payload => openNotification({...payload, id: payload.notificationId})),
    [openNotification, pushGateway],
  );

  useEffect(() => {
    // The next person to use the device must not find the previous account's notifications.
    if (!token) {
      void notifier.clearNotifications();
    }
  }, [notifier, token]);

  return user && <SessionListener key={token} />;
}
