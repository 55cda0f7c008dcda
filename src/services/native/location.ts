import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {readCachedValue, writeCachedValue} from '../../utils/cache';
import type {LocationPermission, LocationService, PositionResult} from '../types';
import {cache} from './cache';

// Neither platform's API tells "denied" from "never asked" without a prompt.
const LAST_ANSWER_CACHE_KEY = 'locationPermission';

const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';

const IOS_PERMISSIONS = {
  granted: 'granted',
  denied: 'denied',
  restricted: 'denied',
  disabled: 'undetermined',
} as const;

/** Stays undetermined while Location Services are off, because iOS then shows no prompt. */
async function promptForPermission(): Promise<LocationPermission> {
  if (Platform.OS === 'ios') {
    return IOS_PERMISSIONS[await Geolocation.requestAuthorization('whenInUse')];
  }
  // Android requires both in one request, and the user may grant only the coarse one.
  const results = await PermissionsAndroid.requestMultiple([COARSE_PERMISSION, FINE_PERMISSION]);
  return results[COARSE_PERMISSION] === 'granted' ? 'granted' : 'denied';
}

async function requestPermission(): Promise<LocationPermission> {
  const permission = await promptForPermission();
  await writeCachedValue(cache, LAST_ANSWER_CACHE_KEY, permission);
  return permission;
}

async function getPermission(): Promise<LocationPermission> {
  const lastAnswer = await readCachedValue<LocationPermission>(cache, LAST_ANSWER_CACHE_KEY);
  if (Platform.OS === 'ios') {
    // After a denial iOS answers without a prompt, which reveals a change made in Settings.
    return lastAnswer === 'denied' ? requestPermission() : (lastAnswer ?? 'undetermined');
  }
  if (await PermissionsAndroid.check(COARSE_PERMISSION)) {
    return 'granted';
  }
  return lastAnswer === 'denied' ? 'denied' : 'undetermined';
}

async function getCurrentPosition(): Promise<PositionResult> {
  const permission = await requestPermission();
  if (permission !== 'granted') {
    return {status: permission === 'denied' ? 'denied' : 'unavailable'};
  }
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({status: 'found', coordinates: {lat: coords.latitude, lng: coords.longitude}}),
      () => resolve({status: 'unavailable'}),
      // The library's fused provider crashes with play-services-location 21.
      {timeout: 15_000, maximumAge: 60_000, forceLocationManager: true},
    );
  });
}

export const location: LocationService = {getPermission, getCurrentPosition};
