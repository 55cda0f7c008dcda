import {readFile} from 'node:fs/promises';
import {expectText, fillField, pressButton, signUp} from './support/actions';
import {expect, test} from './support/fixtures';

const email = 'ana@example.org';

test('acceptance 4: a guest who follows an event finds it in My events after signing in', async ({
  api,
  openApp,
}) => {
  const organizer = await api.signIn('nika@example.org');
  await organizer.publishEvent();
  const page = await openApp('/');

  await page.getByRole('checkbox', {name: 'Follow Swingout clinic'}).click();
  await signUp(page, {email, displayName: 'Ana Kovač', readCode: api.readCode});
  await page.getByRole('tab', {name: 'My events'}).click();

  await expectText(page.getByRole('button', {name: /Swingout clinic/}), 'Following');
});

test('acceptance 11: switching to Slovenian translates menus and style names', async ({
  api,
  openApp,
}) => {
  const organizer = await api.signIn('nika@example.org');
  await organizer.publishEvent({styles: ['argentine-tango']});
  const page = await openApp('/');
  await expectText(page, 'Argentine tango');

  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('radio', {name: 'Slovenščina'}).click();
  await page.getByRole('tab', {name: 'Odkrij'}).click();

  await expect(page.getByRole('tab')).toHaveText([
    'Odkrij',
    'Iskanje',
    'Moji dogodki',
    'Obvestila',
    'Profil',
  ]);
  await expectText(page, 'Argentinski tango');
});

test('Download my data saves a file with the account', async ({api, openApp}) => {
  const page = await openApp('/profile', {user: await api.signIn(email)});

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download my data'),
  ]);

  expect(download.suggestedFilename()).toBe('korak-data.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).account.email).toBe(email);
});

test('the deletion link deletes the account of a user who starts signed out', async ({
  api,
  openApp,
}) => {
  const user = await api.signIn(email);
  const page = await openApp('/delete-account');
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send code');
  await expectText(page, 'Check your e-mail');
  await fillField(page, 'One-time code', await api.readCode(email));

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete');

  await expectText(page, 'Your account has been deleted');
  await expect(user.sendRequest('GET', '/me')).rejects.toThrow('answered 401');
});
