import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {cache} from '../../src/services/native/cache';
import {advanceClock} from '../clock';
import {createFakeCache} from '../fakes/storage';

/** Gives the native services the empty storage of a new installation. */
export function resetAppStorage() {
  Object.assign(cache, createFakeCache());
}

/** Sends an event as the system would, and waits for the animations that it starts. */
export async function emitDeviceEvent(eventName: string, payload?: object) {
  await act(async () => DeviceEventEmitter.emit(eventName, payload));
  await advanceClock(1000);
}
