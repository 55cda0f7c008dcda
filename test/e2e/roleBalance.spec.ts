import {expectText, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

async function chooseRole(page, role) {
  await pressButton(page, 'Register');
  await page.getByRole('radio', {name: role}).click();
  await page.getByRole('dialog').getByRole('checkbox').click();
}

test('with a limit of 1, one leader brings in the second of three followers', async ({
  api,
  openApp,
}) => {
  const organizer = await api.signIn('nika@example.org');
  const event = await organizer.publishEvent({roleRequired: true, maxRoleImbalance: 1});
  const openEvent = async email => openApp(`/events/${event.id}`, {user: await api.signIn(email)});
  const registerFollower = async email =>
    (await api.signIn(email)).registerForEvent(event, {danceRole: 'follower'});
  const fetchCounts = async () =>
    (await organizer.sendRequest('GET', `/events/${event.id}`)).counts;

  await registerFollower('ana@example.org');
  const secondFollower = await openEvent('eva@example.org');
  await chooseRole(secondFollower, 'Follower');
  await expectText(secondFollower, /^To keep roles balanced/);
  await pressButton(secondFollower, 'Join the waitlist');
  await pressButton(secondFollower, 'Done');
  await registerFollower('maja@example.org');
  expect(await fetchCounts()).toMatchObject({confirmedCount: 1, waitlistCount: 2});

  const leader = await openEvent('luka@example.org');
  await chooseRole(leader, 'Leader');
  await pressButton(leader, 'Confirm registration');

  await expectText(secondFollower, "You're registered");
  expect(await fetchCounts()).toMatchObject({leaderCount: 1, followerCount: 2, waitlistCount: 1});
});
