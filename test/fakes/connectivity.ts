import {act} from '@testing-library/react-native';

export function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    isOnline: () => isOnline,
    setOnline(value: boolean) {
      isOnline = value;
      act(() => listeners.forEach(listener => listener(isOnline)));
    },
  };
}
