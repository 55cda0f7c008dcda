import type {User} from '../../src/api/schema';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'eva@example.com',
    displayName: 'Eva Novak',
    language: 'en',
    notifyChanges: true,
    notifyNewEvents: true,
    notifyByEmail: true,
    createdAt: '2026-09-01T10:00:00Z',
    followedProfileCount: 0,
    isOrganizer: false,
    ...overrides,
  };
}
