import {buildUser} from '../../../test/builders';
import {STORED_TOKEN} from '../../../test/createTestContext';
import {createTestStore} from '../../../test/createTestStore';
import {signOut} from './signOut';

it('revokes the session on the server', async () => {
  const {store, api} = await createTestStore({user: buildUser()});

  await store.dispatch(signOut());

  expect(api.getRequests('DELETE /auth/sessions/current')).toMatchObject([{token: STORED_TOKEN}]);
});

it('deletes the stored token when the server is unreachable', async () => {
  const {store, services} = await createTestStore({user: buildUser(), isOnline: false});

  await store.dispatch(signOut());

  expect(await services.tokenStore.getToken()).toBeNull();
});
