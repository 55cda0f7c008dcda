import {screen} from '@testing-library/react-native';
import {buildList, buildProfileCard, buildTeacherCard, buildUser} from '../../../test/builders';
import {renderApp} from '../../../test/renderApp';

const path = '/profile/following';

function renderFollowedProfiles(profiles) {
  return renderApp({path, user: buildUser(), routes: {'GET /me/follows': buildList(profiles)}});
}

it('lists followed schools and teachers', async () => {
  await renderFollowedProfiles([buildProfileCard(), buildTeacherCard()]);

  expect(await screen.findByText('Studio Ritem')).toBeVisible();
  expect(screen.getByText('Nika Zupan')).toBeVisible();
});

it('offers Search when nobody is followed', async () => {
  await renderFollowedProfiles([]);

  expect(await screen.findByRole('button', {name: 'Find schools'})).toBeVisible();
});

it('asks a guest to sign in', async () => {
  await renderApp({path});

  expect(await screen.findByText('Sign in to see who you follow')).toBeVisible();
});
