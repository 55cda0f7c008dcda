import {fireEvent, screen} from '@testing-library/react-native';
import {buildUser} from '../../../test/builders';
import {advanceClock} from '../../../test/clock';
import {networkFailure, pendingResponse} from '../../../test/fakes/api';
import {pressButton, pressControl} from '../../../test/press';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {ProfileScreen} from './ProfileScreen';

function renderProfile(options = {}) {
  return renderWithProviders(<ProfileScreen />, {user: buildUser(), ...options});
}

async function submitName(displayName) {
  await pressButton(/^Change your name/);
  fireEvent.changeText(await screen.findByLabelText('Your name'), displayName);
  await pressButton('Save');
  await advanceClock(1000);
}

it('offers a guest sign-in instead of account settings', async () => {
  await renderProfile({user: undefined});

  expect(screen.getByRole('button', {name: 'Sign in or sign up'})).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('lets a guest switch the language', async () => {
  await renderProfile({user: undefined});

  await pressControl('radio', 'Slovenščina');

  expect(await screen.findByRole('heading', {name: 'Profil'})).toBeVisible();
});

it('shows the display name after it is changed', async () => {
  await renderProfile();

  await submitName('Eva Kos');

  expect(await screen.findByText('Eva Kos')).toBeVisible();
});

it('keeps the typed name when saving fails', async () => {
  await renderProfile({routes: {'PATCH /me': networkFailure}});

  await submitName('Eva Kos');

  expect(screen.getByText(/couldn't reach Korak/)).toBeVisible();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Eva Kos');
});

it.each([
  ['Event changes', 'notifyChanges'],
  ['New events from profiles I follow', 'notifyNewEvents'],
  ['Also by e-mail', 'notifyByEmail'],
])('saves "%s" as %s', async (name, field) => {
  const {api} = await renderProfile();

  await pressControl('switch', name);
  await advanceClock(1000);

  expect(api.getRequests('PATCH /me').map(({body}) => body)).toEqual([{[field]: false}]);
  expect(screen.getByRole('switch', {name})).not.toBeChecked();
});

it('moves a switch before the server answers', async () => {
  await renderProfile({routes: {'PATCH /me': pendingResponse}});

  await pressControl('switch', 'Event changes');

  expect(await screen.findByRole('switch', {name: 'Event changes', checked: false})).toBeVisible();
});

it('moves a switch back when saving fails', async () => {
  await renderProfile({routes: {'PATCH /me': networkFailure}});

  await pressControl('switch', 'Event changes');
  await advanceClock(1000);

  expect(screen.getByText(/couldn't reach Korak/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Event changes'})).toBeChecked();
});

it('downloads the account data through a signed link', async () => {
  const routes = {'POST /download-links': ({body}) => ({url: `${body.path}?downloadToken=1`})};
  const {services} = await renderProfile({routes});

  await pressButton('Download my data');
  await advanceClock(0);

  expect(services.links.downloadUrl).toHaveBeenCalledWith(
    'https://korak.test/me/data.json?downloadToken=1',
  );
});

it('signs out after a confirmation', async () => {
  await renderProfile();

  await pressButton('Sign out');
  await screen.findByText('Sign out of Korak?');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', {name: 'Sign in or sign up'})).toBeVisible();
});
