import {act} from '@testing-library/react-native';
import {controlAppState} from '../../../test/appState';
import {buildUser} from '../../../test/builders';
import {advanceClock} from '../../../test/clock';
import {STORED_TOKEN} from '../../../test/createTestContext';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {SocketConnection} from './SocketConnection';

async function renderConnection(options = {}) {
  const context = await renderWithProviders(<SocketConnection />, {user: buildUser(), ...options});
  return context.services;
}

it('connects with the session token once the device is online', async () => {
  const {socket, connectivity} = await renderConnection({isOnline: false});
  expect(socket.getConnection()).toBeUndefined();

  connectivity.setOnline(true);
  await advanceClock(0);

  expect(socket.getConnection().token).toBe(STORED_TOKEN);
});

it('continues as a guest when the server rejects the token', async () => {
  const {socket, tokenStore} = await renderConnection();

  await act(async () => socket.getConnection().onTokenRejected());

  expect(socket.getConnection().token).toBeNull();
  expect(await tokenStore.getToken()).toBeNull();
});

it('reconnects on returning to the foreground', async () => {
  const setAppState = controlAppState();
  const {socket} = await renderConnection();

  await setAppState('background');
  await setAppState('active');

  expect(socket.connect).toHaveBeenCalledTimes(2);
});
