import type {EventValues} from './eventValues';

/** The fields of a group merge as one: my start with their end would be neither person's time. */
const fieldGroups = {
  host: ['host'],
  title: ['title'],
  type: ['type'],
  styles: ['styles'],
  level: ['level'],
  teachers: ['teachers'],
  description: ['description'],
  cover: ['coverUrl'],
  website: ['websiteUrl'],
  venue: ['venue', 'city', 'address', 'pin'],
  time: ['startAt', 'endAt'],
  recurrence: ['recurrence'],
  registration: ['registrationOpen'],
  price: ['priceText'],
  capacity: ['capacity'],
  roles: ['roleRequired', 'maxRoleImbalance'],
  registrationOpening: ['regOpensAt'],
  registrationClosing: ['regClosesAt'],
} satisfies Record<string, (keyof EventValues)[]>;

export type FieldGroup = keyof typeof fieldGroups;

export interface MergeResult {
  values: EventValues;
  /** Changed only in `theirs`, whose values were taken. */
  adoptedGroups: FieldGroup[];
  /** Changed differently on both sides; the values of `mine` were kept. */
  conflictingGroups: FieldGroup[];
}

/** A profile is reduced to its id, because its card can change without an edit of the event. */
function serializeValue(value: unknown): string {
  return JSON.stringify(value, (_key, nestedValue) => nestedValue?.id ?? nestedValue);
}

export function listChangedGroups(before: EventValues, after: EventValues): FieldGroup[] {
  return (Object.keys(fieldGroups) as FieldGroup[]).filter(group =>
    fieldGroups[group].some(name => serializeValue(before[name]) !== serializeValue(after[name])),
  );
}

/** Returns `target` with the fields of `groups` taken from `source`. */
export function copyGroups(
  target: EventValues,
  source: EventValues,
  groups: FieldGroup[],
): EventValues {
  const entries = groups.flatMap(group => fieldGroups[group].map(name => [name, source[name]]));
  return {...target, ...Object.fromEntries(entries)};
}

/** A three-way merge of two sets of values that both started as `base`. */
export function mergeValues(
  base: EventValues,
  mine: EventValues,
  theirs: EventValues,
): MergeResult {
  const myChanges = listChangedGroups(base, mine);
  const theirChanges = listChangedGroups(base, theirs);
  const differences = listChangedGroups(mine, theirs).filter(group => theirChanges.includes(group));
  return {
    values: copyGroups(theirs, mine, myChanges),
    adoptedGroups: differences.filter(group => !myChanges.includes(group)),
    conflictingGroups: differences.filter(group => myChanges.includes(group)),
  };
}
