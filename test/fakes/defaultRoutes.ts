import type {User} from '../../src/api/schema';
import {buildList, styleCatalog} from '../builders';
import type {Routes} from './api';

/** What the app requests on most screens, answered as by a server without events. */
export function createDefaultRoutes(initialUser: User): Routes {
  let user = initialUser;
  return {
    'GET /me': () => user,
    'PATCH /me': ({body}) => {
      user = {...user, ...body};
      return user;
    },
    'POST /auth/codes': null,
    'POST /auth/sessions': () => ({token: 'new-token', user}),
    'DELETE /auth/sessions/current': null,
    'GET /styles': buildList(styleCatalog),
    'GET /events': buildList(),
    'GET /new-profiles': buildList(),
    'GET /me/events': buildList(),
    'GET /notifications': {...buildList(), unreadCount: 0},
    'POST /me/push-tokens': null,
    'POST /events/:id/views': null,
  };
}
