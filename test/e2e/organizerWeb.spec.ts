import {expectText, fillField, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

const MAX_TAB_COUNT = 60;

async function tabToControl(page, control) {
  await control.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    await page.keyboard.press('Tab');
    if (await control.evaluate(element => element.matches(':focus'))) {
      return;
    }
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_COUNT} presses of Tab`);
}

async function typeInField(page, label, text) {
  await tabToControl(page, page.getByLabel(label, {exact: true}));
  await page.keyboard.type(text);
}

async function activateControl(page, role, name) {
  await tabToControl(page, page.getByRole(role, {name, exact: true}));
  await page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
}

async function openAsOrganizer({api, openApp}, path) {
  const user = await api.signIn('nika@example.org');
  await user.publishEvent();
  return openApp(path, {user});
}

const EVENT_MENU = 'More actions: Swingout clinic';
const SCREENS = [
  {path: '/organizer/profiles', buttons: ['Team'], expectedText: 'Members · 1'},
  {path: '/organizer/profiles', buttons: ['Edit'], expectedText: 'School name'},
  {path: '/organizer', buttons: ['New event'], expectedText: 'What is it?'},
  {path: '/organizer', buttons: [EVENT_MENU, 'Change time'], expectedText: 'When is it?'},
];

for (const {path, buttons, expectedText} of SCREENS) {
  test(`"${buttons.at(-1)}" survives a reload`, async ({api, openApp}) => {
    const page = await openAsOrganizer({api, openApp}, path);
    for (const name of buttons) {
      await pressButton(page, name);
    }
    await expectText(page, expectedText);

    await page.reload();

    await expectText(page, expectedText);
  });
}

test('the selected period survives a reload @desktop', async ({api, openApp}) => {
  const page = await openAsOrganizer({api, openApp}, '/organizer');
  await page.getByRole('radio', {name: 'Past'}).click();
  await page.waitForURL('/organizer?period=past');

  await page.reload();

  await expectText(page, 'No past events yet');
});

test('browser Back returns from the editor to the selected period @desktop', async ({
  api,
  openApp,
}) => {
  const page = await openAsOrganizer({api, openApp}, '/organizer');
  await page.getByRole('radio', {name: 'Drafts'}).click();
  await pressButton(page, 'New event');
  await expectText(page, 'What is it?');

  await page.goBack();

  await expectText(page, 'No drafts');
});

test('browser Back keeps a typed title when discarding is declined', async ({api, openApp}) => {
  const page = await openAsOrganizer({api, openApp}, '/organizer');
  await pressButton(page, 'New event');
  await fillField(page, 'Title', 'Balboa basics');

  await page.goBack();
  await pressButton(page, 'Keep editing');

  await expect(page.getByLabel('Title', {exact: true})).toHaveValue('Balboa basics');
  await expect(page).toHaveURL(/\/organizer\/events\/new$/);
});

test('a weekly class is published by keyboard alone @desktop', async ({api, openApp}) => {
  const user = await api.signIn('nika@example.org');
  await user.createSchool();
  const page = await openApp('/organizer', {user});

  await activateControl(page, 'button', 'New event');
  await typeInField(page, 'Title', 'Balboa basics');
  await activateControl(page, 'button', 'Next');
  await typeInField(page, 'Venue', 'Stara dvorana');
  await activateControl(page, 'button', 'Next');
  await activateControl(page, 'radio', 'Weekly');
  await activateControl(page, 'button', 'Next');
  await typeInField(page, 'Capacity', '16');
  await activateControl(page, 'button', 'Next');
  await activateControl(page, 'button', 'Publish');

  await expectText(page, 'All dates published');
  const {items} = await user.sendRequest('GET', '/events');
  expect(items[0]).toMatchObject({
    title: 'Balboa basics',
    venue: 'Stara dvorana',
    remainingCapacity: 16,
  });
});

test('a new event survives a reload once its draft is saved', async ({api, openApp}) => {
  const page = await openAsOrganizer({api, openApp}, '/organizer/events/new');
  await fillField(page, 'Title', 'Balboa basics');
  await pressButton(page, 'Save draft');
  await expectText(page, 'Draft saved');

  await page.reload();

  await expectText(page, 'Balboa basics');
});

test('the sidebar returns to a new event that is being typed @sidebar', async ({api, openApp}) => {
  const page = await openAsOrganizer({api, openApp}, '/organizer/events/new');
  await fillField(page, 'Title', 'Balboa basics');
  await pressButton(page, 'Statistics');

  await pressButton(page, 'New event');

  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue('Balboa basics');
});
