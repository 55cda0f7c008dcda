import {useEffect, type PropsWithChildren} from 'react';
import {Provider} from 'react-redux';
import {currentUserApi} from '../api/currentUserApi';
import type {AppStore} from '../store';
import {useAppDispatch, useAppSelector} from './hooks';
import {PendingActionProvider} from './PendingActionProvider';
import {selectToken} from './sessionSlice';
import {watchDevice} from './watchDevice';

function StoreSubscriptions() {
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  currentUserApi.endpoints.getCurrentUser.useQuerySubscription(undefined, {skip: !token});
  useEffect(() => dispatch(watchDevice()), [dispatch]);
  return null;
}

export function StoreProvider({store, children}: PropsWithChildren<{store: AppStore}>) {
  return (
    <Provider store={store}>
      <StoreSubscriptions />
      <PendingActionProvider>{children}</PendingActionProvider>
    </Provider>
  );
}
