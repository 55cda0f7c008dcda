import type {EventCard, ManagedEvent, Member} from '../../src/api/schema';
import {buildEventCard} from './event';
import {buildRegistrationCounts} from './registration';

export function buildManagedEvent(
  eventOverrides: Partial<EventCard> = {},
  overrides: Partial<ManagedEvent> = {},
): ManagedEvent {
  return {
    event: buildEventCard(eventOverrides),
    counts: buildRegistrationCounts(),
    canManageHost: true,
    canViewAttendees: true,
    occurrenceCount: 1,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: 'member-2',
    email: 'tilen@example.org',
    role: 'teacher',
    status: 'active',
    isCurrentUser: false,
    ...overrides,
  };
}
