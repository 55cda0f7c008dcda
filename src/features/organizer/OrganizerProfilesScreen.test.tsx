import {screen} from '@testing-library/react-native';
import {buildList, buildManagedProfile} from '../../../test/builders';
import {pressButton} from '../../../test/press';
import {renderOrganizerArea} from '../../../test/renderOrganizerArea';

const teacherMembership = buildManagedProfile({canEdit: false, memberRole: 'teacher'});

function renderProfiles(profile = buildManagedProfile()) {
  return renderOrganizerArea({path: '/organizer/profiles', profiles: [profile]});
}

it("offers a school's teacher none of the admin tools", async () => {
  await renderProfiles(teacherMembership);

  await screen.findByText(/^The school's admins manage this profile/);

  expect(screen.queryByRole('button', {name: /Edit|Team|Statistics|New event/})).toBeNull();
});

it('shares the public link of a profile', async () => {
  const {services} = await renderProfiles();

  await pressButton('More actions: Studio Ritem');
  await pressButton('Share');

  expect(services.sharing.shareLink).toHaveBeenCalledWith({
    title: 'Studio Ritem',
    url: 'https://korak.test/schools/school-1',
  });
});

it('shows the welcome after leaving the only school', async () => {
  const {api} = await renderProfiles(teacherMembership);
  await pressButton('More actions: Studio Ritem');
  api.setResponse('DELETE /schools/school-1/members/member-1', () =>
    api.setResponse('GET /me/profiles', buildList()),
  );

  await pressButton('Leave school');
  await pressButton('Leave');

  expect(await screen.findByText('Fill your dance floor')).toBeVisible();
});
