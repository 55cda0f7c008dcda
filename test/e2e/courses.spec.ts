import {expectText, fillField, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

async function listOccurrences(user, eventId) {
  return (await user.sendRequest('GET', `/events/${eventId}/occurrences`)).items;
}

async function listStatuses(dancer, eventId) {
  return (await listOccurrences(dancer, eventId)).map(({registration}) => registration?.status);
}

test('a dancer registers for a whole course and later cancels the rest of it', async ({
  api,
  openApp,
}) => {
  const organizer = await api.signIn('nika@example.org');
  const {id} = await organizer.publishEvent({
    capacity: 1,
    recurrence: {rule: 'weekly', until: '2027-01-30'},
  });
  const [, secondClass, thirdClass] = await listOccurrences(organizer, id);
  await (await api.signIn('luka@example.org')).registerForEvent(thirdClass);
  const dancer = await api.signIn('ana@example.org');
  const page = await openApp(`/events/${id}`, {user: dancer});

  await pressButton(page, 'Register');
  await page.getByRole('radio', {name: 'This and all following dates'}).click();
  await page.getByRole('dialog').getByRole('checkbox').click();
  await pressButton(page, 'Confirm registration');
  await expectText(page, /2 confirmed, 1 waitlisted/);
  expect(await listStatuses(dancer, id)).toEqual(['confirmed', 'confirmed', 'waitlisted']);

  await page.goto(`/events/${secondClass.id}`);
  await expectText(page, 'Other dates');
  await pressButton(page, 'Cancel registration');
  await pressButton(page, /^This and all following dates/);
  await pressButton(page, 'Yes, cancel');
  await expectText(page, 'Registration cancelled');
  expect(await listStatuses(dancer, id)).toEqual(['confirmed', undefined, undefined]);
});

test('an organizer publishes a social on the second Friday of each month', async ({
  api,
  openApp,
}) => {
  const organizer = await api.signIn('nika@example.org');
  await organizer.createSchool();
  const page = await openApp('/organizer/events/new', {user: organizer});

  await fillField(page, 'Title', 'Friday swing night');
  await page.getByRole('radio', {name: 'Social'}).click();
  await pressButton(page, 'Next');
  await expectText(page, 'Where is it?');
  await pressButton(page, 'Next');
  await fillField(page, 'Start date', '2027-02-12');
  await fillField(page, 'Start time', '21:00');
  await page.getByRole('radio', {name: 'Monthly'}).click();
  await expectText(page, 'Second Friday of the month');
  await fillField(page, 'Until', '2027-04-30');
  await pressButton(page, 'Next');
  await expectText(page, 'How do dancers join?');
  await pressButton(page, 'Next');
  await pressButton(page, 'Publish');
  await expectText(page, /published$/);

  const {items} = await organizer.sendRequest('GET', '/events');
  expect(items.map(({startAt}) => startAt)).toEqual([
    '2027-02-12T21:00:00+01:00',
    '2027-03-12T21:00:00+01:00',
    '2027-04-09T21:00:00+02:00',
  ]);
});
