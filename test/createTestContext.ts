import type {Language, User} from '../src/api/schema';
import type {Services} from '../src/services/types';
import {saveUser} from '../src/state/sessionStorage';
import {buildUser} from './builders';
import {createFakeApi, type Routes} from './fakes/api';
import {createDefaultRoutes} from './fakes/defaultRoutes';
import {createFakeServices} from './fakes/services';

export const STORED_TOKEN = 'stored-token';

export type TestOptions = {
  /** The signed-in user; a guest when absent. */
  user?: User;
  routes?: Routes;
  /** Pass an earlier context's `cache` and `tokenStore` to simulate a restart. */
  services?: Partial<Services>;
  language?: Language;
  isOnline?: boolean;
};

/** Prepares a fake device and a fake server as they are before the app starts. */
export async function createTestContext(options: TestOptions = {}) {
  const {routes = {}, language = options.user?.language ?? 'en', isOnline = true} = options;
  const user = buildUser({...options.user, language});

  const api = createFakeApi(createDefaultRoutes(user));
  Object.entries(routes).forEach(([route, response]) => api.setResponse(route, response));

  const services = {
    ...createFakeServices(api),
    deviceLanguage: {getLanguageTags: () => [language]},
    ...options.services,
  };
  services.connectivity.setOnline(isOnline);
  if (options.user) {
    await services.tokenStore.setToken(STORED_TOKEN);
    await saveUser(services, user);
  }
  return {api, services, connectivity: services.connectivity};
}
