import {screen} from '@testing-library/react-native';
import {buildErrorResponse, networkFailure} from '../../../test/fakes/api';
import {pressButton} from '../../../test/press';
import {renderApp} from '../../../test/renderApp';

const ROUTE = 'POST /email-unsubscriptions';

function openLink(response, path = '/unsubscribe?token=link-token') {
  return renderApp({path, routes: {[ROUTE]: response}});
}

it('unsubscribes a guest with one press', async () => {
  const {api} = await openLink(null);

  await pressButton('Unsubscribe');

  expect(await screen.findByText("You're unsubscribed")).toBeOnTheScreen();
  expect(api.getRequests(ROUTE)).toMatchObject([{params: {token: 'link-token'}}]);
});

it('explains an expired link', async () => {
  await openLink(buildErrorResponse(400, 'invalid_link'));

  await pressButton('Unsubscribe');

  expect(await screen.findByText("This link doesn't work")).toBeOnTheScreen();
});

it('explains a link without a token', async () => {
  await openLink(null, '/unsubscribe');

  expect(await screen.findByText("This link doesn't work")).toBeOnTheScreen();
});

it('can be repeated after a network failure', async () => {
  const {api} = await openLink(networkFailure);
  await pressButton('Unsubscribe');
  api.setResponse(ROUTE, null);

  await pressButton('Unsubscribe');

  expect(await screen.findByText("You're unsubscribed")).toBeOnTheScreen();
});
