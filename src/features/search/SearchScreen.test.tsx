import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildEventCard,
  buildList,
  buildProfileCard,
  ljubljanaCoordinates,
} from '../../../test/builders';
import {advanceClock} from '../../../test/clock';
import {pendingResponse, timeoutFailure} from '../../../test/fakes/api';
import {pressButton, pressControl} from '../../../test/press';
import {renderSearch} from '../../../test/renderSearch';

async function searchFor(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceClock(250);
  await advanceClock(50);
}

describe('text', () => {
  it('sends one request when typing pauses', async () => {
    const {api} = await renderSearch();

    fireEvent.changeText(screen.getByRole('searchbox'), 'sw');
    await searchFor(' swing ');

    expect(api.getRequests('GET /events').map(({params}) => params.q)).toEqual([
      undefined,
      'swing',
    ]);
  });

  it('keeps the previous results while new ones load', async () => {
    const {api} = await renderSearch();
    await screen.findByText('Swingout clinic');
    api.setResponse('GET /events', pendingResponse);

    await searchFor('tango');

    expect(screen.getByText('Swingout clinic')).toBeVisible();
  });

  it('ignores a slow response to earlier text', async () => {
    const {api} = await renderSearch();
    api.setResponse('GET /events', async ({params: {q}}) => {
      await new Promise(resolve => setTimeout(resolve, q === 'slow' ? 5000 : 0));
      return buildList([buildEventCard({title: `Result for ${q}`})]);
    });

    await searchFor('slow');
    await searchFor('fast');
    await advanceClock(5000);

    expect(screen.getByText(/^Result for/)).toHaveTextContent('Result for fast');
  });

  it('replaces the previous results with Retry when a search fails', async () => {
    const {api} = await renderSearch();
    await screen.findByText('Swingout clinic');
    api.setResponse('GET /events', timeoutFailure);

    await searchFor('tango');

    expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
    expect(screen.queryByText('Swingout clinic')).toBeNull();
  });

  it('shows the empty state without matches', async () => {
    await renderSearch('?q=polka', {routes: {'GET /events': buildList()}});

    expect(await screen.findByText('No matches – widen your filters.')).toBeVisible();
  });

  it('empties the field from the empty state', async () => {
    await renderSearch('?q=polka', {routes: {'GET /events': buildList()}});

    await pressButton('Clear search');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});

describe('segments', () => {
  it('searches schools with the text and only the filters that apply to them', async () => {
    const {getLastParams} = await renderSearch('?q=ritem&style=balboa&type=social');

    await pressControl('radio', 'Schools');

    expect(getLastParams('/schools')).toEqual({q: 'ritem', style: ['balboa'], page: 1});
  });

  it('counts only the filters of the current segment', async () => {
    await renderSearch('?segment=teachers&style=balboa&type=social&role=DJ');

    expect(screen.getByRole('button', {name: 'Filters · 2'})).toBeVisible();
  });

  it('shows the distance of a school', async () => {
    const routes = {'GET /schools': buildList([buildProfileCard({distanceKm: 1.24})])};

    await renderSearch('?segment=schools', {routes});

    expect(await screen.findByText('School · Ljubljana · 1.2 km')).toBeVisible();
  });

  it('sorts schools from the city chosen on Discover without limiting the distance', async () => {
    const {getLastParams} = await renderSearch('?segment=schools');

    await pressControl('tab', 'Discover');
    await pressButton('Choose a city');
    await pressButton('Ljubljana, SI');

    expect(getLastParams('/schools')).toEqual({...ljubljanaCoordinates, style: [], page: 1});
  });
});

describe('applied filters', () => {
  it('removes one filter with its chip', async () => {
    const {getLastParams} = await renderSearch('?type=social,class');

    await pressButton(/Remove.*Socials/);

    expect(getLastParams().type).toEqual(['class']);
  });

  it('counts the filters that have no chip', async () => {
    await renderSearch('?type=social,class,workshop&level=beginner,advanced');

    expect(screen.getByRole('button', {name: '2 more'})).toBeVisible();
  });

  it('keeps only the text after "Clear filters"', async () => {
    const {getLastParams} = await renderSearch('?q=ritem&style=salsa&date=today&level=beginner');

    await pressButton('Clear filters');

    expect(getLastParams()).toEqual({
      q: 'ritem',
      style: [],
      type: [],
      level: [],
      teacherId: [],
      page: 1,
    });
  });

  it('names the teacher of a link', async () => {
    await renderSearch('?teacher=teacher-1');

    expect(await screen.findByRole('button', {name: /Remove.*Nika Zupan/})).toBeVisible();
  });

  it('names styles in Slovenian', async () => {
    await renderSearch('?style=argentine-tango', {language: 'sl'});

    expect(await screen.findByText('Argentinski tango')).toBeVisible();
  });

  it('keeps the filters after a visit to another tab', async () => {
    await renderSearch('?type=social');

    await pressControl('tab', 'Discover');
    await pressControl('tab', 'Search');

    expect(screen.getByRole('button', {name: /Remove.*Socials/})).toBeVisible();
  });
});

describe('a "Near me" link', () => {
  it('requests only events around the device when permission is granted', async () => {
    const location = {
      getPermission: async () => 'granted',
      getCurrentPosition: async () => ({status: 'found', coordinates: ljubljanaCoordinates}),
    };

    const {api} = await renderSearch('?near=me&radius=5', {services: {location}});

    expect(api.getRequests('GET /events')).toMatchObject([{params: {lat: 46.051, radiusKm: 5}}]);
  });

  it('lists all events instead of prompting for permission', async () => {
    const {services} = await renderSearch('?near=me&radius=5');

    expect(await screen.findByText('Swingout clinic')).toBeVisible();
    expect(services.location.getCurrentPosition).not.toHaveBeenCalled();
  });
});
