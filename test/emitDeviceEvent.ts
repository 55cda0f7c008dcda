import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {advanceClock} from './clock';

/** Sends an event as the system would, and waits for the animations that it starts. */
export async function emitDeviceEvent(eventName: string, payload?: object) {
  await act(async () => DeviceEventEmitter.emit(eventName, payload));
  await advanceClock(1000);
}
