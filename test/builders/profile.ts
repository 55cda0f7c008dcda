import type {ManagedProfile, Profile, ProfileCard} from '../../src/api/schema';
import {ljubljanaCoordinates} from './place';

export function buildProfileCard(overrides: Partial<ProfileCard> = {}): ProfileCard {
  return {
    id: 'school-1',
    kind: 'school',
    name: 'Studio Ritem',
    styles: ['lindy-hop'],
    city: 'Ljubljana',
    isFollowed: false,
    ...overrides,
  };
}

export function buildTeacherCard(overrides: Partial<ProfileCard> = {}): ProfileCard {
  return buildProfileCard({
    id: 'teacher-1',
    kind: 'teacher',
    role: 'teacher',
    name: 'Nika Zupan',
    ...overrides,
  });
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildProfileCard(),
    ...ljubljanaCoordinates,
    hasPin: false,
    address: '',
    timeZone: 'Europe/Ljubljana',
    bio: '',
    followerCount: 0,
    isBlocked: false,
    canEdit: false,
    futureEventCount: 0,
    team: [],
    schools: [],
    ...overrides,
  };
}

export function buildManagedProfile(overrides: Partial<ManagedProfile> = {}): ManagedProfile {
  return {
    profile: buildProfileCard(),
    followerCount: 0,
    canEdit: true,
    memberId: 'member-1',
    memberRole: 'admin',
    ...overrides,
  };
}
