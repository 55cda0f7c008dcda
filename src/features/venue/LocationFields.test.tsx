import {screen} from '@testing-library/react-native';
import {buildList, buildPlace, ljubljanaCoordinates} from '../../../test/builders';
import {getLastBody, renderSavedEvent, saveDraft} from '../../../test/editors';
import {buildErrorResponse} from '../../../test/fakes/api';
import {fillField} from '../../../test/fillField';
import {pressButtonAndWait} from '../../../test/press';

const maribor = buildPlace({name: 'Maribor', lat: 46.5547, lng: 15.6459});
const venuePin = {lat: 46.06, lng: 14.52, hasPin: true};

function renderLocation(overrides, routes) {
  return renderSavedEvent({status: 'draft', ...overrides}, {step: 'where', routes});
}

async function pastePin(response) {
  const context = await renderLocation({}, {'POST /pins': response});
  await pressButtonAndWait(/Add a pin/);
  await fillField('Coordinates or a map link', 'pasted text');
  await pressButtonAndWait('Set pin');
  return context;
}

it('saves a pasted pin', async () => {
  const {api} = await pastePin({...venuePin, nearestPlace: buildPlace()});

  expect(await saveDraft(api)).toMatchObject(venuePin);
});

it('explains pasted text without coordinates', async () => {
  await pastePin(buildErrorResponse(400, 'invalid_coordinates'));

  expect(screen.getByText(/couldn't find a location/)).toBeVisible();
});

it('warns about a pin far from the city', async () => {
  await pastePin({lat: maribor.lat, lng: maribor.lng, nearestPlace: maribor});

  expect(screen.getByText(/104\skm from the centre of Ljubljana/)).toBeVisible();
});

it('sends the current position as the pin', async () => {
  const {api} = await renderLocation();

  await pressButtonAndWait(/Add a pin/);
  await pressButtonAndWait('Use my current position');

  expect(getLastBody(api, 'POST /pins')).toEqual({text: '46.051100, 14.505100'});
});

it("saves the city's coordinates once the pin is removed", async () => {
  const {api} = await renderLocation(venuePin);

  await pressButtonAndWait('Remove pin');

  expect(await saveDraft(api)).toMatchObject({...ljubljanaCoordinates, hasPin: false});
});

it('removes the pin when a distant city is chosen', async () => {
  const {api} = await renderLocation(venuePin, {'GET /places': buildList([maribor])});

  await pressButtonAndWait(/^City/);
  await pressButtonAndWait('Maribor, SI');

  expect(await saveDraft(api)).toMatchObject({lat: maribor.lat, hasPin: false});
});

it('warns when the address changes and the pin does not', async () => {
  await renderLocation(venuePin);

  await fillField('Street address (optional)', 'Trubarjeva 12');

  expect(screen.getByText(/The pin hasn't moved/)).toBeVisible();
});

it('searches the map for the venue when there is no pin', async () => {
  const {services} = await renderLocation({address: 'Trubarjeva 12'});

  await pressButtonAndWait('Check in Maps');

  expect(services.links.openMap).toHaveBeenCalledWith(
    expect.objectContaining({query: 'Stara dvorana, Trubarjeva 12, Ljubljana'}),
  );
});
