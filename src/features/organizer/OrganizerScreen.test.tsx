import {screen} from '@testing-library/react-native';
import {
  buildList,
  buildManagedEvent,
  buildManagedProfile,
  buildRegistrationCounts,
} from '../../../test/builders';
import {networkFailure} from '../../../test/fakes/api';
import {pressButton, pressControl} from '../../../test/press';
import {renderOrganizerArea} from '../../../test/renderOrganizerArea';

const seriesFields = {seriesId: 'series-1', seriesRule: 'weekly'};
const series = buildManagedEvent(seriesFields, {occurrenceCount: 2});
const secondOccurrence = buildManagedEvent({
  ...seriesFields,
  id: 'event-2',
  startAt: '2027-01-17T11:00:00+01:00',
});

it('asks a guest to sign in', async () => {
  await renderOrganizerArea({user: undefined});

  expect(await screen.findByText('Sign in to organize')).toBeVisible();
});

it('leads a user without profiles to the school editor', async () => {
  await renderOrganizerArea({profiles: []});

  await pressButton(/^Create a school/);

  expect(await screen.findByLabelText('School name')).toBeVisible();
});

it('shows no start time for an all-day event', async () => {
  const schedule = {startAt: '2027-01-16T00:00:00+01:00', endAt: '2027-01-17T00:00:00+01:00'};
  await renderOrganizerArea({events: [buildManagedEvent(schedule)]});

  expect(await screen.findByText('Sat 16 Jan, All day')).toBeVisible();
});

it('asks which kind a new profile is', async () => {
  await renderOrganizerArea();

  await pressButton('New profile');
  await pressButton(/^Create a teacher profile/);

  expect(await screen.findByRole('heading', {name: 'New teacher profile'})).toBeVisible();
});

it('loads the profiles on Retry after a failure', async () => {
  const {api} = await renderOrganizerArea({routes: {'GET /me/profiles': networkFailure}});
  await screen.findByText("This didn't load");
  api.setResponse('GET /me/profiles', buildList([buildManagedProfile({followerCount: 412})]));

  await pressButton('Retry');

  expect(await screen.findByText('School · Admin · 412 followers')).toBeVisible();
});

it.each([
  ['21 of 24', {}, {capacity: 24, counts: buildRegistrationCounts({confirmedCount: 21})}],
  ['21 registered', {}, {counts: buildRegistrationCounts({confirmedCount: 21})}],
  ['2 waiting', {}, {counts: buildRegistrationCounts({waitlistCount: 2})}],
  ['No registration in Korak', {registrationOpen: false}, {}],
  ['Cancelled', {status: 'cancelled'}, {}],
])('shows "%s" on a row', async (expectedText, eventFields, fields) => {
  await renderOrganizerArea({events: [buildManagedEvent(eventFields, fields)]});

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('lists the events of the selected period', async () => {
  const draft = buildManagedEvent({title: 'Shim sham', status: 'draft'});
  const listEvents = ({params}) => buildList(params.period === 'drafts' ? [draft] : []);
  await renderOrganizerArea({routes: {'GET /me/managed-events': listEvents}});

  await pressControl('radio', 'Drafts');

  expect(await screen.findByText('Shim sham')).toBeVisible();
});

it.each([
  ['past', 'No past events yet'],
  ['unknown', 'No upcoming events'],
])('opens a link with the period %s on "%s"', async (period, expectedText) => {
  await renderOrganizerArea({path: `/organizer?period=${period}`});

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('expands a series to its occurrences', async () => {
  const listEvents = ({params}) =>
    buildList(params.seriesId ? [series, secondOccurrence] : [series]);
  await renderOrganizerArea({routes: {'GET /me/managed-events': listEvents}});

  await pressButton(/2 dates/);

  expect(await screen.findByText('Sun 17 Jan, 11:00')).toBeVisible();
});

it('says why the occurrences of a series failed to load', async () => {
  const listEvents = ({params}) => (params.seriesId ? networkFailure : buildList([series]));
  await renderOrganizerArea({routes: {'GET /me/managed-events': listEvents}});

  await pressButton(/2 dates/);

  expect(await screen.findByText(/We couldn't reach Korak/)).toBeVisible();
});
