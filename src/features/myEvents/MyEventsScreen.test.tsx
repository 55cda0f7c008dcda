import {screen} from '@testing-library/react-native';
import {buildEventCard, buildList, buildUser} from '../../../test/builders';
import {pendingResponse, timeoutFailure} from '../../../test/fakes/api';
import {pressButton, pressControl} from '../../../test/press';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {completeSignIn} from '../../../test/signIn';
import {MyEventsScreen} from './MyEventsScreen';

const followedEvent = buildEventCard({isFollowed: true});

function renderMyEvents(response, options = {user: buildUser()}) {
  const routes = {'GET /me/events': response, 'DELETE /follows': null};
  return renderWithProviders(<MyEventsScreen />, {routes, ...options});
}

it.each([
  ['Following', {isFollowed: true, remainingCapacity: 2}],
  ['Registered', {isFollowed: true, registration: {id: '1', status: 'confirmed'}}],
  ['Waitlisted · 2nd', {registration: {id: '1', status: 'waitlisted', waitlistPosition: 2}}],
  ['Cancelled by organizer', {registration: {id: '1', status: 'cancelled_by_organizer'}}],
  ['Cancelled by organizer', {isFollowed: true, status: 'cancelled'}],
])('shows the badge "%s" for %j', async (expectedBadge, fields) => {
  await renderMyEvents(buildList([buildEventCard(fields)]));

  expect(await screen.findByText(expectedBadge)).toBeVisible();
});

it('says how to fill an empty list', async () => {
  await renderMyEvents(buildList());

  expect(await screen.findByText('Follow or register for an event to see it here.')).toBeVisible();
});

it('lists past events under Past', async () => {
  await renderMyEvents(({params}) => buildList(params.period === 'past' ? [followedEvent] : []));

  await pressControl('radio', 'Past');

  expect(await screen.findByText(followedEvent.title)).toBeVisible();
});

it('shows a skeleton while loading', async () => {
  await renderMyEvents(pendingResponse);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

it('loads the list on Retry after a timeout', async () => {
  const {api} = await renderMyEvents(timeoutFailure);
  api.setResponse('GET /me/events', buildList([followedEvent]));

  await pressButton('Retry');

  expect(await screen.findByText(followedEvent.title)).toBeVisible();
});

it('removes an event that is unfollowed', async () => {
  const {api} = await renderMyEvents(buildList([followedEvent]));
  api.setResponse('GET /me/events', buildList());

  await pressControl('checkbox', 'Follow Swingout clinic');

  expect(await screen.findByText('Follow or register for an event to see it here.')).toBeVisible();
});

it("lists a guest's events once they sign in", async () => {
  await renderMyEvents(buildList([followedEvent]), {user: undefined});

  await pressButton('Sign in');
  await completeSignIn();

  expect(await screen.findByText(followedEvent.title)).toBeVisible();
});
