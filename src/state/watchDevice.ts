import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';
import {connectivityChanged, selectIsOnline} from './connectivitySlice';
import type {AppThunk} from './rootReducer';

/**
 * Tracks connectivity, and refetches active queries on reconnecting and on returning to the
 * foreground. Returns an unsubscribe function.
 */
export function watchDevice(): AppThunk<() => void> {
  return (dispatch, getState, {connectivity}) =>
    setupListeners(dispatch, (_dispatch, {onOnline, onOffline, onFocus, onFocusLost}) => {
      const unsubscribeConnectivity = connectivity.subscribe(isOnline => {
        if (isOnline !== selectIsOnline(getState())) {
          dispatch(connectivityChanged(isOnline));
          dispatch(isOnline ? onOnline() : onOffline());
        }
      });
      const appStateSubscription = AppState.addEventListener('change', appState => {
        dispatch(appState === 'active' ? onFocus() : onFocusLost());
      });
      return () => {
        unsubscribeConnectivity();
        appStateSubscription.remove();
      };
    });
}
