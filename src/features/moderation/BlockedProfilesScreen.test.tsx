import {screen} from '@testing-library/react-native';
import {buildList, buildProfileCard, buildUser} from '../../../test/builders';
import {networkFailure} from '../../../test/fakes/api';
import {pressButton} from '../../../test/press';
import {renderApp} from '../../../test/renderApp';

const path = '/profile/blocked';
const school = buildProfileCard();

async function renderBlockedSchool(unblockResponse) {
  const routes = {
    'GET /me/blocks': buildList([school]),
    [`DELETE /me/blocks/${school.id}`]: unblockResponse,
  };
  const context = await renderApp({path, user: buildUser(), routes});
  await screen.findByText(school.name);
  return context;
}

it('shows the empty state after the last profile is unblocked', async () => {
  const {api} = await renderBlockedSchool(null);
  api.setResponse('GET /me/blocks', buildList());

  await pressButton(`Unblock ${school.name}`);

  expect(await screen.findByText("You haven't blocked anyone")).toBeVisible();
});

it('keeps the profile listed when unblocking fails', async () => {
  await renderBlockedSchool(networkFailure);

  await pressButton(`Unblock ${school.name}`);

  expect(await screen.findByText(/We couldn't reach Korak/)).toBeVisible();
  expect(screen.getByText(school.name)).toBeVisible();
});

it('asks a guest to sign in', async () => {
  await renderApp({path});

  expect(await screen.findByText('Sign in to see who you blocked')).toBeVisible();
});
