import {baseApi} from '../../api/baseApi';
import {infiniteQueryOptions} from '../../api/pagination';
import type {NotificationList} from '../../api/schema';

const inboxApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<NotificationList, void, number>({
      infiniteQueryOptions,
      query: ({pageParam}) => ({url: '/notifications', params: {page: pageParam}}),
      providesTags: ['Notifications'],
    }),
  }),
});

/** Without `id`, marks all. The refetch that follows the request corrects a failure. */
function markCachedNotificationsRead(id?: string) {
  return inboxApi.util.updateQueryData('listNotifications', undefined, ({pages}) => {
    const unreadItems = pages
      .flatMap(page => page.items)
      .filter(item => !item.readAt && (!id || item.id === id));
    for (const item of unreadItems) {
      item.readAt = new Date().toISOString();
    }
    for (const page of pages) {
      page.unreadCount = id ? page.unreadCount - unreadItems.length : 0;
    }
  });
}

export const notificationsApi = inboxApi.injectEndpoints({
  endpoints: build => ({
    markNotificationRead: build.mutation<null, string>({
      query: id => ({url: `/notifications/${id}/read`, method: 'POST'}),
      onQueryStarted(id, {dispatch}) {
        dispatch(markCachedNotificationsRead(id));
      },
      invalidatesTags: ['Notifications'],
    }),
    markAllNotificationsRead: build.mutation<null, void>({
      query: () => ({url: '/notifications/read-all', method: 'POST'}),
      onQueryStarted(_argument, {dispatch}) {
        dispatch(markCachedNotificationsRead());
      },
      invalidatesTags: ['Notifications'],
    }),
    registerPushToken: build.mutation<null, string>({
      query: token => ({url: '/me/push-tokens', method: 'POST', body: {token}}),
    }),
    unsubscribeFromEmail: build.mutation<null, string>({
      query: token => ({url: '/email-unsubscriptions', method: 'POST', params: {token}}),
      invalidatesTags: ['CurrentUser'],
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
  useRegisterPushTokenMutation,
  useUnsubscribeFromEmailMutation,
} = notificationsApi;
