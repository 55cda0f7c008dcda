import {listAccessibilityViolations} from './support/accessibility';
import {expectText} from './support/actions';
import {expect, test} from './support/fixtures';

// `npm run screenshots` runs axe on every other screen and state.
const MAIN_SCREENS = [
  {path: '/', expectedText: 'Swingout clinic'},
  {path: '/search', expectedText: 'Swingout clinic'},
  {path: '/profile', expectedText: 'Event changes'},
  {path: '/events/:id', expectedText: 'Registration open'},
  {path: '/events/:id/register', expectedText: 'Your name'},
  {path: '/organizer/events/new', expectedText: 'What is it?'},
];

for (const {path, expectedText} of MAIN_SCREENS) {
  test(`${path} has no serious axe violation`, async ({api, openApp}) => {
    const user = await api.signIn('nika@example.org');
    const event = await user.publishEvent();
    const page = await openApp(path.replace(':id', event.id), {user, reducedMotion: 'reduce'});
    await expectText(page, expectedText);

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
}

test('an arrow key selects the adjacent radio, and wraps around', async ({openApp}) => {
  const page = await openApp('/search');

  await page.getByRole('radio', {name: 'Events'}).press('ArrowLeft');

  await expect(page.getByRole('radio', {name: 'Teachers', checked: true})).toBeFocused();
});

test('a sheet opened by its link leaves the backdrop unfocused', async ({openApp}) => {
  const page = await openApp('/location');

  await expect(page.getByRole('dialog').locator(':focus')).toBeAttached();
  await expect(page.getByRole('button', {name: 'Close'})).not.toBeFocused();
});
