import type {EventCard} from '../../api/schema';
import {getLocalDate} from '../../utils/wallClock';

const MIN_EVENTS_BEFORE_SECTION = 2;
const MAX_EVENTS_BEFORE_SECTION = 6;

export type EventRow = {key: string} & (
  | {kind: 'inProgressSeparator'}
  | {kind: 'daySeparator'; startAt: string}
  | {kind: 'cards'; events: EventCard[]}
  | {kind: 'insertedSection'}
);

interface RowOptions {
  columnCount: number;
  hasDaySeparators: boolean;
  hasInsertedSection: boolean;
  now: number;
}

function isInProgress({status, startAt, endAt}: EventCard, now: number): boolean {
  return status === 'published' && Date.parse(startAt) <= now && now < Date.parse(endAt);
}

function getGroupKey(event: EventCard, now: number): string {
  return isInProgress(event, now) ? 'inProgress' : getLocalDate(event.startAt);
}

function createSeparator(event: EventCard, now: number): EventRow {
  const key = `separator-${event.id}`;
  return isInProgress(event, now)
    ? {key, kind: 'inProgressSeparator'}
    : {key, kind: 'daySeparator', startAt: event.startAt};
}

function buildGroupedRows(events: EventCard[], options: RowOptions): EventRow[] {
  const {columnCount, hasDaySeparators, now} = options;
  const rows: EventRow[] = [];
  let groupKey: string | undefined;

  for (const event of events) {
    if (hasDaySeparators && getGroupKey(event, now) !== groupKey) {
      groupKey = getGroupKey(event, now);
      rows.push(createSeparator(event, now));
    }
    const lastRow = rows.at(-1);
    if (lastRow?.kind === 'cards' && lastRow.events.length < columnCount) {
      lastRow.events.push(event);
    } else {
      rows.push({key: event.id, kind: 'cards', events: [event]});
    }
  }
  return rows;
}

/** Returns the index of the event that follows the inserted section, if possible a day's first. */
function findSectionIndex(events: EventCard[], now: number): number {
  const groupKeys = events
    .slice(0, MAX_EVENTS_BEFORE_SECTION)
    .map(event => getGroupKey(event, now));
  const boundaryIndex = groupKeys.findIndex(
    (groupKey, index) => index >= MIN_EVENTS_BEFORE_SECTION && groupKey !== groupKeys[index - 1],
  );
  return boundaryIndex === -1 ? groupKeys.length : boundaryIndex;
}

/** Lays `events` out as the rows of a virtualized list, keeping their order. */
export function buildEventRows(events: EventCard[], options: RowOptions): EventRow[] {
  if (!options.hasInsertedSection || events.length === 0) {
    return buildGroupedRows(events, options);
  }
  const sectionIndex = findSectionIndex(events, options.now);
  return [
    ...buildGroupedRows(events.slice(0, sectionIndex), options),
    {key: 'insertedSection', kind: 'insertedSection'},
    ...buildGroupedRows(events.slice(sectionIndex), options),
  ];
}
