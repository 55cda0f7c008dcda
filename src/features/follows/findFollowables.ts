import type {EventCard, ProfileCard} from '../../api/schema';

/** The tags of the queries whose responses contain events, schools or teachers. */
export const FOLLOWABLE_TAGS = ['Event', 'MyEvents', 'Profile', 'Follows'] as const;

export type Followable = (EventCard | ProfileCard) & {followerCount?: number};

function isFollowable(value: object): value is Followable {
  return 'id' in value && 'isFollowed' in value;
}

/** Finds each copy of an event or profile at any depth of `response`: an item, a host, a teacher. */
export function findFollowables(response: unknown, id: string): Followable[] {
  if (typeof response !== 'object' || response === null) {
    return [];
  }
  if (isFollowable(response) && response.id === id) {
    return [response];
  }
  return Object.values(response).flatMap(child => findFollowables(child, id));
}
