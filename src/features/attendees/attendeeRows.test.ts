import {buildRegistration} from '../../../test/builders';
import {buildAttendeeRows} from './attendeeRows';

function buildAttendees(names, overrides = {}) {
  return names.map(name => buildRegistration({id: name, attendeeName: name, ...overrides}));
}

function listKeys(registrations, options = {}) {
  return buildAttendeeRows(registrations, options).map(row => row.key);
}

const longWaitlist = buildAttendees(['A1', 'A2', 'A3', 'A4', 'A5', 'A6', 'A7'], {
  status: 'waitlisted',
});

it('lists the waitlist, then confirmed and then cancelled registrations', () => {
  const registrations = [
    ...buildAttendees(['Ana'], {status: 'cancelled_by_user'}),
    ...buildAttendees(['Bor'], {status: 'confirmed'}),
    ...buildAttendees(['Eva'], {status: 'cancelled_by_organizer'}),
    ...buildAttendees(['Jan'], {status: 'waitlisted'}),
  ];

  expect(listKeys(registrations)).toEqual([
    'waitlist',
    'Jan',
    'confirmed',
    'Bor',
    'cancelled',
    'Ana',
    'Eva',
  ]);
});

it('sorts confirmed attendees by name, ignoring case and diacritics', () => {
  expect(listKeys(buildAttendees(['Eva', 'Črt', 'ana']))).toEqual([
    'confirmed',
    'ana',
    'Črt',
    'Eva',
  ]);
});

it('keeps the waitlist in order of registration', () => {
  expect(listKeys(buildAttendees(['Zala', 'Ana'], {status: 'waitlisted'}))).toEqual([
    'waitlist',
    'Zala',
    'Ana',
  ]);
});

it.each([
  ['ziga', 'Žiga Čuš'],
  [' ČUŠ, ž ', 'Žiga Čuš'],
  ['dorde', 'Đorđe'],
  ['djordje', 'Đorđe'],
  ['lukasz', 'Łukasz'],
])('finds "%s" in %s', (searchText, name) => {
  expect(listKeys(buildAttendees([name, 'Eva']), {searchText})).toEqual(['confirmed', name]);
});

it("finds an attendee by the partner's name", () => {
  expect(listKeys(buildAttendees(['Eva'], {partnerName: 'Črt'}), {searchText: 'crt'})).toContain(
    'Eva',
  );
});

it('collapses a waitlist after five registrations', () => {
  expect(buildAttendeeRows(longWaitlist).at(-1)).toMatchObject({kind: 'expander', hiddenCount: 2});
});

it.each([{isWaitlistExpanded: true}, {searchText: 'a'}])(
  'lists the whole waitlist with %j',
  options => {
    expect(listKeys(longWaitlist, options).at(-1)).toBe('A7');
  },
);
