import type {PushPayload} from '../../src/api/schema';
import {createEmitter} from '../../src/services/emitter';
import type {NotificationPermission, Notifier} from '../../src/services/types';

// Mobile browsers show notifications only through a service worker. Its scope holds no page.
const WORKER_URL = '/notification-worker.js';
const WORKER_SCOPE = '/notification-worker/';

// Ample time for localStorage to tell the other tabs that a notification was shown.
const LOCK_DURATION_MS = 60_000;

const isSupported = 'Notification' in window && 'serviceWorker' in navigator;

async function getPermission(): Promise<NotificationPermission> {
  if (!isSupported) {
    return 'unsupported';
  }
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function activateWorker(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register(WORKER_URL, {scope: WORKER_SCOPE});
  const worker = registration.installing ?? registration.waiting;
  while (!registration.active && worker && worker.state !== 'redundant') {
    await new Promise(resolve => worker.addEventListener('statechange', resolve, {once: true}));
  }
  return registration;
}

/** Every tab receives a push at the same moment. Resolves to true in only one of them. */
function claimNotification(notificationId: string): Promise<boolean> {
  return new Promise(resolve => {
    void navigator.locks.request(`korak.${notificationId}`, {ifAvailable: true}, lock => {
      resolve(lock !== null);
      return lock && new Promise(release => setTimeout(release, LOCK_DURATION_MS));
    });
  });
}

export function createNotifier(): Notifier {
  const openedPayloads = createEmitter<PushPayload>({isBuffered: true});

  if (isSupported) {
    navigator.serviceWorker.addEventListener('message', ({data}) => {
      if (data?.openedPayload) {
        openedPayloads.emit(data.openedPayload);
      }
    });
  }

  return {
    getPermission,
    async requestPermission() {
      await Notification.requestPermission();
      return getPermission();
    },
    async showNotification(payload) {
      const {notificationId, title, body} = payload;
      if (await claimNotification(notificationId)) {
        const registration = await activateWorker();
        await registration.showNotification(title, {
          body,
          icon: '/icon-192.png',
          tag: notificationId,
          data: payload,
        });
      }
    },
    async clearNotifications() {
      if ((await getPermission()) === 'granted') {
        const registration = await navigator.serviceWorker.getRegistration(WORKER_SCOPE);
        (await registration?.getNotifications())?.forEach(notification => notification.close());
      }
    },
    onOpen: openedPayloads.subscribe,
  };
}
