import {act, fireEvent, screen} from '@testing-library/react-native';
import {FlatList, RefreshControl, Text} from 'react-native';
import {buildEventCard, buildList, buildUser} from '../../../../test/builders';
import {advanceClock} from '../../../../test/clock';
import {networkFailure, pendingResponse, timeoutFailure} from '../../../../test/fakes/api';
import {pressButton, pressControl} from '../../../../test/press';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {getFormatters} from '../../../i18n/formatters';
import {useSearchEventsInfiniteQuery} from '../api';
import {EventList} from './EventList';

const clinic = buildEventCard();
const milonga = buildEventCard({
  id: 'event-2',
  title: 'Milonga',
  startAt: '2027-01-10T12:00:00+01:00',
});

function UpcomingEvents() {
  return <EventList query={useSearchEventsInfiniteQuery({})} emptyState={<Text>Empty</Text>} />;
}

function renderList(response) {
  const routes = {'GET /events': response, 'POST /follows': null};
  return renderWithProviders(<UpcomingEvents />, {user: buildUser(), routes});
}

async function scrollToEnd() {
  await screen.findByText(clinic.title);
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
}

it('shows skeletons while loading', async () => {
  await renderList(pendingResponse);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('loads the events on Retry after a timeout', async () => {
  const {api} = await renderList(timeoutFailure);
  api.setResponse('GET /events', buildList([clinic]));

  await pressButton('Retry');

  expect(await screen.findByText(clinic.title)).toBeVisible();
});

it('appends the next page at the end of the list', async () => {
  await renderList(({params}) =>
    params.page === 1 ? buildList([clinic], true) : buildList([milonga]),
  );

  await scrollToEnd();

  expect(await screen.findByText(milonga.title)).toBeVisible();
  expect(screen.getByText(clinic.title)).toBeVisible();
});

it('retries only the page that failed', async () => {
  const {api} = await renderList(buildList([clinic], true));
  api.setResponse('GET /events', networkFailure);
  await scrollToEnd();

  await pressButton('Retry');

  expect(api.getRequests('GET /events').map(request => request.params.page)).toEqual([1, 2, 2]);
});

it('reloads on pull to refresh', async () => {
  const {api} = await renderList(buildList([clinic]));
  await screen.findByText(clinic.title);
  api.setResponse('GET /events', buildList([milonga]));

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText(milonga.title)).toBeVisible();
});

it('moves an event under "Happening now" when it starts', async () => {
  await renderList(buildList([buildEventCard({startAt: '2027-01-09T18:05:00+01:00'})]));
  await screen.findByText('Today · 9 Jan');

  await advanceClock(120_000);

  expect(screen.getByText('Happening now')).toBeVisible();
});

it('renders only the card whose star is pressed', async () => {
  await renderList(buildList([clinic, milonga]));
  await screen.findAllByText('Lindy hop');
  // A card formats its start time on every render.
  const formatStartTime = jest.spyOn(getFormatters('en'), 'formatStartTime');

  await pressControl('checkbox', 'Follow Milonga');
  await advanceClock(100);

  expect(formatStartTime.mock.calls).toEqual([[milonga.startAt, milonga.endAt]]);
});
