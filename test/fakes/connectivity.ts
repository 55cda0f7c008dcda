import {act} from '@testing-library/react-native';
import {createEmitter} from '../../src/services/emitter';

export function createFakeConnectivity() {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    isOnline: () => isOnline,
    setOnline(value: boolean) {
      isOnline = value;
      act(() => changes.emit(isOnline));
    },
  };
}
