import type {BackgroundFetch, Services} from '../../services/types';
import {selectToken} from '../../state/sessionSlice';
import {bootstrapStore} from '../../store';
import {notificationsApi} from './api';
import {showMissedNotifications} from './showNotifications';

async function checkInbox(services: Services) {
  // Android runs the task without rendering the app, so the task has its own store.
  const {dispatch, getState} = await bootstrapStore(services);
  if (!selectToken(getState())) {
    return;
  }
  const {listNotifications} = notificationsApi.endpoints;
  const {data} = await dispatch(listNotifications.initiate(undefined, {subscribe: false}));
  const items = data?.pages[0]?.items;
  if (items) {
    await dispatch(showMissedNotifications(items));
  }
}

export function scheduleInboxChecks(backgroundFetch: BackgroundFetch, services: Services) {
  backgroundFetch.scheduleTask(() => checkInbox(services));
}
