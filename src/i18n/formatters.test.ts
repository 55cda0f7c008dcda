import {getFormatters} from './formatters';

const en = getFormatters('en');
const sl = getFormatters('sl');

describe('formatTime on a device in Ljubljana', () => {
  it.each([
    ['2027-01-10T11:00:00+01:00', '11:00'],
    ['2027-07-10T11:00:00+02:00', '11:00'],
    ['2027-01-10T11:00', '11:00'],
    ['2027-01-10T23:30:00Z', '23:30 GMT'],
    ['2027-01-10T20:00:00-05:00', '20:00 GMT−5'],
    ['2027-01-10T20:00:00+05:30', '20:00 GMT+5:30'],
  ])('shows %s as %s', (time, expected) => {
    expect(en.formatTime(time)).toBe(expected);
  });

  it("keeps a venue time inside the device's daylight saving gap", () => {
    expect(en.formatDateTime('2027-03-28T02:30:00-04:00')).toBe('Sun 28 Mar, 02:30 GMT−4');
  });
});

it('formats a Slovenian date and time', () => {
  expect(sl.formatDateTime('2027-10-05T19:00:00+02:00')).toBe('tor., 5. okt., 19:00');
});

it('adds the year to a date outside the current year', () => {
  expect(en.formatDate('2028-01-10', 'long')).toBe('Monday, 10 January 2028');
});

it.each([
  ['2027-01-09', 'Today · 9 Jan'],
  ['2027-01-10T11:00:00+01:00', 'Tomorrow · 10 Jan'],
  ['2027-01-10T11:00:00+09:00', 'Today · 10 Jan'],
  ['2027-01-22T18:00:00+01:00', 'Friday · 22 Jan'],
])('gives %s the day heading %s', (time, expected) => {
  expect(en.formatDayHeading(time)).toBe(expected);
});

it.each([
  ['2027-01-22T18:00', '2027-01-25T03:00', '22–24 Jan'],
  ['2027-01-30T18:00', '2027-02-02T20:00', '30 Jan – 2 Feb'],
  ['2027-01-09T21:00', '2027-01-10T02:00', '9 Jan'],
  ['2027-01-09T01:00', '2027-01-09T05:00', '9 Jan'],
])('shows an event from %s to %s as %s', (startAt, endAt, expected) => {
  expect(en.formatEventDates(startAt, endAt)).toBe(expected);
});

it('labels the zone of a time range once', () => {
  const range = en.formatDateTimeRange('2027-01-09T21:00:00+02:00', '2027-01-10T02:00:00+02:00');

  expect(range).toBe('Sat 9 Jan, 21:00 – 02:00 GMT+2');
});

it.each([
  ['2027-01-09T17:05:00Z', 'Just now'],
  ['2027-01-09T16:59:00Z', '5 min ago'],
  ['2027-01-09T15:00:00Z', '2 hours ago'],
  ['2027-01-08T10:00:00Z', 'Yesterday'],
  ['2027-01-06T10:00:00Z', '3 days ago'],
  ['2026-12-31T23:30:00Z', '1 Jan'],
])('describes the instant %s as %s', (instant, expected) => {
  expect(en.formatRelativeTime(instant)).toBe(expected);
});

it.each([
  ['formatNumber', 12345.5, '12,345.5', '12.345,5'],
  ['formatPercent', 50, '50%', '50\u00a0%'],
  ['formatDistance', 1.24, '1.2\u00a0km', '1,2\u00a0km'],
  ['formatDistance', 23.6, '24\u00a0km', '24\u00a0km'],
  ['formatOrdinal', 22, '22nd', '22.'],
])('%s(%d) gives %s in English and %s in Slovenian', (name, value, expectedEn, expectedSl) => {
  expect([en[name](value), sl[name](value)]).toEqual([expectedEn, expectedSl]);
});

it.each([
  ['2027-02-06T00:00:00+01:00', 'Fri 5 Feb, All day'],
  ['2027-02-08T00:00:00+01:00', 'Fri 5 Feb – Sun 7 Feb'],
])('shows no times for an all-day event that ends at %s', (endAt, expected) => {
  expect(en.formatDateTimeRange('2027-02-05T00:00:00+01:00', endAt)).toBe(expected);
});

it('shows the start of an all-day event as its date', () => {
  expect(en.formatEventStart('2027-02-05T00:00:00+01:00', '2027-02-06T00:00:00+01:00')).toBe(
    'Fri 5 Feb',
  );
});
