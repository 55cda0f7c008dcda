import {screen} from '@testing-library/react-native';
import {networkFailure} from '../../../test/fakes/api';
import {pressButton, pressControl} from '../../../test/press';
import {renderApp} from '../../../test/renderApp';

const operator = {name: 'Društvo Korak', contactEmail: 'info@korak.example'};
const routes = {'GET /operator': operator};

it.each(['/privacy', '/terms'])('lets a guest write to the operator from %s', async path => {
  const {services} = await renderApp({path, routes});

  await pressControl('link', /Društvo Korak/);

  expect(services.links.openUrl).toHaveBeenCalledWith('mailto:info@korak.example');
});

it.each([
  ['/privacy', 'Tvoje pravice'],
  ['/terms', 'Kaj ni dovoljeno'],
])('shows %s in Slovenian without the server', async (path, heading) => {
  await renderApp({path, language: 'sl', routes: {'GET /operator': networkFailure}});

  expect(await screen.findByRole('heading', {name: heading})).toBeVisible();
});

it('loads the contact again after a failure', async () => {
  const {api} = await renderApp({path: '/terms', routes: {'GET /operator': networkFailure}});
  await screen.findByText("The contact details didn't load.");
  api.setResponse('GET /operator', operator);

  await pressButton('Retry');

  expect(await screen.findByText(operator.contactEmail)).toBeVisible();
});

it('links the privacy page to account deletion', async () => {
  await renderApp({path: '/privacy', routes});

  await pressControl('link', 'Delete account');

  expect(await screen.findByText(/To delete your Korak account/)).toBeVisible();
});

it('links the GeoNames credit to its license', async () => {
  const {services} = await renderApp({path: '/credits'});

  await pressButton('CC BY 4.0');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'https://creativecommons.org/licenses/by/4.0/',
  );
});
