import {expectText, fillField, pressButton} from './support/actions';
import {downloadCsv} from './support/downloadCsv';
import {expect, test} from './support/fixtures';

/** Žiga has the only place, and Eva is waitlisted. */
async function publishFullEvent({api, openApp}) {
  const organizer = await api.signIn('nika@example.org');
  const event = await organizer.publishEvent({capacity: 1});
  const ziga = await api.signIn('ziga@example.org');
  const eva = await api.signIn('eva@example.org');
  await ziga.registerForEvent(event, {attendeeName: 'Žiga Čuš'});
  await eva.registerForEvent(event, {attendeeName: 'Eva Novak'});
  const openAttendees = () => openApp(`/organizer/events/${event.id}/attendees`, {user: organizer});
  return {eva, openAttendees};
}

function getCheckIn(page, name) {
  return page.getByRole('checkbox', {name: `Check in ${name}`});
}

test('a check-in and its undo appear on a second device @desktop', async ({api, openApp}) => {
  const {openAttendees} = await publishFullEvent({api, openApp});
  const firstCheckIn = getCheckIn(await openAttendees(), 'Žiga Čuš');
  const secondCheckIn = getCheckIn(await openAttendees(), 'Žiga Čuš');
  await expect(secondCheckIn).not.toBeChecked();

  await firstCheckIn.click();
  await expect(secondCheckIn).toBeChecked();

  await secondCheckIn.click();
  await expect(firstCheckIn).not.toBeChecked();
});

test('confirming from the waitlist adds a place to a full event @desktop', async ({
  api,
  openApp,
}) => {
  const {openAttendees} = await publishFullEvent({api, openApp});
  const page = await openAttendees();

  await pressButton(page, 'Confirm Eva Novak');
  await pressButton(page, 'Add a place');

  await expectText(page, '2 of 2');
  await expect(getCheckIn(page, 'Eva Novak')).toBeVisible();
});

test('cancelling an attendee gives the place to the waitlist', async ({api, openApp}) => {
  const {openAttendees} = await publishFullEvent({api, openApp});
  const page = await openAttendees();

  await pressButton(page, 'Options for Žiga Čuš');
  await pressButton(page, 'Cancel registration');
  await pressButton(page, 'Yes, cancel it');

  await expectText(page, 'Cancelled by organizer');
  await expect(getCheckIn(page, 'Eva Novak')).toBeVisible();
});

test('attendees download as CSV', async ({api, openApp}) => {
  const {openAttendees} = await publishFullEvent({api, openApp});

  expect(await downloadCsv(await openAttendees())).toEqual({
    fileName: 'attendees-swingout-clinic-2027-01-16.csv',
    rows: [
      expect.stringMatching(/^Žiga Čuš,,,Confirmed,/),
      expect.stringMatching(/^Eva Novak,,,Waitlisted,/),
    ],
  });
});

test("an organizer's message reaches a waitlisted dancer's inbox", async ({api, openApp}) => {
  const {eva, openAttendees} = await publishFullEvent({api, openApp});
  const page = await openAttendees();

  await pressButton(page, 'Notify attendees');
  await fillField(page, 'Message', 'Vhod je z dvorišča.');
  await pressButton(page, 'Send message');
  await expectText(page, 'Message sent to 2 people');

  const inbox = await openApp('/notifications', {user: eva});
  await expect(inbox.getByText('Vhod je z dvorišča.').first()).toBeVisible();
});
