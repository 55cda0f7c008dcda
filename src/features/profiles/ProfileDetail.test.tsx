import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildEventCard,
  buildList,
  buildProfile,
  buildProfileCard,
  buildTeacherCard,
  buildUser,
} from '../../../test/builders';
import {
  buildErrorResponse,
  delayResponse,
  pendingResponse,
  timeoutFailure,
} from '../../../test/fakes/api';
import {pressButton, pressControl} from '../../../test/press';
import {renderApp} from '../../../test/renderApp';
import {renderSearch} from '../../../test/renderSearch';

function renderSchool(overrides = {}, routes = {}) {
  return renderApp({
    path: '/schools/school-1',
    user: buildUser(),
    routes: {'GET /schools/:id': buildProfile(overrides), ...routes},
  });
}

describe('content', () => {
  it('shows the pressed card before the profile has loaded', async () => {
    await renderSearch('?segment=schools', {routes: {'GET /schools/:id': pendingResponse}});

    await pressControl('link', /Studio Ritem/);

    expect(await screen.findByRole('heading', {name: 'Studio Ritem'})).toBeVisible();
  });

  it('leads from the team of a school to a teacher', async () => {
    const teacher = buildProfile({...buildTeacherCard({role: 'DJ'}), followerCount: 1});
    await renderSchool({team: [teacher]}, {'GET /teachers/teacher-1': teacher});

    await pressControl('link', 'Nika Zupan');

    expect(await screen.findByText('DJ · Ljubljana · 1 follower')).toBeVisible();
  });

  it('lists the schools of a teacher', async () => {
    const teacher = buildProfile({...buildTeacherCard(), schools: [buildProfileCard()]});

    await renderApp({path: '/teachers/teacher-1', routes: {'GET /teachers/:id': teacher}});

    expect(await screen.findByRole('link', {name: 'Studio Ritem'})).toBeVisible();
  });

  it.each([
    ['/schools/school-1', {schoolId: ['school-1']}],
    ['/teachers/teacher-1', {teacherId: ['teacher-1']}],
  ])('requests the events of %s', async (path, expectedParams) => {
    const {api} = await renderApp({path, routes: {'GET /:collection/:id': buildProfile()}});
    await screen.findByText('No upcoming events');

    expect(api.getRequests('GET /events').map(({params}) => params)).toContainEqual({
      ...expectedParams,
      page: 1,
    });
  });

  it('loads the next page of events near the end', async () => {
    const listEvents = ({params: {page}}) =>
      buildList([buildEventCard({id: `event-${page}`, title: `Class ${page}`})], page === 1);
    await renderSchool({}, {'GET /events': listEvents});

    fireEvent.scroll(await screen.findByText('Class 1'), {
      nativeEvent: {
        contentOffset: {y: 1500},
        contentSize: {height: 3000},
        layoutMeasurement: {height: 800},
      },
    });

    expect(await screen.findByText('Class 2')).toBeVisible();
  });

  it('offers neither events nor Follow for a blocked school', async () => {
    await renderSchool({isBlocked: true});
    await screen.findByRole('button', {name: 'Unblock'});

    expect(screen.queryByText(/^(Upcoming events|Follow)$/)).toBeNull();
  });
});

describe('actions', () => {
  it('counts a new follower before the server answers', async () => {
    await renderSchool({followerCount: 411}, {'POST /follows': pendingResponse});

    await pressButton('Follow');

    expect(await screen.findByText('Dance school · Ljubljana · 412 followers')).toBeVisible();
  });

  it('shares the name and the public link', async () => {
    const {services} = await renderSchool();

    await pressButton('Share');

    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      title: 'Studio Ritem',
      url: 'https://korak.test/schools/school-1',
    });
  });

  it('searches the map for an address without a pin', async () => {
    const {services} = await renderSchool({address: 'Parmova ulica 25'});

    await pressButton('Show on map');

    expect(services.links.openMap).toHaveBeenCalledWith(
      expect.objectContaining({query: 'Parmova ulica 25, Ljubljana'}),
    );
  });

  it('opens the website', async () => {
    const {services} = await renderSchool({websiteUrl: 'https://example.org/ritem'});

    await pressButton('Open website');

    expect(services.links.openUrl).toHaveBeenCalledWith('https://example.org/ritem');
  });

  it('opens the editor for an admin', async () => {
    await renderSchool({canEdit: true});

    await pressButton('Edit');

    expect(await screen.findByDisplayValue('Studio Ritem')).toBeVisible();
  });

  it('hides the organizer tools from a dancer', async () => {
    await renderSchool();
    await screen.findByRole('heading', {name: 'Studio Ritem'});

    expect(screen.queryByRole('button', {name: /^(Edit|Team)$/})).toBeNull();
  });

  it('offers Report and Block in the menu', async () => {
    await renderSchool();

    await pressButton('More actions');

    expect(await screen.findAllByRole('button', {name: /^(Report|Block)/})).toHaveLength(2);
  });
});

describe('failures', () => {
  it('says that a deleted school was not found', async () => {
    await renderSchool({}, {'GET /schools/:id': buildErrorResponse(404, 'not_found')});

    expect(await screen.findByText('School not found')).toBeVisible();
  });

  it("says that a link with a cached event's id was not found", async () => {
    const routes = {
      'GET /events': buildList([buildEventCard()]),
      'GET /schools/:id': delayResponse(500, buildErrorResponse(404, 'not_found')),
    };

    await renderApp({path: '/schools/event-1', routes});

    expect(await screen.findByText('School not found')).toBeVisible();
  });

  it('loads the school on Retry after a timeout', async () => {
    const {api} = await renderSchool({}, {'GET /schools/:id': timeoutFailure});
    await screen.findByRole('button', {name: 'Retry'});
    api.setResponse('GET /schools/:id', buildProfile());

    await pressButton('Retry');

    expect(await screen.findByRole('heading', {name: 'Studio Ritem'})).toBeVisible();
  });
});
