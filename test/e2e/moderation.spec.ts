import {expectText, fillField, pressButton, signUp} from './support/actions';
import {test} from './support/fixtures';

test('a guest signs up and reports an event @desktop', async ({api, openApp}) => {
  const organizer = await api.signIn('nika@example.org');
  const event = await organizer.publishEvent();
  const page = await openApp(`/events/${event.id}`);
  await expectText(page, event.title);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Report event');
  await signUp(page, {email: 'ana@example.org', displayName: 'Ana', readCode: api.readCode});
  await page.getByRole('radio', {name: 'Spam or a scam'}).click();
  await fillField(page, 'Details (optional)', 'This is an advert for shoes.');
  await pressButton(page, 'Send report');

  await expectText(page, "Thanks for telling us. We'll take a look.");
});

test("a blocked school's event leaves Discover until the school is unblocked", async ({
  api,
  openApp,
}) => {
  const organizer = await api.signIn('nika@example.org');
  const school = await organizer.createSchool();
  const event = await organizer.publishEvent({schoolId: school.id});
  const page = await openApp(`/schools/${school.id}`, {user: await api.signIn('ana@example.org')});
  await expectText(page, event.title);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Block');
  await expectText(page, `Block ${school.name}?`);
  await pressButton(page, 'Block');
  await expectText(page, 'You blocked this profile');
  await pressButton(page, 'Back');
  await expectText(page, 'No events near you yet – try Search.');

  await page.goto('/profile/blocked');
  await pressButton(page, `Unblock ${school.name}`);
  await expectText(page, "You haven't blocked anyone");
  await page.goto('/');
  await expectText(page, event.title);
});
