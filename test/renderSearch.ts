import {screen} from '@testing-library/react-native';
import {
  buildEventCard,
  buildList,
  buildPlace,
  buildProfile,
  buildProfileCard,
  buildTeacherCard,
} from './builders';
import {advanceClock} from './clock';
import type {TestOptions} from './createTestContext';
import {renderApp} from './renderApp';

const defaultRoutes = {
  'GET /events': buildList([buildEventCard()]),
  'GET /schools': buildList([buildProfileCard()]),
  'GET /teachers': buildList([buildTeacherCard()]),
  'GET /teachers/:id': buildProfile(buildTeacherCard()),
  'GET /places': buildList([buildPlace()]),
};

/** Opens the link of a search. The server has one event, one school and one teacher. */
export async function renderSearch(queryString = '', options: TestOptions = {}) {
  const context = await renderApp({
    ...options,
    path: `/search${queryString}`,
    routes: {...defaultRoutes, ...options.routes},
  });
  await screen.findByRole('searchbox');
  await advanceClock(0);
  const getLastParams = (path = '/events') => context.api.getRequests(`GET ${path}`).at(-1).params;
  return {...context, getLastParams};
}
