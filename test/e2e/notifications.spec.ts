import {expectText, fillField, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

const EMPTY_INBOX_TITLE = 'No notifications yet';

async function createFollowedEvent(api) {
  const organizer = await api.signIn('nika@example.org');
  const dancer = await api.signIn('ana@example.org');
  const event = await organizer.publishEvent();
  await dancer.sendRequest('POST', '/follows', {targetType: 'event', targetId: event.id});
  const cancelEvent = () => organizer.sendRequest('POST', `/events/${event.id}/cancel`);
  return {organizer, dancer, event, cancelEvent};
}

async function openEmptyInbox(openApp, user) {
  const page = await openApp('/notifications', {user, permissions: ['notifications']});
  await expectText(page, EMPTY_INBOX_TITLE);
  return page;
}

/** Reloads the page, and returns an array that collects what its socket receives. */
async function recordSocketMessages(page) {
  const messages = [];
  page.on('websocket', webSocket =>
    webSocket.on('framereceived', frame => messages.push(JSON.parse(frame.payload))),
  );
  await Promise.all([page.waitForResponse('**/me/push-tokens'), page.reload()]);
  await expect.poll(() => messages).toContainEqual({type: 'ready'});
  return messages;
}

function listSystemNotifications(page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.getRegistration('/notification-worker/');
    const notifications = registration?.active ? await registration.getNotifications() : [];
    return notifications.map(({title, body}) => ({title, body}));
  });
}

test('acceptance 6: a cancellation promotes and notifies the waitlisted dancer', async ({
  api,
  openApp,
}) => {
  const organizer = await api.signIn('nika@example.org');
  const event = await organizer.publishEvent({capacity: 1});
  const confirmed = await api.signIn('ana@example.org');
  const waitlisted = await api.signIn('luka@example.org');
  await confirmed.registerForEvent(event);
  await waitlisted.registerForEvent(event);
  const waitlistedPage = await openApp(`/events/${event.id}`, {user: waitlisted});
  await expectText(waitlistedPage, /^You're .*on the waitlist/);

  const confirmedPage = await openApp(`/events/${event.id}`, {user: confirmed});
  await pressButton(confirmedPage, 'Cancel registration');
  await pressButton(confirmedPage, 'Yes, cancel');

  await expectText(waitlistedPage, "You're registered");
  await pressButton(waitlistedPage, 'Back');
  await waitlistedPage.getByRole('tab', {name: /Notifications/}).click();
  await expectText(waitlistedPage, 'A place opened up. Your registration is confirmed.');
});

test('acceptance 7: a new start time reaches a follower by push, inbox and banner', async ({
  api,
  openApp,
}) => {
  const body = 'New start: Sat 16 Jan, 12:00 (was 11:00).';
  const {organizer, dancer, event} = await createFollowedEvent(api);
  const dancerPage = await openEmptyInbox(openApp, dancer);
  const socketMessages = await recordSocketMessages(dancerPage);

  const editorPage = await openApp(`/organizer/events/${event.id}?step=when`, {user: organizer});
  await fillField(editorPage, 'Start time', '12:00');
  await pressButton(editorPage, 'Save changes');
  await expectText(editorPage, 'Save your changes?');
  await pressButton(editorPage, /^Save/);

  await expect
    .poll(() => socketMessages)
    .toContainEqual({type: 'push', payload: expect.objectContaining({body})});
  await expect
    .poll(() => listSystemNotifications(dancerPage))
    .toEqual([{title: event.title, body}]);
  await dancerPage.getByText(body).click();
  await expectText(dancerPage, 'Changed: time');
});

test("acceptance 8: a teacher's new workshop notifies a follower", async ({api, openApp}) => {
  const owner = await api.signIn('tilen@example.org');
  const teacher = await owner.createTeacher({role: 'teacher'});
  const dancer = await api.signIn('ana@example.org');
  await dancer.sendRequest('POST', '/follows', {targetType: 'teacher', targetId: teacher.id});
  const page = await openEmptyInbox(openApp, dancer);

  await owner.publishEvent({title: 'Balboa workshop', teacherIds: [teacher.id]});

  const body = 'New · Tilen Kos · Sat 16 Jan, 11:00';
  await expectText(page, body);
  await expect
    .poll(() => listSystemNotifications(page))
    .toEqual([{title: 'Balboa workshop', body}]);
});

test('two tabs show one system notification', async ({api, openApp}) => {
  const {dancer, cancelEvent} = await createFollowedEvent(api);
  const firstTab = await openEmptyInbox(openApp, dancer);
  const tabs = [firstTab, await firstTab.context().newPage()];
  const shownTitles = [];
  await firstTab.context().exposeFunction('recordTitle', title => shownTitles.push(title));
  await firstTab.context().addInitScript(() => {
    ServiceWorkerRegistration.prototype.showNotification = title => window.recordTitle(title);
  });
  await tabs[1].goto('/notifications');
  await Promise.all(tabs.map(recordSocketMessages));

  await cancelEvent();

  await Promise.all(tabs.map(tab => expectText(tab, 'The event on 16 January is cancelled.')));
  await expect.poll(() => shownTitles).toEqual(['Swingout clinic']);
});

test('a click on a system notification opens its event', async ({api, openApp}) => {
  const {dancer, event, cancelEvent} = await createFollowedEvent(api);
  const page = await openEmptyInbox(openApp, dancer);
  const workerStarted = page
    .context()
    .waitForEvent('serviceworker', worker => worker.url().endsWith('/notification-worker.js'));
  await cancelEvent();
  const worker = await workerStarted;
  await expect.poll(() => listSystemNotifications(page)).toHaveLength(1);

  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    // Only a real click may extend the event or focus a window.
    const click = new NotificationEvent('notificationclick', {notification});
    click.waitUntil = promise => promise.catch(() => {});
    self.dispatchEvent(click);
  });

  await expect(page).toHaveURL(`/events/${event.id}`);
});

test('the link in an e-mail unsubscribes without signing in', async ({api, openApp}) => {
  const {dancer, cancelEvent} = await createFollowedEvent(api);
  await cancelEvent();
  const [message] = await api.listMail(dancer.email);
  const page = await openApp(message.text.match(/\/unsubscribe\S+/)[0]);

  await pressButton(page, 'Unsubscribe');

  await expectText(page, "You're unsubscribed");
  expect(await dancer.sendRequest('GET', '/me')).toMatchObject({notifyByEmail: false});
});
