import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../services/ServicesProvider';
import type {NotificationPermission} from '../../services/types';

/** `permission` is read again whenever the user returns to the screen, also from system settings. */
export function useNotificationPermission() {
  const {notifier} = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();

  useFocusEffect(
    useCallback(() => {
      const readPermission = () => notifier.getPermission().then(setPermission);
      void readPermission();
      const appStateSubscription = AppState.addEventListener('change', readPermission);
      return () => appStateSubscription.remove();
    }, [notifier]),
  );

  return {permission, requestPermission: () => notifier.requestPermission().then(setPermission)};
}
