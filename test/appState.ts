import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {createEmitter} from '../src/services/emitter';
import {advanceClock} from './clock';

/** Call it before rendering. Returns a function that moves the app to another state. */
export function controlAppState() {
  const appStates = createEmitter<AppStateStatus>();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({remove: appStates.subscribe(listener)}));

  return async function setAppState(appState: AppStateStatus) {
    act(() => appStates.emit(appState));
    await advanceClock(0);
  };
}
