import {getTonightFilter, getWeekendFilter} from './dateFilters';

it.each([
  ['2027-01-09T12:00', '2027-01-09'],
  ['2027-01-10T01:30', '2027-01-09'],
  ['2027-01-10T04:00', '2027-01-10'],
])('at %s, tonight is the evening of %s', (deviceTime, expectedDate) => {
  jest.setSystemTime(new Date(deviceTime));

  expect(getTonightFilter()).toEqual({
    startDate: expectedDate,
    endDate: expectedDate,
    endsAfter: new Date(`${expectedDate}T18:00`).toISOString(),
  });
});

it.each([
  ['2027-01-04T09:00', '2027-01-08', '2027-01-10'],
  ['2027-01-10T23:00', '2027-01-08', '2027-01-10'],
  ['2027-01-11T09:00', '2027-01-15', '2027-01-17'],
])('at %s, the weekend runs from %s to %s', (deviceTime, startDate, endDate) => {
  jest.setSystemTime(new Date(deviceTime));

  expect(getWeekendFilter()).toMatchObject({startDate, endDate});
});
