import {useCallback} from 'react';
import {useToast} from '../components/useToast';
import {i18n} from '../i18n';
import {selectIsOnline} from '../state/connectivitySlice';
import {useAppStore} from '../state/hooks';
import {mdiWifiOff} from '../theme/icons.generated';

/** Returns a function that reports whether the device is online, with the toast if it is not. */
export function useEnsureOnline() {
  const store = useAppStore();
  const showToast = useToast();

  return useCallback((): boolean => {
    const isOnline = selectIsOnline(store.getState());
    if (!isOnline) {
      showToast({message: i18n.t('errors:offline'), icon: mdiWifiOff});
    }
    return isOnline;
  }, [showToast, store]);
}
