import type {Registration, RegistrationCounts} from '../../src/api/schema';

export function buildRegistration(overrides: Partial<Registration> = {}): Registration {
  return {
    id: 'registration-1',
    eventId: 'event-1',
    status: 'confirmed',
    attendeeName: 'Eva Novak',
    danceRole: 'none',
    createdAt: '2027-01-08T10:00:00Z',
    ...overrides,
  };
}

export function buildRegistrationCounts(
  overrides: Partial<RegistrationCounts> = {},
): RegistrationCounts {
  return {confirmedCount: 0, leaderCount: 0, followerCount: 0, waitlistCount: 0, ...overrides};
}
