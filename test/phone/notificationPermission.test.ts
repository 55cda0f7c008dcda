import {nativeModules} from './nativeModules';
import {AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotifier} from '../../src/services/native/notifier';
import {resetAppStorage} from './resetAppStorage';

const {AUTHORIZED, DENIED, NOT_DETERMINED} = AuthorizationStatus;
const {getNotificationSettings, requestPermission} = nativeModules.NotifeeApiModule;
const notifier = createNotifier();

function setSystemStatus(authorizationStatus) {
  getNotificationSettings.mockResolvedValue({authorizationStatus});
}

function setPromptAnswer(authorizationStatus) {
  requestPermission.mockImplementation(async () => {
    setSystemStatus(authorizationStatus);
    return {authorizationStatus};
  });
}

beforeEach(() => {
  resetAppStorage();
  setSystemStatus(Platform.select({ios: NOT_DETERMINED, android: DENIED}));
});

it('is undetermined before the first prompt', async () => {
  expect(await notifier.getPermission()).toBe('undetermined');
});

it('is granted when the user allows notifications', async () => {
  setPromptAnswer(AUTHORIZED);

  expect(await notifier.requestPermission()).toBe('granted');
});

it('is denied when the user refuses notifications', async () => {
  setPromptAnswer(DENIED);

  expect(await notifier.requestPermission()).toBe('denied');
});

it('is granted after a change in Settings', async () => {
  setPromptAnswer(DENIED);
  await notifier.requestPermission();

  setSystemStatus(AUTHORIZED);

  expect(await notifier.getPermission()).toBe('granted');
});
