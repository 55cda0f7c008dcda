import {act} from '@testing-library/react-native';
import type {SocketServerMessage} from '../../src/api/schema';
import {createEmitter} from '../../src/services/emitter';
import {advanceClock} from '../clock';

export function createFakeSocket() {
  const messages = createEmitter<SocketServerMessage>();
  const watchedEventIds = new Set<string>();
  let connection: {token: string | null; onTokenRejected: () => void} | undefined;

  return {
    connect: jest.fn((token, onTokenRejected) => {
      connection = {token, onTokenRejected};
      return () => {
        connection = undefined;
      };
    }),
    watchEvent(eventId: string) {
      watchedEventIds.add(eventId);
      return () => {
        watchedEventIds.delete(eventId);
      };
    },
    onMessage: messages.subscribe,
    getConnection: () => connection,
    getWatchedEventIds: () => [...watchedEventIds],
    async receiveMessage(message: SocketServerMessage) {
      act(() => messages.emit(message));
      await advanceClock(0);
    },
  };
}
