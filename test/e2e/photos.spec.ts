import {expectText, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

async function openSchoolEditor({api, openApp}) {
  const admin = await api.signIn('nika@example.org');
  const school = await admin.createSchool();
  const page = await openApp(`/organizer/profiles/school/${school.id}`, {user: admin});
  await expectText(page, 'Add a photo');
  return {page, school};
}

async function choosePhoto(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles(file);
}

test('a photo uploaded in the editor appears on the public profile @desktop', async ({
  api,
  openApp,
}) => {
  const {page, school} = await openSchoolEditor({api, openApp});
  const buffer = await page.screenshot({clip: {x: 0, y: 0, width: 300, height: 200}});

  await choosePhoto(page, {name: 'studio.png', mimeType: 'image/png', buffer});
  await expectText(page, 'Replace');
  await pressButton(page, 'Save');
  await expectText(page, 'Profile saved');

  const guestPage = await openApp(`/schools/${school.id}`);
  await expect(guestPage.locator('img[src*="/photos/"]').first()).toHaveJSProperty(
    'naturalWidth',
    300,
  );
});

test('a HEIC file named as a JPEG gets a message that lists the supported formats', async ({
  api,
  openApp,
}) => {
  const {page} = await openSchoolEditor({api, openApp});
  const buffer = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

  await choosePhoto(page, {name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer});

  await expectText(page, "We can't use this file. Choose a JPEG, PNG or WebP photo.");
});
