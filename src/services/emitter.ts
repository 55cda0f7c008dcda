import type {Unsubscribe} from './types';

export interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** With `isBuffered`, the last value emitted without a listener goes to the next one to subscribe. */
export function createEmitter<Value>({isBuffered = false} = {}): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  let bufferedValue: Value | undefined;

  function emit(value: Value) {
    bufferedValue = isBuffered && listeners.size === 0 ? value : undefined;
    listeners.forEach(listener => listener(value));
  }

  return {
    emit,
    subscribe(listener) {
      listeners.add(listener);
      if (bufferedValue !== undefined) {
        emit(bufferedValue);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
