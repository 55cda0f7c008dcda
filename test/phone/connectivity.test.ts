import {nativeModules} from './nativeModules';
import {Platform} from 'react-native';
import {createConnectivity} from '../../src/services/native/connectivity';
import {advanceClock} from '../clock';
import {emitDeviceEvent} from '../emitDeviceEvent';

const fetchSpy = jest.spyOn(globalThis, 'fetch');

// Only Android reports reachability. On iOS netinfo measures it with a request.
function buildNetworkState(isConnected, isInternetReachable = isConnected) {
  return {
    type: isConnected ? 'wifi' : 'none',
    isConnected,
    ...(Platform.OS === 'android' && {isInternetReachable}),
  };
}

async function subscribeWithState(networkState) {
  const listener = jest.fn();
  nativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(networkState);
  createConnectivity('https://korak.test').subscribe(listener);
  await advanceClock(0);
  return listener;
}

beforeEach(() => {
  fetchSpy.mockResolvedValue({status: 204});
});

it('never reports offline while a connected phone starts', async () => {
  const listener = await subscribeWithState(buildNetworkState(true));

  expect(new Set(listener.mock.calls.flat())).toEqual(new Set([true]));
});

it.each([false, true])('reports a change to isConnected = %s', async isConnected => {
  const listener = await subscribeWithState(buildNetworkState(!isConnected));

  await emitDeviceEvent('netInfo.networkStatusDidChange', buildNetworkState(isConnected));

  expect(listener).toHaveBeenLastCalledWith(isConnected);
});

it('reports offline on a network without internet access', async () => {
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));

  const listener = await subscribeWithState(buildNetworkState(true, false));

  expect(listener).toHaveBeenLastCalledWith(false);
});

if (Platform.OS === 'ios') {
  it('measures reachability against the Korak server only', async () => {
    await subscribeWithState(buildNetworkState(true));

    const urls = new Set(fetchSpy.mock.calls.map(([url]) => url));
    expect([...urls]).toEqual(['https://korak.test/api/v1/health']);
  });
}
