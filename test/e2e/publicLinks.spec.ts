import {expectText, pressButton, signUp} from './support/actions';
import {expect, test} from './support/fixtures';

const GUEST = {email: 'ana@example.org', displayName: 'Ana Kovač'};

const signInOrganizer = api => api.signIn('nika@example.org', 'Nika Zupan');

test("a guest follows a school from the school's link", async ({api, openApp}) => {
  const school = await (await signInOrganizer(api)).createSchool();
  const page = await openApp(`/schools/${school.id}`);

  await pressButton(page, 'Follow');
  await signUp(page, {...GUEST, readCode: api.readCode});

  await expectText(page, 'Following');
  const guest = await api.signIn(GUEST.email);
  await expect
    .poll(() => guest.sendRequest('GET', `/schools/${school.id}`))
    .toMatchObject({isFollowed: true});
});

test('a guest registers from an event link with a tracking parameter', async ({api, openApp}) => {
  const event = await (await signInOrganizer(api)).publishEvent();
  const page = await openApp(`/events/${event.id}?fbclid=42`);

  await pressButton(page, 'Register');
  await signUp(page, {...GUEST, readCode: api.readCode});
  await page.getByRole('checkbox', {name: 'Share these details with the organizer.'}).click();
  await pressButton(page, 'Confirm registration');

  await expectText(page.getByRole('dialog'), 'Confirmed');
});

test('an organizer opens a draft by its link, although the page is a 404', async ({
  api,
  openApp,
}) => {
  const organizer = await signInOrganizer(api);
  const draft = await organizer.createDraft({title: 'Surprise party'});
  const page = await openApp('/', {user: organizer});

  const response = await page.goto(`/events/${draft.id}`);

  expect(response.status()).toBe(404);
  await expectText(page, 'Surprise party');
});

test("an event's link has its title in a preview tag", async ({api, openApp}) => {
  const title = 'Salsa & "bachata" </title><b>';
  const event = await (await signInOrganizer(api)).publishEvent({title});

  const page = await openApp(`/events/${event.id}`);

  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', title);
});

test('every style family has preview artwork', async ({request, serverUrl}) => {
  const {items: styles} = await (await request.get(`${serverUrl}/api/v1/styles`)).json();

  for (const family of new Set(styles.map(style => style.family))) {
    const response = await request.get(`${serverUrl}/previews/${family}.png`);
    expect(response.headers()['content-type'], family).toBe('image/png');
  }
});
