import {screen} from '@testing-library/react-native';
import {buildList, buildManagedProfile, buildTeacherCard} from '../../../../test/builders';
import {pressButton, pressButtonAndWait, pressControl} from '../../../../test/press';
import {renderEventDetail} from '../../../../test/renderEventDetail';

const UNLIST_ROUTE = 'DELETE /events/event-1/teachers/teacher-1';
const ownTeacher = buildTeacherCard();
const otherTeacher = buildTeacherCard({id: 'teacher-2', name: 'Tilen Kos'});

async function openEventMenu(overrides = {}) {
  const context = await renderEventDetail(
    {canEdit: true, teachers: [otherTeacher, ownTeacher], ...overrides},
    {
      routes: {
        'GET /me/profiles': buildList([buildManagedProfile({profile: ownTeacher})]),
        [UNLIST_ROUTE]: null,
      },
    },
  );
  await pressButton('More actions');
  return context;
}

it("removes the user's own teacher profile from the event", async () => {
  const {api} = await openEventMenu();

  await pressButtonAndWait(/^Remove my profile/);
  await pressButton('Remove');

  expect(await screen.findByText('Your profile was removed from the event')).toBeVisible();
  expect(api.getRequests(UNLIST_ROUTE)).toHaveLength(1);
});

it('removes the profile from the following occurrences too', async () => {
  const {api} = await openEventMenu({seriesId: 'series-1'});

  await pressButtonAndWait(/^Remove my profile/);
  await pressControl('radio', /^This and following/);
  await pressButton('Remove');

  expect(api.getRequests(UNLIST_ROUTE)[0].params).toEqual({scope: 'following'});
});

it.each([
  ['is not listed', {teachers: [otherTeacher]}],
  ['hosts the event', {host: ownTeacher}],
])("offers no removal when the user's profile %s", async (_condition, overrides) => {
  await openEventMenu(overrides);

  expect(screen.getByRole('button', {name: 'Cancel event'})).toBeVisible();
  expect(screen.queryByText('Remove my profile')).toBeNull();
});
