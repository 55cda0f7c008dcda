import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {PushPayload} from '../../api/schema';
import {i18n} from '../../i18n';
import {lightColors} from '../../theme/colors';
import {readCachedValue, writeCachedValue} from '../../utils/cache';
import {createEmitter} from '../emitter';
import type {NotificationPermission, Notifier} from '../types';
import {cache} from './cache';
import {convertTextToHtml} from './convertTextToHtml';

// Android reports "denied" before the user has been asked.
const HAS_PROMPTED_CACHE_KEY = 'hasShownNotificationPrompt';

async function getPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  const hasPrompted =
    Platform.OS === 'ios'
      ? authorizationStatus === AuthorizationStatus.DENIED
      : await readCachedValue<boolean>(cache, HAS_PROMPTED_CACHE_KEY);
  return hasPrompted ? 'denied' : 'undetermined';
}

async function requestPermission() {
  await notifee.requestPermission();
  await writeCachedValue(cache, HAS_PROMPTED_CACHE_KEY, true);
  return getPermission();
}

async function buildAndroidContent({kind, title, body}: PushPayload): Promise<Notification> {
  const channel = kind === 'new_event' ? 'newEvents' : 'updates';
  // Creating an existing channel updates its name to the current language.
  const channelId = await notifee.createChannel({
    id: channel,
    name: i18n.t(`notifications:channel.${channel}`),
    importance: channel === 'updates' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
  });
  // On Android, Notifee reads the title and the body as HTML.
  const htmlBody = convertTextToHtml(body);
  return {
    title: convertTextToHtml(title),
    body: htmlBody,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      showTimestamp: true,
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: htmlBody},
    },
  };
}

function buildIosContent({title, body, eventId}: PushPayload): Notification {
  return {title, body, ios: {sound: 'default', threadId: eventId ?? 'account'}};
}

async function showNotification(payload: PushPayload) {
  await notifee.displayNotification({
    ...(Platform.OS === 'ios' ? buildIosContent(payload) : await buildAndroidContent(payload)),
    id: payload.notificationId,
    data: {payload: JSON.stringify(payload)},
  });
}

/** Call it while the entry point loads, so that Notifee has its handlers before the first event. */
export function createNotifier(): Notifier {
  const openedPayloads = createEmitter<PushPayload>({isBuffered: true});
  let lastOpenedId: string | undefined;

  // On Android a tap that launches the app is both an event and the initial notification.
  function reportOpen(notification?: Notification) {
    const payload = notification?.data?.payload;
    if (typeof payload === 'string' && notification?.id !== lastOpenedId) {
      lastOpenedId = notification?.id;
      openedPayloads.emit(JSON.parse(payload));
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      reportOpen(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    showNotification,
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    onOpen(listener) {
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then(initial => reportOpen(initial?.notification));
      }
      return openedPayloads.subscribe(listener);
    },
    openSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
  };
}
