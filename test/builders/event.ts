import type {EventCard, EventDetail} from '../../src/api/schema';
import {ljubljanaCoordinates} from './place';
import {buildProfileCard} from './profile';
import {buildRegistrationCounts} from './registration';

/** The event starts on the day after `TEST_NOW`. */
export function buildEventCard(overrides: Partial<EventCard> = {}): EventCard {
  return {
    id: 'event-1',
    title: 'Swingout clinic',
    type: 'workshop',
    level: 'intermediate',
    styles: ['lindy-hop'],
    status: 'published',
    startAt: '2027-01-10T11:00:00+01:00',
    endAt: '2027-01-10T14:00:00+01:00',
    timeZone: 'Europe/Ljubljana',
    venue: 'Stara dvorana',
    city: 'Ljubljana',
    priceText: '35 €',
    registrationOpen: true,
    isFollowed: false,
    ...overrides,
  };
}

export function buildEventDetail(overrides: Partial<EventDetail> = {}): EventDetail {
  const host = buildProfileCard();
  return {
    ...buildEventCard(),
    ...ljubljanaCoordinates,
    version: 1,
    address: '',
    hasPin: false,
    description: '',
    schoolId: host.id,
    host,
    teacherIds: [],
    teachers: [],
    ownTeacherIds: [],
    roleRequired: false,
    registrationState: 'open',
    counts: buildRegistrationCounts(),
    waitlistedRoles: [],
    canEdit: false,
    canManageHost: false,
    canViewAttendees: false,
    updatedAt: '2027-01-02T10:00:00Z',
    ...overrides,
  };
}
