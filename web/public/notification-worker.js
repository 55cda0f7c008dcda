/* eslint-env serviceworker */

/** Hands the payload to the most recently focused tab, or to a new one when none is open. */
async function openNotification(payload) {
  const [openClient] = await self.clients.matchAll({type: 'window', includeUncontrolled: true});
  const client = openClient ?? (await self.clients.openWindow('/notifications'));
  client?.postMessage({openedPayload: payload});
  await openClient?.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openNotification(event.notification.data));
});
