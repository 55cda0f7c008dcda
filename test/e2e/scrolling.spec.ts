import {expectText, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

async function openScrolledDiscover({api, openApp}) {
  const organizer = await api.signIn('nika@example.org');
  await organizer.publishEvent({recurrence: {rule: 'weekly', until: '2027-02-13'}});
  await organizer.publishEvent({
    title: 'Spring ball',
    startAt: '2027-03-20T20:00',
    endAt: '2027-03-20T23:00',
  });
  const page = await openApp('/');
  const lastCard = page.getByRole('button', {name: /Workshop.*Spring ball/});
  await lastCard.scrollIntoViewIfNeeded();
  return {page, lastCard};
}

async function dragByTouch(page, locator, distance) {
  await locator.hover();
  const {x, y} = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});

  await dispatchTouch('touchStart', [{x, y}]);
  for (const fraction of [0.1, 0.2, 0.5, 1]) {
    await dispatchTouch('touchMove', [{x, y: y + fraction * distance}]);
  }
  await dispatchTouch('touchEnd', []);
}

test('a list keeps its scroll position under a detail screen', async ({api, openApp}) => {
  const {page, lastCard} = await openScrolledDiscover({api, openApp});

  await lastCard.click();
  await pressButton(page, 'Back');

  await expect(lastCard).toBeInViewport();
});

test('a list keeps its scroll position while another tab is open', async ({api, openApp}) => {
  const {page, lastCard} = await openScrolledDiscover({api, openApp});

  await page.getByRole('tab', {name: 'Profile'}).click();
  await expectText(page, 'Sign in or sign up');
  await page.getByRole('tab', {name: 'Discover'}).click();

  await expect(lastCard).toBeInViewport();
});

test('dragging the content of a short sheet closes it', async ({openApp}) => {
  const page = await openApp('/search?segment=schools', {hasTouch: true});
  await pressButton(page, 'Filters');
  const sheet = page.getByRole('dialog');

  await dragByTouch(page, sheet.getByText('Salsa'), 200);

  await expect(sheet).toBeHidden();
});

test('dragging the content of a long sheet scrolls it', async ({openApp}) => {
  const page = await openApp('/search', {hasTouch: true, viewport: {width: 390, height: 600}});
  await pressButton(page, 'Filters');

  await dragByTouch(page, page.getByText('This weekend'), -300);

  await expect(page.getByText('Any teacher')).toBeInViewport();
});
