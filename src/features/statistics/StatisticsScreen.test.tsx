import {fireEvent, screen} from '@testing-library/react-native';
import {buildList, buildManagedProfile, buildTeacherCard, buildUser} from '../../../test/builders';
import {pendingResponse, timeoutFailure} from '../../../test/fakes/api';
import {pressButton, pressControl} from '../../../test/press';
import {renderApp} from '../../../test/renderApp';

const PATH = '/organizer/statistics';
const ROUTE = 'GET /statistics';
const total = {
  viewCount: 1446,
  followCount: 96,
  registrationCount: 81,
  waitlistCount: 2,
  fillRate: 47,
};
const event = {
  ...total,
  eventId: 'event-1',
  title: 'Swingout clinic',
  status: 'published',
  startAt: '2027-01-10T11:00:00+01:00',
  styles: ['lindy-hop'],
};
const dailyViews = [
  {date: '2027-01-07', viewCount: 1400},
  {date: '2027-01-08', viewCount: 46},
];
const statistics = {items: [event], hasMore: false, total, dailyViews};

async function renderStatistics(response: unknown = statistics) {
  const context = await renderApp({
    path: PATH,
    user: buildUser(),
    routes: {
      [ROUTE]: response,
      'GET /me/profiles': buildList([
        buildManagedProfile(),
        buildManagedProfile({profile: buildTeacherCard()}),
      ]),
      'POST /download-links': {url: '/signed', expiresAt: '2027-01-09T17:09:00Z'},
    },
  });
  return {...context, getLastParams: () => context.api.getRequests(ROUTE).at(-1).params};
}

describe('figures', () => {
  it('shows the totals', async () => {
    await renderStatistics();

    for (const label of [
      'Views: 1,446',
      'Follows: 96',
      'Registrations: 81',
      'Waitlist: 2',
      'Fill rate: 47%',
    ]) {
      expect(await screen.findByRole('group', {name: label})).toBeVisible();
    }
  });

  it('shows a dash for the fill rate without a capacity', async () => {
    await renderStatistics({...statistics, total: {...total, fillRate: undefined}});

    expect(await screen.findByLabelText('Fill rate: —')).toBeVisible();
  });

  it('loads the next page at the end of the list', async () => {
    const secondPage = {...statistics, items: [{...event, eventId: 'event-2', title: 'Balboa'}]};
    await renderStatistics(({params}) =>
      params.page === 1 ? {...statistics, hasMore: true} : secondPage,
    );

    fireEvent(await screen.findByText('Swingout clinic'), 'endReached');

    expect(await screen.findByText('Balboa')).toBeVisible();
  });
});

describe('filters', () => {
  it('defaults to all time and all profiles', async () => {
    const {getLastParams} = await renderStatistics();

    expect(await screen.findByRole('radio', {name: 'All time'})).toBeChecked();
    expect(getLastParams()).toEqual({page: 1});
  });

  it('counts today as one of 7 days', async () => {
    const {getLastParams} = await renderStatistics();

    await pressControl('radio', '7 days');

    expect(getLastParams()).toMatchObject({startDate: '2027-01-03', endDate: '2027-01-09'});
  });

  it('requests custom dates', async () => {
    const {getLastParams} = await renderStatistics();
    await pressButton('Pick dates');

    fireEvent.changeText(screen.getByDisplayValue('2027-01-09'), '2026-12-31');
    await pressButton('Apply');

    expect(getLastParams()).toMatchObject({startDate: '2026-12-13', endDate: '2026-12-31'});
  });

  it('requests the chosen profile', async () => {
    const {getLastParams} = await renderStatistics();

    await pressButton('All profiles');
    await pressControl('radio', /Nika Zupan/);

    expect(getLastParams()).toMatchObject({profileId: 'teacher-1'});
  });

  it('downloads the CSV of the selected range', async () => {
    const {api} = await renderStatistics();
    await pressControl('radio', '7 days');

    await pressButton('Download CSV');

    expect(api.getRequests('POST /download-links')).toMatchObject([
      {body: {path: '/statistics.csv?startDate=2027-01-03&endDate=2027-01-09'}},
    ]);
  });
});

describe('chart', () => {
  it('starts on the day with the most views', async () => {
    await renderStatistics();

    expect(await screen.findByText('7 Jan · 1,400 views')).toBeVisible();
  });

  it('shows the views of a pressed bar', async () => {
    await renderStatistics();

    await pressControl('radio', /^8 Jan/);

    expect(screen.getByText('8 Jan · 46 views')).toBeVisible();
  });

  it('steps to the previous bar', async () => {
    await renderStatistics();

    await pressButton('Previous bar');

    expect(screen.getByText('6 Jan · 0 views')).toBeVisible();
  });

  it('says when the period has no views', async () => {
    await renderStatistics({...statistics, dailyViews: []});

    expect(await screen.findByText('No views in this period')).toBeVisible();
  });
});

describe('states', () => {
  it('shows skeletons while loading', async () => {
    await renderStatistics(pendingResponse);

    await screen.findByRole('heading', {name: 'Statistics'});
    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  });

  it('offers a new event when there is none', async () => {
    await renderStatistics({...statistics, items: []});

    expect(await screen.findByRole('button', {name: 'New event'})).toBeVisible();
  });

  it('loads the figures on Retry after a timeout', async () => {
    const {api} = await renderStatistics(timeoutFailure);
    await screen.findByRole('alert');
    api.setResponse(ROUTE, statistics);

    await pressButton('Retry');

    expect(await screen.findByText('Swingout clinic')).toBeVisible();
  });

  it('asks a guest to sign in', async () => {
    await renderApp({path: PATH});

    expect(await screen.findByText('Sign in to see statistics')).toBeVisible();
  });
});
