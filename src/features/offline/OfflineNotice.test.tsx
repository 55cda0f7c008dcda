import {act, screen} from '@testing-library/react-native';
import {
  buildEventCard,
  buildEventDetail,
  buildList,
  buildProfile,
  buildUser,
} from '../../../test/builders';
import {advanceClock} from '../../../test/clock';
import {timeoutFailure} from '../../../test/fakes/api';
import {renderApp} from '../../../test/renderApp';

const user = buildUser();
const routes = {
  'GET /me/events': buildList([buildEventCard({isFollowed: true})]),
  'GET /events/:id': buildEventDetail({description: 'Bring flat shoes.'}),
  'GET /schools/:id': buildProfile({bio: 'Swing since 2009.'}),
};

/** Opens `path` online at 18:04, and starts the app again at `restartTime`. */
async function restartApp(path, {restartTime = '2027-01-09T20:00:00+01:00', ...options} = {}) {
  const {services} = await renderApp({path, user, routes});
  await advanceClock(100);
  screen.unmount();
  jest.setSystemTime(new Date(restartTime));
  return renderApp({path, user, services: {cache: services.cache}, isOnline: false, ...options});
}

it.each([
  ['/my-events', 'Swingout clinic'],
  ['/events/event-1', 'Bring flat shoes.'],
  ['/schools/school-1', 'Swing since 2009.'],
])('shows %s with "%s" and its time after a start without a network', async (path, text) => {
  await restartApp(path);

  expect(await screen.findByText(text)).toBeVisible();
  expect(screen.getByText('Saved at 18:04')).toBeVisible();
});

it('shows My events with style names although only Profile was opened', async () => {
  await restartApp('/profile', {path: '/my-events'});

  expect(await screen.findByText('Lindy hop')).toBeVisible();
});

it('adds the date for data from an earlier day', async () => {
  await restartApp('/my-events', {restartTime: '2027-01-10T09:00:00+01:00'});

  expect(await screen.findByText('Saved 9 Jan at 18:04')).toBeVisible();
});

it('labels saved data when the device is online but the server does not answer', async () => {
  await restartApp('/events/event-1', {
    isOnline: true,
    routes: {'GET /events/:id': timeoutFailure},
  });

  expect(await screen.findByText('Saved at 18:04')).toBeVisible();
});

it('refreshes and hides the bar on reconnecting', async () => {
  const {api, connectivity} = await restartApp('/my-events');
  api.setResponse('GET /me/events', buildList([buildEventCard({title: 'Balboa night'})]));

  await act(async () => connectivity.setOnline(true));

  expect(await screen.findByText('Balboa night')).toBeVisible();
  expect(screen.queryByText('Offline')).toBeNull();
});

it('says so when a tab has nothing saved', async () => {
  await renderApp({path: '/my-events', user, isOnline: false});

  expect(await screen.findByText(/isn't saved on your device/)).toBeVisible();
  expect(screen.queryByText(/^Saved/)).toBeNull();
});
