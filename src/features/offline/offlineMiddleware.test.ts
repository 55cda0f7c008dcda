import {buildEventCard, buildEventDetail, buildList, buildUser} from '../../../test/builders';
import {advanceClock} from '../../../test/clock';
import {createTestStore} from '../../../test/createTestStore';
import {buildErrorResponse, delayResponse, pendingResponse} from '../../../test/fakes/api';
import {currentUserApi} from '../../api/currentUserApi';
import {sessionEnded} from '../../state/sessionSlice';
import {eventsApi} from '../events/api';
import {changeFollow} from '../follows/api';
import {myEventsApi} from '../myEvents/api';

const {getEvent} = eventsApi.endpoints;
const {listMyEvents} = myEventsApi.endpoints;
const user = buildUser();
const event = buildEventDetail();
const followChange = {targetType: 'event', targetId: event.id, isFollowed: true};

function startApp(options = {}) {
  const routes = {'GET /events/:id': event, 'POST /follows': null};
  return createTestStore({user, routes, ...options});
}

function restartApp({services: {cache}}, options = {}) {
  return startApp({services: {cache}, isOnline: false, ...options});
}

/** Returns the data that a screen which uses the query would show. */
async function loadData({store}, endpoint = getEvent, argument = event.id) {
  store.dispatch(endpoint.initiate(argument));
  await advanceClock(10);
  return endpoint.select(argument)(store.getState()).data;
}

async function startAppAndViewEvent(options = {}) {
  const app = await startApp(options);
  await loadData(app);
  return app;
}

async function listDetailKeys({services: {cache}}) {
  return (await cache.getAllKeys()).filter(key => key.includes(event.id));
}

it('restores a viewed event after a restart without a network', async () => {
  const app = await restartApp(await startAppAndViewEvent());

  expect(await loadData(app)).toEqual(event);
});

it('restores a viewed event while a slow request runs', async () => {
  const routes = {'GET /events/:id': pendingResponse};
  const app = await restartApp(await startAppAndViewEvent(), {isOnline: true, routes});

  expect(await loadData(app)).toEqual(event);
});

it("replaces a restored event with the server's at its next use", async () => {
  const routes = {'GET /events/:id': {...event, title: 'Renamed'}};
  const app = await restartApp(await startAppAndViewEvent(), {routes});
  await loadData(app);

  app.connectivity.setOnline(true);

  expect(await loadData(app)).toMatchObject({title: 'Renamed'});
});

it('keeps only the last 50 viewed details', async () => {
  const app = await startApp();
  for (let index = 0; index < 51; index++) {
    await loadData(app, getEvent, `event-${index}`);
  }

  const restartedApp = await restartApp(app);

  expect(await loadData(restartedApp, getEvent, 'event-0')).toBeUndefined();
  expect(await loadData(restartedApp, getEvent, 'event-1')).toBeDefined();
});

it('saves a follow with the viewed event', async () => {
  const app = await startAppAndViewEvent();

  await app.store.dispatch(changeFollow(followChange));

  expect(await loadData(await restartApp(app))).toMatchObject({isFollowed: true});
});

it('saves a change to My events although that screen was never opened', async () => {
  const app = await startApp();
  await loadData(app, currentUserApi.endpoints.getCurrentUser);
  app.api.setResponse('GET /me/events', buildList([buildEventCard()]));

  await app.store.dispatch(changeFollow(followChange));
  await advanceClock(10);

  const {pages} = await loadData(await restartApp(app), listMyEvents, 'upcoming');
  expect(pages).toEqual([buildList([buildEventCard()])]);
});

it('forgets an event that the server no longer has', async () => {
  const routes = {'GET /events/:id': buildErrorResponse(404, 'not_found')};
  const app = await restartApp(await startAppAndViewEvent(), {isOnline: true, routes});

  await loadData(app);

  expect(await listDetailKeys(app)).toEqual([]);
});

it('deletes saved responses on sign-out', async () => {
  const app = await startAppAndViewEvent();

  app.store.dispatch(sessionEnded());
  await advanceClock(10);

  expect(await listDetailKeys(app)).toEqual([]);
});

it('does not save a response that arrives after sign-out', async () => {
  const app = await startAppAndViewEvent({routes: {'GET /events/:id': delayResponse(1000, event)}});

  app.store.dispatch(sessionEnded());
  await advanceClock(1000);

  expect(await listDetailKeys(app)).toEqual([]);
});

it.each([
  ['another account', buildUser({id: 'user-2'})],
  ['a guest', undefined],
])("hides an account's responses from %s", async (_description, nextUser) => {
  const app = await restartApp(await startAppAndViewEvent(), {user: nextUser});

  expect(await loadData(app)).toBeUndefined();
});

it('keeps what a guest viewed after they sign in', async () => {
  const app = await restartApp(await startAppAndViewEvent({user: undefined}));

  expect(await loadData(app)).toEqual(event);
});

it.each([
  ['truncated', text => text.slice(0, 40)],
  ['not an object', () => '7'],
  ['in another format', text => JSON.stringify({...JSON.parse(text), version: 0})],
  ['too old', text => JSON.stringify({...JSON.parse(text), savedAt: Date.parse('2026-10-01')})],
])('ignores a saved response that is %s', async (_description, changeText) => {
  const app = await startAppAndViewEvent();
  const {cache} = app.services;
  const [key] = await listDetailKeys(app);

  await cache.setItem(key, changeText(await cache.getItem(key)));

  expect(await loadData(await restartApp(app))).toBeUndefined();
});
