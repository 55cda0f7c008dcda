import {getWeekOfMonth, noRecurrence, previewSeries} from './recurrence';

function previewRule(firstDate, rule, until, overrides = {}) {
  return previewSeries(firstDate, {...noRecurrence, rule, until, ...overrides});
}

it('includes the until date', () => {
  expect(previewRule('2027-03-16', 'weekly', '2027-04-06').dates).toEqual([
    '2027-03-16',
    '2027-03-23',
    '2027-03-30',
    '2027-04-06',
  ]);
});

it('repeats every two weeks', () => {
  expect(previewRule('2027-01-12', 'biweekly', '2027-02-15').dates).toEqual([
    '2027-01-12',
    '2027-01-26',
    '2027-02-09',
  ]);
});

it('repeats on the second Friday across the new year', () => {
  expect(previewRule('2027-11-12', 'monthly', '2028-01-31').dates).toEqual([
    '2027-11-12',
    '2027-12-10',
    '2028-01-14',
  ]);
});

it.each([
  [true, '2027-05-29'],
  [false, '2027-05-22'],
])(
  'follows a fourth and last Saturday, with isLastWeekday %s, by %s',
  (isLastWeekday, expected) => {
    expect(previewRule('2027-04-24', 'monthly', '2027-05-31', {isLastWeekday}).dates[1]).toBe(
      expected,
    );
  },
);

it('treats a fifth weekday as the last', () => {
  expect(getWeekOfMonth('2027-01-30', false)).toBe('last');
});

it('lists a skipped date without including it', () => {
  expect(
    previewRule('2027-01-12', 'weekly', '2027-01-19', {skippedDates: ['2027-01-19']}),
  ).toMatchObject({
    dates: ['2027-01-12', '2027-01-19'],
    includedDates: ['2027-01-12'],
  });
});

it.each([
  ['52 dates', '2028-01-04', [], false],
  ['53 dates', '2028-01-11', [], true],
  ['53 dates with one skipped', '2028-01-11', ['2027-01-19'], false],
])('checks the limit for %s', (_name, until, skippedDates, expected) => {
  expect(previewRule('2027-01-12', 'weekly', until, {skippedDates}).isOverLimit).toBe(expected);
});
