import {screen} from '@testing-library/react-native';
import {buildProfile, buildUser} from '../../../test/builders';
import {pressButton, pressControl} from '../../../test/press';
import {renderApp} from '../../../test/renderApp';

async function renderSchool({isBlocked = false} = {}) {
  const school = buildProfile({isBlocked});
  const setBlocked = value => () => {
    school.isBlocked = value;
  };
  const routes = {
    'GET /schools/:id': school,
    'POST /me/blocks': setBlocked(true),
    'DELETE /me/blocks/:id': setBlocked(false),
    'POST /reports': null,
  };
  const context = await renderApp({path: `/schools/${school.id}`, user: buildUser(), routes});
  await screen.findByRole('heading', {name: school.name});
  return {...context, school};
}

async function openBlockConfirmation() {
  await pressButton('More actions');
  await pressButton('Block');
  await screen.findByText(/They won't be told/);
}

it('shows the banner after a confirmed block', async () => {
  await renderSchool();
  await openBlockConfirmation();

  await pressButton('Block');

  expect(await screen.findByText('You blocked this profile')).toBeVisible();
});

it('blocks nothing when the confirmation is cancelled', async () => {
  const {api} = await renderSchool();
  await openBlockConfirmation();

  await pressButton('Cancel');

  expect(api.getRequests('POST /me/blocks')).toEqual([]);
});

it('unblocks from the banner', async () => {
  const {school} = await renderSchool({isBlocked: true});

  await pressButton('Unblock');

  await screen.findByText(`Unblocked: ${school.name}`);
  expect(screen.queryByText('You blocked this profile')).toBeNull();
});

it('reports the profile by its kind', async () => {
  const {api, school} = await renderSchool();
  await pressButton('More actions');
  await pressButton('Report profile');
  await pressControl('radio', 'Pretends to be someone else');

  await pressButton('Send report');

  expect(api.getRequests('POST /reports')).toMatchObject([
    {body: {targetType: 'school', targetId: school.id, reason: 'impersonation'}},
  ]);
});
