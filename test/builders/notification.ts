import type {Notification, PushPayload} from '../../src/api/schema';

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    sequence: 1,
    kind: 'organizer_message',
    eventId: 'event-1',
    title: 'Swingout clinic',
    body: 'Bring indoor shoes.',
    isLastMinute: false,
    createdAt: '2027-01-09T16:59:00Z',
    ...overrides,
  };
}

export function buildInbox(items: Notification[] = [], hasMore = false) {
  return {items, hasMore, unreadCount: items.filter(item => !item.readAt).length};
}

export function buildPushPayload(overrides: Partial<Notification> = {}): PushPayload {
  const {id, sequence, kind, eventId, schoolId, title, body} = buildNotification(overrides);
  return {notificationId: id, sequence, kind, eventId, schoolId, title, body};
}
