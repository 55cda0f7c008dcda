import {buildUser} from '../../test/builders';
import {advanceClock} from '../../test/clock';
import {createTestStore} from '../../test/createTestStore';
import {currentUserApi} from '../api/currentUserApi';
import {getLanguage} from '../i18n';
import {changeLanguage} from './language';
import {selectCurrentUser, sessionStarted} from './sessionSlice';

it("starts in the device's language", async () => {
  await createTestStore({services: {deviceLanguage: {getLanguageTags: () => ['sl-SI']}}});

  expect(getLanguage()).toBe('sl');
});

it("prefers the chosen language to the device's after a restart", async () => {
  const {store, services} = await createTestStore();
  await store.dispatch(changeLanguage('sl'));

  await createTestStore({language: 'en', services: {cache: services.cache}});

  expect(getLanguage()).toBe('sl');
});

it("adopts the account's language at sign-in", async () => {
  const {store} = await createTestStore();

  store.dispatch(sessionStarted({token: 'new-token', user: buildUser({language: 'sl'})}));
  await advanceClock(0);

  expect(getLanguage()).toBe('sl');
});

it("saves a guest's choice to the account at sign-in", async () => {
  const {store} = await createTestStore();
  await store.dispatch(changeLanguage('sl'));

  store.dispatch(sessionStarted({token: 'new-token', user: buildUser({language: 'en'})}));
  await advanceClock(0);

  expect(selectCurrentUser(store.getState()).language).toBe('sl');
});

it('saves a choice made offline when the user is next fetched', async () => {
  const {store, connectivity} = await createTestStore({user: buildUser(), isOnline: false});
  await store.dispatch(changeLanguage('sl'));

  connectivity.setOnline(true);
  store.dispatch(currentUserApi.endpoints.getCurrentUser.initiate());
  await advanceClock(0);

  expect(selectCurrentUser(store.getState()).language).toBe('sl');
});
