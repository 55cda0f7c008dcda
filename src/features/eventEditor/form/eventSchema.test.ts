import {buildEventDetail} from '../../../../test/builders';
import {eventSchema} from './eventSchema';
import {toEventValues} from './eventValues';
import {noRecurrence} from './recurrence';

// The event runs on 10 January from 11:00 to 14:00.
const validateChanges = changes =>
  eventSchema.validateSync({...toEventValues(buildEventDetail()), ...changes});

const buildWeeklySeries = (until, skippedDates = []) => ({
  recurrence: {...noRecurrence, rule: 'weekly', until, skippedDates},
});

it.each([
  ['a title of 2 characters between spaces', {title: ' ab '}, 'at least 3 characters'],
  ['a title of 121 characters', {title: 'č'.repeat(121)}, 'at most 120 characters'],
  ['no style', {styles: []}, 'at least one style'],
  ['a blank venue', {venue: ' '}, 'required'],
  ['a start without a time', {startAt: '2027-01-10T'}, 'full date and time'],
  ['an end equal to the start', {endAt: '2027-01-10T11:00'}, 'after the start'],
  ['a duration over 31 days', {endAt: '2027-02-10T11:01'}, 'make it a series'],
  ['a capacity of 0', {capacity: '0'}, '1 or more'],
  ['a capacity of 5001', {capacity: '5001'}, '5,000 or less'],
  ['a role imbalance of 51', {maxRoleImbalance: '51'}, '50 or less'],
  ['a website with another scheme', {websiteUrl: 'ftp://example.com'}, 'web address'],
  ['a series that ends before it starts', buildWeeklySeries('2027-01-09'), 'on or after the start'],
  [
    'a series with every date skipped',
    buildWeeklySeries('2027-01-10', ['2027-01-10']),
    'at least one date',
  ],
  [
    'a registration that opens at the start',
    {regOpensAt: '2027-01-10T11:00'},
    'before the event starts',
  ],
  [
    'a registration that closes before it opens',
    {regOpensAt: '2027-01-09T12:00', regClosesAt: '2027-01-09T11:00'},
    'close after it opens',
  ],
])('rejects %s', (_name, changes, expectedMessage) => {
  expect(() => validateChanges(changes)).toThrow(expectedMessage);
});

it.each([
  ['a title of 120 emoji', {title: '💃'.repeat(120)}],
  ['a duration of 31 days', {endAt: '2027-02-10T11:00'}],
  ['a capacity of 5000', {capacity: '5000'}],
  ['a website without a scheme', {websiteUrl: 'www.plesna-šola.si/tečaji?stopnja=1'}],
])('accepts %s', (_name, changes) => {
  expect(validateChanges(changes)).toMatchObject(changes);
});
