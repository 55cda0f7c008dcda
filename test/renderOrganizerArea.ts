import {buildList, buildManagedProfile, buildUser} from './builders';
import {renderApp} from './renderApp';

/** Opens the organizer area as the admin of Studio Ritem. Every period lists `events`. */
export function renderOrganizerArea({
  events = [],
  profiles = [buildManagedProfile()],
  routes = {},
  ...options
} = {}) {
  return renderApp({
    path: '/organizer',
    user: buildUser({isOrganizer: true}),
    routes: {
      'GET /me/profiles': buildList(profiles),
      'GET /me/managed-events': buildList(events),
      ...routes,
    },
    ...options,
  });
}
