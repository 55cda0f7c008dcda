import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {buildUser} from '../../../test/builders';
import {timeoutFailure} from '../../../test/fakes/api';
import {pressButton} from '../../../test/press';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {SubscriptionButton} from './SubscriptionButton';

const FEED_PATH = '/api/v1/calendar-subscriptions/secret/calendar.ics';

const itOnIos = Platform.OS === 'ios' ? it : it.skip;

async function openSheet({hasLink = true, routes = {}} = {}) {
  let subscription = hasLink ? {url: FEED_PATH} : {};
  const context = await renderWithProviders(<SubscriptionButton />, {
    user: buildUser(),
    routes: {
      'GET /me/calendar-subscription': () => subscription,
      'PUT /me/calendar-subscription': () => (subscription = {url: FEED_PATH}),
      'DELETE /me/calendar-subscription': () => {
        subscription = {};
      },
      ...routes,
    },
  });
  await pressButton('Sync with your calendar');
  return context;
}

it('is hidden from a guest', async () => {
  await renderWithProviders(<SubscriptionButton />);

  expect(screen.queryByRole('button')).toBeNull();
});

it('creates the link on request', async () => {
  await openSheet({hasLink: false});

  await pressButton('Create my link');

  expect(await screen.findByRole('button', {name: /Share or copy the link/})).toBeVisible();
});

itOnIos('subscribes through a webcal link', async () => {
  const {services} = await openSheet();

  await pressButton(/Your calendar app/);

  expect(services.links.openUrl).toHaveBeenCalledWith(`webcal://korak.test${FEED_PATH}`);
});

it('passes the feed to Google Calendar', async () => {
  const {services} = await openSheet();

  await pressButton(/Google Calendar/);

  const encodedUrl = encodeURIComponent(`webcal://korak.test${FEED_PATH}`);
  expect(services.links.openUrl).toHaveBeenCalledWith(
    `https://calendar.google.com/calendar/render?cid=${encodedUrl}`,
  );
});

it('shares the https link', async () => {
  const {services} = await openSheet();

  await pressButton(/Share or copy the link/);

  expect(services.sharing.shareLink).toHaveBeenCalledWith({
    title: 'My events',
    url: `https://korak.test${FEED_PATH}`,
  });
});

it('revokes the link after a confirmation', async () => {
  await openSheet();

  await pressButton('Revoke link');
  await pressButton('Revoke');

  expect(await screen.findByRole('button', {name: 'Create my link'})).toBeVisible();
});

it('offers Retry when the link cannot be loaded', async () => {
  await openSheet({routes: {'GET /me/calendar-subscription': timeoutFailure}});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
});
