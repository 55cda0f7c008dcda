import {fireEvent, screen} from '@testing-library/react-native';
import {buildList, buildPlace} from '../../../test/builders';
import {networkFailure} from '../../../test/fakes/api';
import {pressButton} from '../../../test/press';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {CityPicker} from './CityPicker';

const vienna = buildPlace({name: 'Vienna', countryCode: 'AT'});

async function searchCities(searchText, searchResponse) {
  const onSelect = jest.fn();
  const listPlaces = ({params}) =>
    params.q === searchText.trim() ? searchResponse : buildList([buildPlace()]);
  await renderWithProviders(<CityPicker isOpen onSelect={onSelect} onClose={jest.fn()} />, {
    routes: {'GET /places': listPlaces},
  });
  await screen.findByText('Ljubljana');
  fireEvent.changeText(screen.getByLabelText('Search cities'), searchText);
  return onSelect;
}

it('selects a city that the search found', async () => {
  const onSelect = await searchCities(' Dunaj ', buildList([vienna]));

  await pressButton('Vienna, AT');

  expect(onSelect).toHaveBeenCalledWith(vienna);
});

it('says when no city matches', async () => {
  await searchCities('xyz', buildList());

  expect(await screen.findByText(/No city has that name/)).toBeOnTheScreen();
});

it('replaces the previous results with Retry when a search fails', async () => {
  await searchCities('Dunaj', networkFailure);

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(screen.queryByText('Ljubljana')).toBeNull();
});
