import {fireEvent, screen} from '@testing-library/react-native';
import {buildProfile, ljubljanaCoordinates} from '../../../../test/builders';
import {pressButton, pressControl} from '../../../../test/press';
import {renderSearch} from '../../../../test/renderSearch';

async function openFilterSheet(queryString = '') {
  const context = await renderSearch(queryString);
  await pressButton('Filters');
  return context;
}

async function pickDates(startDate, endDate) {
  await pressButton('Pick dates');
  fireEvent.changeText(await screen.findByLabelText('From'), startDate);
  fireEvent.changeText(screen.getByLabelText('To'), endDate);
  await pressButton('Apply');
}

it.each([
  ['Salsa', {style: ['salsa', 'salsa-cuban']}],
  ['Today', {startDate: '2027-01-09', endDate: '2027-01-09'}],
  ['This weekend', {startDate: '2027-01-08', endDate: '2027-01-10'}],
  ['Festival', {type: ['festival']}],
  ['Beginner', {level: ['beginner']}],
])('sends the chip "%s" as %j', async (name, expectedParams) => {
  const {getLastParams} = await openFilterSheet();

  await pressControl('checkbox', name);

  expect(getLastParams()).toMatchObject(expectedParams);
});

it('filters by a style from the full list', async () => {
  const {getLastParams} = await openFilterSheet();

  await pressButton('More');
  await pressControl('checkbox', 'Ballet');

  expect(getLastParams().style).toEqual(['ballet']);
});

it('filters by a city and a radius', async () => {
  const {getLastParams} = await openFilterSheet();

  await pressButton('Choose a city');
  await pressButton('Ljubljana, SI');
  await pressControl('radio', '10 km');

  expect(getLastParams()).toMatchObject({...ljubljanaCoordinates, radiusKm: 10});
});

it('hides "Near me" when location is denied', async () => {
  const {services} = await renderSearch();
  services.location.getPermission.mockResolvedValue('denied');

  await pressButton('Filters');

  expect(await screen.findByRole('button', {name: 'Choose a city'})).toBeOnTheScreen();
  expect(screen.queryByText('Near me')).toBeNull();
});

it('filters by a date range', async () => {
  const {getLastParams} = await openFilterSheet();

  await pickDates('2027-07-09', '2027-07-12');

  expect(getLastParams()).toMatchObject({startDate: '2027-07-09', endDate: '2027-07-12'});
});

it.each([
  ['2027-07-12', '2027-07-09', "The last day can't be before the first."],
  ['', '2027-07-09', 'Choose a date.'],
])('refuses the range from "%s" to "%s"', async (startDate, endDate, expectedError) => {
  const {getLastParams} = await openFilterSheet();

  await pickDates(startDate, endDate);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getLastParams()).not.toHaveProperty('endDate');
});

it('filters by a teacher', async () => {
  const {getLastParams} = await openFilterSheet();

  await pressButton('Teacher: Any teacher');
  await pressControl('checkbox', /Nika Zupan/);

  expect(getLastParams().teacherId).toEqual(['teacher-1']);
});

it('names the limit when a 21st teacher is chosen', async () => {
  const teacherIds = Array.from({length: 20}, (_, index) => `selected-${index}`);
  const getTeacher = ({path}) => buildProfile({id: path.split('/').at(-1), kind: 'teacher'});
  await renderSearch(`?teacher=${teacherIds}`, {routes: {'GET /teachers/:id': getTeacher}});
  await pressButton(/^Filters/);
  await pressButton(/^Teacher: /);

  await pressControl('checkbox', /Nika Zupan/);

  expect(screen.getByText('Choose at most 20.')).toBeVisible();
});

it('filters teachers by role', async () => {
  const {getLastParams} = await openFilterSheet('?segment=teachers');

  await pressControl('checkbox', 'DJ');

  expect(getLastParams('/teachers').role).toEqual(['DJ']);
});

it('counts the matches', async () => {
  await openFilterSheet();

  expect(await screen.findByText('1 match')).toBeOnTheScreen();
});
