import {expectText, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

/** Starts the app as a phone would: its code is on the device, and nothing else can be reached. */
async function restartWithoutNetwork(page, path) {
  await page.route('**/api/**', route => route.abort('internetdisconnected'));
  await page.addInitScript("Object.defineProperty(navigator, 'onLine', {value: false})");
  await page.goto(path);
}

test('acceptance 12: Register shows a toast and creates nothing while offline', async ({
  api,
  openApp,
}) => {
  const organizer = await api.signIn('nika@example.org');
  const event = await organizer.publishEvent();
  const page = await openApp(`/events/${event.id}`, {user: await api.signIn('ana@example.org')});
  await expectText(page, 'Register');
  await page.context().setOffline(true);
  await expectText(page, 'Offline');

  await pressButton(page, 'Register');

  await expectText(page, "You're offline");
  const {items} = await organizer.sendRequest('GET', `/events/${event.id}/registrations`);
  expect(items).toEqual([]);
});

test('My events and a viewed event survive a start without a network', async ({api, openApp}) => {
  const organizer = await api.signIn('nika@example.org');
  const event = await organizer.publishEvent({description: 'Bring flat shoes.'});
  const user = await api.signIn('ana@example.org');
  await user.registerForEvent(event);
  const page = await openApp('/my-events', {user});
  await pressButton(page, /Swingout clinic/);
  await expectText(page, event.description);

  await restartWithoutNetwork(page, '/my-events');

  await expectText(page, /^Saved at 10:0\d$/);
  await expectText(page, 'Registered');
  await pressButton(page, /Swingout clinic/);
  await expectText(page, event.description);
});
