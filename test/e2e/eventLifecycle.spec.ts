import {expectText, fillField, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

const NEXT_TERM_TIME = '2027-03-01T10:00:00+01:00';

test.describe('after a course has ended', () => {
  test.use({browserStartTime: NEXT_TERM_TIME});

  test("its copy becomes next term's course, open for registration", async ({api, openApp}) => {
    const user = await api.signIn('nika@example.org');
    await user.publishEvent({
      regClosesAt: '2027-01-15T10:00',
      recurrence: {rule: 'weekly', until: '2027-02-06'},
    });
    await api.setClock(NEXT_TERM_TIME);
    const page = await openApp('/organizer?period=past', {user});

    await pressButton(page, 'More actions: Swingout clinic');
    await pressButton(page, 'Copy event');
    await pressButton(page, 'Change');
    await fillField(page, 'Start date', '2027-03-06');
    await page.getByRole('radio', {name: 'Weekly'}).click();
    await fillField(page, 'Until', '2027-03-20');
    await pressButton(page, 'Review');
    await pressButton(page, 'Publish');

    await expectText(page, 'Registration closes Fri 5 Mar, 10:00');
    expect((await user.sendRequest('GET', '/events')).items).toHaveLength(3);
  });
});

test('cancelling in the editor returns to the cancelled event', async ({api, openApp}) => {
  const user = await api.signIn('nika@example.org');
  const event = await user.publishEvent();
  const page = await openApp(`/events/${event.id}`, {user});

  await pressButton(page, 'Edit');
  await pressButton(page, 'Cancel event');
  await pressButton(page, 'Yes, cancel it');

  await expectText(page, 'The organizer has cancelled this event.');
});

test('a listed teacher removes their profile from the notification', async ({api, openApp}) => {
  const organizer = await api.signIn('nika@example.org');
  const user = await api.signIn('tilen@example.org');
  const event = await organizer.publishEvent({
    schoolId: (await organizer.createSchool()).id,
    teacherIds: [(await user.createTeacher()).id],
  });
  const page = await openApp('/notifications', {user});

  await pressButton(page, /Your profile is listed/);
  await pressButton(page, 'More actions');
  await pressButton(page, /^Remove my profile/);
  await pressButton(page, 'Remove');

  await expectText(page, 'Your profile was removed from the event');
  expect((await organizer.sendRequest('GET', `/events/${event.id}`)).teachers).toEqual([]);
});

test('an open event closes its registration when it starts', async ({api, openApp}) => {
  const organizer = await api.signIn('nika@example.org');
  const event = await organizer.publishEvent({
    startAt: '2027-01-11T10:30',
    endAt: '2027-01-11T12:00',
  });
  const page = await openApp(`/events/${event.id}`);
  await expectText(page, 'Registration open');

  await api.setClock('2027-01-11T10:31:00+01:00');
  await page.clock.fastForward('31:00');

  await expectText(page, 'Registration closed');
});
