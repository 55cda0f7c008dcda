import {buildChartBars, getAxisMaximum} from './chartBars';

function buildChart(viewCountsByDate, range = {}) {
  const dailyViews = Object.entries(viewCountsByDate).map(([date, viewCount]) => ({
    date,
    viewCount,
  }));
  return buildChartBars(dailyViews, range, 10);
}

it('gives a day without views an empty bar', () => {
  const {bars} = buildChart({'2027-01-02': 4}, {startDate: '2027-01-01', endDate: '2027-01-03'});

  expect(bars.map(bar => bar.viewCount)).toEqual([0, 4, 0]);
});

it('shows at least the last week for all time', () => {
  expect(buildChart({'2027-01-08': 3}).bars.map(bar => bar.viewCount)).toEqual([
    0, 0, 0, 0, 0, 3, 0,
  ]);
});

it("includes a venue's date that is ahead of the device's", () => {
  expect(buildChart({'2027-01-10': 2}).bars.at(-1)).toMatchObject({
    startDate: '2027-01-10',
    viewCount: 2,
  });
});

it('sums weeks from Monday when the days do not fit', () => {
  expect(buildChart({'2026-12-30': 1, '2027-01-03': 2, '2027-01-04': 4})).toEqual({
    unit: 'week',
    bars: [
      {startDate: '2026-12-30', endDate: '2027-01-03', viewCount: 3},
      {startDate: '2027-01-04', endDate: '2027-01-09', viewCount: 4},
    ],
  });
});

it('sums calendar months when the weeks do not fit', () => {
  const {bars} = buildChart({'2026-10-05': 1, '2026-10-31': 2, '2026-12-01': 4});

  expect(bars.map(bar => bar.viewCount)).toEqual([3, 0, 4, 0]);
});

it('limits a range of centuries to the time from a year before the first view until today', () => {
  const {bars} = buildChart({'2027-01-05': 1}, {startDate: '0027-01-01', endDate: '9999-12-31'});

  expect([bars[0].startDate, bars.at(-1).endDate]).toEqual(['2026-01-05', '2027-01-09']);
});

it.each([
  [0, 2],
  [1, 2],
  [5, 6],
  [59, 60],
  [100, 100],
  [101, 110],
  [1446, 1500],
])('ends the axis for %d views at %d', (viewCount, expected) => {
  expect(getAxisMaximum(viewCount)).toBe(expected);
});
