import {QueryStatus} from '@reduxjs/toolkit/query/react';
import {useEffect} from 'react';
import {Platform} from 'react-native';
import {baseApi} from '../api/baseApi';
import {useIsOnline} from '../hooks/useIsOnline';
import {useAppSelector} from '../state/hooks';
import type {RootState} from '../state/rootReducer';
import * as lazy from './lazyScreens';

const NETWORK_IDLE_MS = 300;

function selectIsFetching(state: RootState): boolean {
  const {queries} = state[baseApi.reducerPath];
  return Object.values(queries).some(query => query?.status === QueryStatus.pending);
}

/** Ignores failures, because a screen repeats a failed download when it opens. */
async function preloadScreens() {
  await Promise.allSettled([lazy.EventDetailScreen.preload()]);
  // A phone bundle contains every screen. A browser must download them to open them offline.
  if (Platform.OS === 'web') {
    await Promise.allSettled(Object.values(lazy).map(screen => screen.preload()));
  }
}

/** Loads the lazy screens ahead of their use, once the visible screen's requests have finished. */
export function ScreenPreloader() {
  const isOnline = useIsOnline();
  const isFetching = useAppSelector(selectIsFetching);

  useEffect(() => {
    if (isOnline && !isFetching) {
      const timer = setTimeout(preloadScreens, NETWORK_IDLE_MS);
      return () => clearTimeout(timer);
    }
  }, [isFetching, isOnline]);

  return null;
}
