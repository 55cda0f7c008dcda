/**
 * Every query whose response depends on the user must provide one of these tags, because a change
 * of session refreshes data by invalidating all of them.
 */
export const tagTypes = [
  'Attendees',
  'Audience',
  'Blocks',
  'CalendarSubscription',
  'CurrentUser',
  'Event',
  'Follows',
  'ManagedEvents',
  'ManagedProfiles',
  'Members',
  'MyEvents',
  'Notifications',
  'Profile',
  'Statistics',
] as const;

export type TagType = (typeof tagTypes)[number];

function getListTag<Type extends TagType>(type: Type) {
  return {type, id: 'LIST'};
}

/** Returns the list tag of `type` and one tag per item. */
export function getListTags<Type extends TagType>(type: Type, items: readonly {id: string}[] = []) {
  return [getListTag(type), ...items.map(({id}) => ({type, id}))];
}
