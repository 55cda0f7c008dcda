import {expectText, fillField, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';
import {createSchool} from './support/registrationFlow';

const TITLE = 'Lindy hop za začetnike';

async function openNextStep(page, expectedHeading) {
  await pressButton(page, 'Next');
  await expectText(page, expectedHeading);
}

test('acceptance 2: a weekly class until a date 10 weeks away is 10 events of one series @desktop', async ({
  api,
  openApp,
}) => {
  const user = await api.signIn('nika@example.org');
  const page = await openApp('/organizer', {user});

  await createSchool(page);
  await expectText(page, 'No upcoming events');
  await pressButton(page, 'New event');
  await fillField(page, 'Title', TITLE);
  await openNextStep(page, 'Where is it?');
  await openNextStep(page, 'When is it?');
  await page.getByRole('radio', {name: 'Weekly'}).click();
  await fillField(page, 'Until', '2027-03-22');
  await openNextStep(page, 'How do dancers join?');
  await openNextStep(page, 'Ready to publish?');
  await pressButton(page, 'Publish');
  await expectText(page, 'All dates published');

  const searchPage = await openApp('/search');
  await expect(searchPage.getByRole('button', {name: new RegExp(`Class.*${TITLE}`)})).toHaveCount(
    10,
  );
  const {items} = await user.sendRequest('GET', '/events');
  expect([...new Set(items.map(event => event.seriesId))]).toEqual([expect.any(String)]);
});

test("moving tonight's class leaves the rest of its series in place @desktop", async ({
  api,
  openApp,
}) => {
  const user = await api.signIn('nika@example.org');
  await user.publishEvent({
    title: TITLE,
    startAt: '2027-01-11T19:00',
    endAt: '2027-01-11T20:15',
    recurrence: {rule: 'weekly', until: '2027-01-25'},
  });
  const page = await openApp('/organizer', {user});

  await pressButton(page, `More actions: ${TITLE}`);
  await pressButton(page, 'Change time');
  await fillField(page, 'Start time', '20:00');
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Save');

  await pressButton(page, /3 dates/);
  await expectText(page, 'Today, 20:00');
  await expectText(page, 'Mon 18 Jan, 19:00');
});

test('a copy of an event waits in Drafts until it is deleted', async ({api, openApp}) => {
  const user = await api.signIn('nika@example.org');
  await user.publishEvent({title: TITLE});
  const page = await openApp('/organizer', {user});

  await pressButton(page, `More actions: ${TITLE}`);
  await pressButton(page, 'Copy event');
  await expectText(page, 'Edit draft');
  await pressButton(page, 'Back');
  await page.getByRole('radio', {name: 'Drafts'}).click();
  await expectText(page, 'Draft');
  await pressButton(page, `More actions: ${TITLE}`);
  await pressButton(page, 'Delete draft');
  await pressButton(page, 'Delete');

  await expectText(page, 'No drafts');
});

test('deleting a school cancels its upcoming event', async ({api, openApp}) => {
  const user = await api.signIn('nika@example.org');
  const event = await user.publishEvent();
  const page = await openApp('/organizer/profiles', {user});

  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete profile');
  await expectText(page, /^1 upcoming event will be cancelled/);
  await pressButton(page, /^Delete/);

  await expectText(page, 'Fill your dance floor');
  await expectText(await openApp(`/events/${event.id}`), 'The organizer has cancelled this event.');
});
