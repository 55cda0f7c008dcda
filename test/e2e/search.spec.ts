import {expectText, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

const MARIBOR = {city: 'Maribor', lat: 46.55472, lng: 15.64667};

async function publishEvents(api) {
  const organizer = await api.signIn('nika@example.org', 'Nika');
  await organizer.publishEvent({title: 'Rueda night', styles: ['rueda']});
  await organizer.publishEvent({title: 'Balboa night', styles: ['balboa'], ...MARIBOR});
  await organizer.publishEvent({title: 'Tango night', styles: ['argentine-tango']});
}

function expectEventTitles(page, titles) {
  return expect(page.getByText(/^\w+ night$/).filter({visible: true})).toHaveText(titles);
}

async function filterByStyle(page, name) {
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', {name, exact: true}).click();
  await pressButton(page, 'Show events');
}

test('acceptance 3: a style filter lists only the matching event @desktop', async ({
  api,
  openApp,
}) => {
  await publishEvents(api);
  const page = await openApp('/search');
  await expectText(page, 'Balboa night');

  await filterByStyle(page, 'Argentine tango');

  await expectEventTitles(page, ['Tango night']);
});

test('a filter survives a reload', async ({api, openApp}) => {
  await publishEvents(api);
  const page = await openApp('/search');
  await filterByStyle(page, 'Salsa');

  await page.reload();

  await expectEventTitles(page, ['Rueda night']);
});

test('text without diacritics finds a school', async ({api, openApp}) => {
  const organizer = await api.signIn('nika@example.org', 'Nika');
  await organizer.createSchool({name: 'Plesna šola Črnomelj'});
  await organizer.createSchool({name: 'Plesna šola Kranj'});
  const page = await openApp('/search');

  await page.getByRole('radio', {name: 'Schools'}).click();
  await page.getByRole('searchbox').pressSequentially('sola crnom');

  await expect(page.getByText(/^Plesna šola/)).toHaveText(['Plesna šola Črnomelj']);
});

test('with location denied, a city replaces "Near me"', async ({api, openApp}) => {
  await publishEvents(api);
  // Granting an empty list denies every permission.
  const page = await openApp('/search', {permissions: []});
  await pressButton(page, 'Filters');

  await pressButton(page, 'Choose a city');
  await page.getByRole('searchbox', {name: 'Search cities'}).fill('maribor');
  await pressButton(page, 'Maribor, SI');

  await expectEventTitles(page, ['Balboa night']);
  await expect(page.getByText('Near me')).toHaveCount(0);
});
