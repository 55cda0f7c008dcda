import {screen} from '@testing-library/react-native';
import {buildProfileCard, buildUser} from '../../../test/builders';
import {advanceClock} from '../../../test/clock';
import {networkFailure} from '../../../test/fakes/api';
import {pressButton} from '../../../test/press';
import {renderApp} from '../../../test/renderApp';
import {completeSignIn} from '../../../test/signIn';

const PREVIEW_ROUTE = 'GET /me/deletion-preview';
const emptyPreview = {futureEventCount: 0, soleAdminSchools: []};
const soleAdminPreview = {...emptyPreview, soleAdminSchools: [buildProfileCard()]};

async function renderDeleteAccount(routes = {}, options = {user: buildUser()}) {
  const context = await renderApp({
    path: '/delete-account',
    routes: {[PREVIEW_ROUTE]: emptyPreview, 'DELETE /me': null, ...routes},
    ...options,
  });
  await advanceClock(1000);
  return context;
}

async function answerConfirmation(answer) {
  await pressButton('Delete my account');
  await pressButton(answer);
  await advanceClock(1000);
}

it('deletes the account and forgets the session', async () => {
  const {services} = await renderDeleteAccount();

  await answerConfirmation('Yes, delete');

  expect(await screen.findByText('Your account has been deleted')).toBeVisible();
  expect(await services.tokenStore.getToken()).toBeNull();
});

it('sends nothing when the confirmation is declined', async () => {
  const {api} = await renderDeleteAccount();

  await answerConfirmation('Cancel');

  expect(api.getRequests('DELETE /me')).toEqual([]);
});

it('stays signed in when the deletion fails', async () => {
  const {services} = await renderDeleteAccount({'DELETE /me': networkFailure});

  await answerConfirmation('Yes, delete');

  expect(screen.getByText(/couldn't reach Korak/)).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).not.toBeNull();
});

it('says how many events the deletion cancels', async () => {
  await renderDeleteAccount({[PREVIEW_ROUTE]: {...emptyPreview, futureEventCount: 3}});

  expect(screen.getByText('3 upcoming events will be cancelled')).toBeVisible();
});

it('disables deletion for the only admin of a school', async () => {
  await renderDeleteAccount({[PREVIEW_ROUTE]: soleAdminPreview});

  expect(screen.getByText("You're the only admin of 1 school")).toBeVisible();
  expect(screen.getByRole('button', {name: 'Delete my account'})).toBeDisabled();
});

it('enables deletion on returning from handing the school over', async () => {
  const {api} = await renderDeleteAccount({[PREVIEW_ROUTE]: soleAdminPreview});
  await pressButton(/Studio Ritem/);
  await advanceClock(1000);
  api.setResponse(PREVIEW_ROUTE, emptyPreview);

  await pressButton('Back');
  await advanceClock(1000);

  expect(screen.getByRole('button', {name: 'Delete my account'})).toBeEnabled();
});

it('names the account once a guest has signed in', async () => {
  await renderDeleteAccount({}, {user: undefined});

  await pressButton('Sign in');
  await completeSignIn();

  expect(await screen.findByText(/deletes the Korak account eva@example.com/)).toBeVisible();
});
