import type {Registration, RegistrationStatus} from '../../api/schema';
import {matchesPrefixes, splitFoldedWords} from '../../utils/text';

/** A longer waitlist would push the confirmed attendees out of reach. */
const COLLAPSED_WAITLIST_LENGTH = 5;

export type AttendeeGroup = 'waitlist' | 'confirmed' | 'cancelled';

export type AttendeeListRow = {key: string} & (
  | {kind: 'heading'; group: AttendeeGroup; count: number}
  | {kind: 'attendee'; registration: Registration; isFirst: boolean; isLast: boolean}
  | {kind: 'expander'; hiddenCount: number}
);

const GROUPS_BY_STATUS: Record<RegistrationStatus, AttendeeGroup> = {
  waitlisted: 'waitlist',
  confirmed: 'confirmed',
  cancelled_by_user: 'cancelled',
  cancelled_by_organizer: 'cancelled',
};

type FoldedNames = {sortName: string; words: string[]};

// A refetch keeps the objects of unchanged registrations, so each name is folded once.
const foldedNamesCache = new WeakMap<Registration, FoldedNames>();

function getFoldedNames(registration: Registration): FoldedNames {
  let foldedNames = foldedNamesCache.get(registration);
  if (!foldedNames) {
    const names = `${registration.attendeeName} ${registration.partnerName ?? ''}`;
    foldedNames = {
      sortName: splitFoldedWords(registration.attendeeName).join(' '),
      // Without đ on their keyboard, people type either d or dj.
      words: splitFoldedWords(`${names} ${names.replace(/đ/gi, 'dj')}`),
    };
    foldedNamesCache.set(registration, foldedNames);
  }
  return foldedNames;
}

function compareNames(first: Registration, second: Registration): number {
  const firstName = getFoldedNames(first).sortName;
  const secondName = getFoldedNames(second).sortName;
  return Number(firstName > secondName) - Number(firstName < secondName);
}

function buildGroupRows(
  group: AttendeeGroup,
  members: Registration[],
  maxVisibleCount = Infinity,
): AttendeeListRow[] {
  if (members.length === 0) {
    return [];
  }
  const visibleMembers = members.slice(0, maxVisibleCount);
  const hiddenCount = members.length - visibleMembers.length;
  const rows: AttendeeListRow[] = [{kind: 'heading', key: group, group, count: members.length}];
  visibleMembers.forEach((registration, index) => {
    const isLast = index === members.length - 1;
    rows.push({kind: 'attendee', key: registration.id, registration, isFirst: index === 0, isLast});
  });
  if (hiddenCount > 0) {
    rows.push({kind: 'expander', key: `${group}-expander`, hiddenCount});
  }
  return rows;
}

/**
 * Groups the registrations whose attendee or partner matches `searchText`. The waitlist keeps the
 * order of `registrations`, and the other groups are sorted by name.
 */
export function buildAttendeeRows(
  registrations: readonly Registration[],
  {searchText = '', isWaitlistExpanded = false} = {},
): AttendeeListRow[] {
  const prefixes = splitFoldedWords(searchText);
  const matches = registrations.filter(registration =>
    matchesPrefixes(getFoldedNames(registration).words, prefixes),
  );
  const listMembers = (group: AttendeeGroup) =>
    matches.filter(({status}) => GROUPS_BY_STATUS[status] === group);
  const maxWaitlistLength =
    isWaitlistExpanded || prefixes.length > 0 ? Infinity : COLLAPSED_WAITLIST_LENGTH;
  return [
    ...buildGroupRows('waitlist', listMembers('waitlist'), maxWaitlistLength),
    ...buildGroupRows('confirmed', listMembers('confirmed').sort(compareNames)),
    ...buildGroupRows('cancelled', listMembers('cancelled').sort(compareNames)),
  ];
}
