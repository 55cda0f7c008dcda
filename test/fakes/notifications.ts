import {act} from '@testing-library/react-native';
import type {PushPayload} from '../../src/api/schema';
import {createEmitter, type Emitter} from '../../src/services/emitter';
import type {NotificationPermission} from '../../src/services/types';
import {advanceClock} from '../clock';

export const PUSH_TOKEN = 'push-token';

async function emitPayload(emitter: Emitter<PushPayload>, payload: PushPayload) {
  act(() => emitter.emit(payload));
  await advanceClock(0);
}

export function createFakePushGateway() {
  const messages = createEmitter<PushPayload>();
  const openedPayloads = createEmitter<PushPayload>({isBuffered: true});
  return {
    getToken: async () => PUSH_TOKEN,
    onMessage: messages.subscribe,
    onOpen: openedPayloads.subscribe,
    receiveMessage: (payload: PushPayload) => emitPayload(messages, payload),
    /** Before the app is rendered, this is the tap that launches it. */
    openNotification: (payload: PushPayload) => emitPayload(openedPayloads, payload),
  };
}

/** `answer` is what the user chooses when prompted. */
export function createFakeNotifier(
  permission: NotificationPermission = 'granted',
  answer: NotificationPermission = 'granted',
) {
  const getPermission = jest.fn().mockResolvedValue(permission);
  return {
    getPermission,
    requestPermission: jest.fn(async () => {
      getPermission.mockResolvedValue(answer);
      return answer;
    }),
    showNotification: jest.fn().mockResolvedValue(undefined),
    clearNotifications: jest.fn().mockResolvedValue(undefined),
    onOpen: () => () => {},
    openSettings: jest.fn().mockResolvedValue(undefined),
  };
}

export function createFakeBackgroundFetch() {
  let scheduledTask: () => Promise<void>;
  return {
    scheduleTask(task: () => Promise<void>) {
      scheduledTask = task;
    },
    runTask: () => act(scheduledTask),
  };
}
