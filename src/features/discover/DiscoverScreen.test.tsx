import {screen} from '@testing-library/react-native';
import {
  buildEventCard,
  buildList,
  buildPlace,
  buildProfileCard,
  ljubljanaCoordinates,
} from '../../../test/builders';
import {pressButton, pressControl} from '../../../test/press';
import {renderApp} from '../../../test/renderApp';

const routes = {
  'GET /events': buildList([buildEventCard()]),
  'GET /new-profiles': buildList([buildProfileCard()]),
  'GET /places': buildList([buildPlace()]),
};

const getLastParams = api => api.getRequests('GET /events').at(-1).params;

async function chooseLjubljana() {
  await pressButton('Choose a city');
  await pressButton('Ljubljana, SI');
  await screen.findByText('Ljubljana · 50 km');
}

function restartApp({cache, location}) {
  screen.unmount();
  return renderApp({routes, services: {cache, location}});
}

describe('content', () => {
  it('shows the empty state on a server without events', async () => {
    await renderApp();

    expect(await screen.findByText('No events near you yet – try Search.')).toBeVisible();
  });

  it('lists events under their day', async () => {
    await renderApp({routes});

    expect(await screen.findByText('Tomorrow · 10 Jan')).toBeVisible();
    expect(screen.getByText('Swingout clinic')).toBeVisible();
  });

  it('shows new schools and teachers', async () => {
    await renderApp({routes});

    expect(await screen.findByRole('link', {name: 'Studio Ritem'})).toBeVisible();
  });
});

describe('filters', () => {
  it.each([
    ['Tonight', {startDate: '2027-01-09', endDate: '2027-01-09'}],
    ['This weekend', {startDate: '2027-01-08', endDate: '2027-01-10'}],
    ['Socials', {type: ['social']}],
  ])('sends the chip "%s" as %j', async (name, expectedParams) => {
    const {api} = await renderApp({routes});

    await pressControl('radio', name);

    expect(getLastParams(api)).toMatchObject(expectedParams);
  });

  it('leads back to all events when a chip matches none', async () => {
    const {api} = await renderApp({routes});
    await screen.findByText('Swingout clinic');
    api.setResponse('GET /events', buildList());
    await pressControl('radio', 'Tonight');

    await pressButton('Show all events');

    expect(await screen.findByText('Swingout clinic')).toBeVisible();
  });
});

describe('location', () => {
  it('prompts for a location without requesting permission', async () => {
    const {services} = await renderApp({routes});

    expect(await screen.findByText('Where do you dance?')).toBeVisible();
    expect(services.location.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('searches 50 km around a rounded position for "Near me"', async () => {
    const {api} = await renderApp({routes});

    await pressControl('radio', 'Near me');
    await screen.findByText('Near me · 50 km');

    expect(getLastParams(api)).toEqual({lat: 46.051, lng: 14.505, radiusKm: 50, page: 1});
  });

  it('opens the city picker when the user denies permission', async () => {
    const {services} = await renderApp({routes});
    services.location.getCurrentPosition.mockResolvedValue({status: 'denied'});

    await pressControl('radio', 'Near me');

    expect(await screen.findByLabelText('Search cities')).toBeOnTheScreen();
  });

  it('hides "Near me" after permission is revoked', async () => {
    const {services} = await renderApp({routes});
    await pressControl('radio', 'Near me');
    services.location.getPermission.mockResolvedValue('denied');

    await restartApp(services);

    expect(await screen.findByRole('button', {name: 'Choose a city'})).toBeVisible();
    expect(screen.queryByText(/Near me/)).toBeNull();
  });

  it('requests only the chosen city after a restart', async () => {
    const {services} = await renderApp({routes});
    await chooseLjubljana();

    const {api} = await restartApp(services);
    await screen.findByText('Swingout clinic');

    expect(api.getRequests('GET /events')).toMatchObject([{params: ljubljanaCoordinates}]);
  });

  it('changes the radius in the location sheet', async () => {
    const {api} = await renderApp({routes});
    await chooseLjubljana();
    await pressButton('Ljubljana · 50 km');

    await pressControl('radio', '10 km');

    expect(getLastParams(api)).toMatchObject({radiusKm: 10});
  });
});
