import {buildEventCard} from '../../../test/builders';
import {TEST_NOW} from '../../../test/clock';
import {buildEventRows} from './eventRows';

function buildEventsOn(...days) {
  return days.map((day, index) =>
    buildEventCard({
      id: `event-${index}`,
      startAt: `2027-01-${day}T19:00:00+01:00`,
      endAt: `2027-01-${day}T21:00:00+01:00`,
    }),
  );
}

/** Returns the card count of each card row, and the kind of every other row. */
function summarizeRows(events, options = {}) {
  const rows = buildEventRows(events, {
    columnCount: 1,
    hasDaySeparators: true,
    hasInsertedSection: false,
    now: Date.parse(TEST_NOW),
    ...options,
  });
  return rows.map(row => (row.kind === 'cards' ? row.events.length : row.kind)).join(' ');
}

it('starts each day with a separator', () => {
  expect(summarizeRows(buildEventsOn(10, 10, 11))).toBe('daySeparator 1 1 daySeparator 1');
});

it('groups events in progress regardless of their start date', () => {
  const festival = buildEventCard({id: 'festival', startAt: '2027-01-08T18:00:00+01:00'});
  const social = buildEventCard({id: 'social', startAt: '2027-01-09T18:00:00+01:00'});

  expect(summarizeRows([festival, social])).toBe('inProgressSeparator 1 1');
});

it('does not treat a cancelled event as in progress', () => {
  const event = buildEventCard({status: 'cancelled', startAt: '2027-01-09T18:00:00+01:00'});

  expect(summarizeRows([event])).toBe('daySeparator 1');
});

it('fills grid rows within a day', () => {
  expect(summarizeRows(buildEventsOn(10, 10, 10, 11), {columnCount: 2})).toBe(
    'daySeparator 2 1 daySeparator 1',
  );
});

it('fills grid rows across days when there are no separators', () => {
  expect(summarizeRows(buildEventsOn(10, 11), {columnCount: 2, hasDaySeparators: false})).toBe('2');
});

it('inserts the section between two days', () => {
  expect(summarizeRows(buildEventsOn(10, 10, 11), {hasInsertedSection: true})).toBe(
    'daySeparator 1 1 insertedSection daySeparator 1',
  );
});

it('repeats the separator when the section splits a day', () => {
  const events = buildEventsOn(10, 10, 10, 10, 10, 10, 10);

  expect(summarizeRows(events, {columnCount: 3, hasInsertedSection: true})).toBe(
    'daySeparator 3 3 insertedSection daySeparator 1',
  );
});
