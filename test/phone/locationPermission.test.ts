import {nativeModules} from './nativeModules';
import {PermissionsAndroid, Platform} from 'react-native';
import {location} from '../../src/services/native/location';
import {resetAppStorage} from './resetAppStorage';

const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';
const {requestAuthorization, getCurrentPosition} = nativeModules.RNFusedLocation;

/** Returns the spy of the function that shows the system's prompt. */
function setSystemAnswer(answer, fineAnswer = answer) {
  if (Platform.OS === 'ios') {
    return requestAuthorization.mockResolvedValue(answer);
  }
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(answer === 'granted');
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({[COARSE_PERMISSION]: answer, [FINE_PERMISSION]: fineAnswer});
}

beforeEach(() => {
  resetAppStorage();
  getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({coords: {latitude: 46.05, longitude: 14.5}}),
  );
});

it('reports an undetermined permission without a prompt', async () => {
  const showPrompt = setSystemAnswer('denied');

  expect(await location.getPermission()).toBe('undetermined');
  expect(showPrompt).not.toHaveBeenCalled();
});

it('returns the position when permission is granted', async () => {
  setSystemAnswer('granted');

  expect(await location.getCurrentPosition()).toEqual({
    status: 'found',
    coordinates: {lat: 46.05, lng: 14.5},
  });
});

it('reads no position when permission is denied', async () => {
  setSystemAnswer('denied');

  expect(await location.getCurrentPosition()).toEqual({status: 'denied'});
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

it('remembers a denial', async () => {
  setSystemAnswer('denied');

  await location.getCurrentPosition();

  expect(await location.getPermission()).toBe('denied');
});

it('detects permission granted in Settings after a denial', async () => {
  setSystemAnswer('denied');
  await location.getCurrentPosition();

  setSystemAnswer('granted');

  expect(await location.getPermission()).toBe('granted');
});

it('reports an unavailable position after a timeout', async () => {
  setSystemAnswer('granted');
  getCurrentPosition.mockImplementation((_options, _onSuccess, onError) => onError({code: 3}));

  expect(await location.getCurrentPosition()).toEqual({status: 'unavailable'});
});

if (Platform.OS === 'android') {
  it('accepts an approximate location', async () => {
    setSystemAnswer('granted', 'denied');

    expect(await location.getCurrentPosition()).toMatchObject({status: 'found'});
  });
} else {
  it('does not prompt unasked after an attempt with Location Services off', async () => {
    const showPrompt = setSystemAnswer('disabled');
    await location.getCurrentPosition();
    showPrompt.mockClear();

    await location.getPermission();

    expect(showPrompt).not.toHaveBeenCalled();
  });
}
