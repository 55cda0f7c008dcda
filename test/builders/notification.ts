import type {Notification} from '../../src/api/schema';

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
