import {readFile} from 'node:fs/promises';
import {expectText, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

async function previewSchoolCalendar(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose a calendar file/);
  await (await fileChooser).setFiles('test/e2e/support/school.ics');
  await expectText(page, 'school.ics');
  await pressButton(page, 'Show preview');
}

test('a guest downloads an event for their calendar', async ({api, openApp}) => {
  const organizer = await api.signIn('nika@example.org');
  const event = await organizer.publishEvent();
  const page = await openApp(`/events/${event.id}`);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Add to calendar');

  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining(['SUMMARY:Swingout clinic', 'DTSTART:20270116T100000Z']),
  );
});

test('the private link serves My events until it is revoked', async ({api, openApp}) => {
  const organizer = await api.signIn('nika@example.org');
  const dancer = await api.signIn('ana@example.org');
  await dancer.registerForEvent(await organizer.publishEvent());
  const page = await openApp('/my-events', {
    user: dancer,
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await pressButton(page, 'Sync with your calendar');
  await pressButton(page, 'Create my link');
  await pressButton(page, /^Share or copy the link/);
  await expectText(page, 'Link copied');
  const feedUrl = await page.evaluate(() => navigator.clipboard.readText());
  expect(await (await fetch(feedUrl)).text()).toContain('SUMMARY:Swingout clinic');

  await pressButton(page, 'Revoke link');
  await pressButton(page, 'Revoke');
  await expectText(page, 'Link revoked');
  expect((await fetch(feedUrl)).status).toBe(404);
});

test('an imported calendar is published with one notification per follower @desktop', async ({
  api,
  openApp,
}) => {
  const organizer = await api.signIn('nika@example.org');
  const school = await organizer.createSchool();
  const follower = await api.signIn('ana@example.org');
  const schoolPage = await openApp(`/schools/${school.id}`, {user: follower});
  await pressButton(schoolPage, /^Follow/);
  const page = await openApp('/organizer', {user: organizer});

  await pressButton(page, 'Import a calendar');
  await previewSchoolCalendar(page);
  await expectText(page, '2 events · 5 dates');
  await pressButton(page, 'Create 2 drafts');
  await pressButton(page, 'Publish now');
  await pressButton(page, 'Publish');
  await expectText(page, '2 events published');

  await schoolPage.reload();
  await expectText(schoolPage, 'Plesni večer z živo glasbo');
  expect((await follower.sendRequest('GET', '/notifications')).items).toHaveLength(1);
});

test('a second import of the same file has nothing to add', async ({api, openApp}) => {
  const organizer = await api.signIn('nika@example.org');
  await organizer.createSchool();
  const page = await openApp('/organizer/import', {user: organizer});
  await previewSchoolCalendar(page);
  await pressButton(page, 'Create 2 drafts');
  await pressButton(page, 'Review in Drafts');
  await expectText(page, 'Lindy Hop basics');

  await pressButton(page, 'Import a calendar');
  await previewSchoolCalendar(page);

  await expectText(page, 'Nothing to import');
  await expectText(page, 'Already imported');
});
