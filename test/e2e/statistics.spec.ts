import {expectText} from './support/actions';
import {downloadCsv} from './support/downloadCsv';
import {expect, test} from './support/fixtures';

async function publishHalfFullEvent(api, viewCount) {
  const organizer = await api.signIn('nika@example.org');
  const event = await organizer.publishEvent({capacity: 4});
  const ana = await api.signIn('ana@example.org');
  const luka = await api.signIn('luka@example.org');
  await ana.registerForEvent(event);
  await luka.registerForEvent(event);
  for (let index = 0; index < viewCount; index++) {
    await ana.sendRequest('POST', `/events/${event.id}/views`);
  }
  return {organizer, event};
}

test('acceptance 10: 2 of 4 places and 10 views show as 50% and 10 @desktop', async ({
  api,
  openApp,
}) => {
  const {organizer, event} = await publishHalfFullEvent(api, 9);
  const guestPage = await openApp('/');
  await Promise.all([
    guestPage.waitForResponse(/\/views$/),
    guestPage.getByText(event.title).click(),
  ]);

  const page = await openApp('/organizer/statistics', {user: organizer});

  await expectText(page.getByRole('group', {name: 'Fill rate:'}), '50%');
  await expectText(page.getByRole('group', {name: 'Views:'}), '10');
});

test('statistics download as CSV', async ({api, openApp}) => {
  const {organizer} = await publishHalfFullEvent(api, 3);
  const page = await openApp('/organizer/statistics', {user: organizer});
  await page.getByRole('radio', {name: '7 days'}).click();

  expect(await downloadCsv(page)).toEqual({
    fileName: 'korak-statistics-2027-01-05-2027-01-11.csv',
    rows: ['Swingout clinic,2027-01-16 11:00,Published,3,0,2,0,4,50'],
  });
});
