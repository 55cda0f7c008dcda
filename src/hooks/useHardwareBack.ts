import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/**
 * Handles Android's Back button while `isEnabled`. The handler that was enabled last runs first,
 * and returns false to pass the press on.
 */
export function useHardwareBack(isEnabled: boolean, onPress: () => boolean) {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isEnabled]);
}
