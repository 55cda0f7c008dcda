import {act, screen} from '@testing-library/react-native';
import {
  buildEventDetail,
  buildInbox,
  buildNotification,
  buildPushPayload,
  buildUser,
} from '../../../test/builders';
import {advanceClock} from '../../../test/clock';
import {networkFailure, pendingResponse} from '../../../test/fakes/api';
import {
  createFakeBackgroundFetch,
  createFakeNotifier,
  createFakePushGateway,
  PUSH_TOKEN,
} from '../../../test/fakes/notifications';
import {renderApp} from '../../../test/renderApp';
import {renderEventDetail} from '../../../test/renderEventDetail';
import {completeSignIn} from '../../../test/signIn';
import {scheduleInboxChecks} from './scheduleInboxChecks';

const INBOX_ROUTE = 'GET /notifications';
const TOKEN_ROUTE = 'POST /me/push-tokens';
const first = buildNotification({id: 'first', sequence: 1});
const second = buildNotification({id: 'second', sequence: 2});

async function startApp(options = {}) {
  const {api, services} = await renderApp({user: buildUser(), ...options});
  await advanceClock(100);

  async function reconnectWithInbox(items) {
    api.setResponse(INBOX_ROUTE, buildInbox(items));
    await services.socket.receiveMessage({type: 'ready'});
    await advanceClock(1_000);
  }
  const listShownIds = () =>
    services.notifier.showNotification.mock.calls.map(([payload]) => payload.notificationId);

  return {api, services, reconnectWithInbox, listShownIds};
}

describe('push token', () => {
  it('is registered for a new session', async () => {
    const {api} = await renderApp({path: '/sign-in'});

    await completeSignIn();
    await advanceClock(100);

    expect(api.getRequests(TOKEN_ROUTE)).toMatchObject([
      {token: 'new-token', body: {token: PUSH_TOKEN}},
    ]);
  });

  it('is sent again on each connection until it is stored', async () => {
    const {api, reconnectWithInbox} = await startApp({routes: {[TOKEN_ROUTE]: networkFailure}});
    api.setResponse(TOKEN_ROUTE, null);

    await reconnectWithInbox([]);
    await reconnectWithInbox([]);

    expect(api.getRequests(TOKEN_ROUTE)).toHaveLength(2);
  });
});

describe('system notification', () => {
  it('is shown once when both a push and the inbox bring it', async () => {
    const {services, reconnectWithInbox, listShownIds} = await startApp();

    await services.pushGateway.receiveMessage(buildPushPayload(first));
    await reconnectWithInbox([first]);

    expect(listShownIds()).toEqual(['first']);
  });

  it('is shown for what arrived while disconnected, oldest first', async () => {
    const {reconnectWithInbox, listShownIds} = await startApp();

    await reconnectWithInbox([second, first]);

    expect(listShownIds()).toEqual(['first', 'second']);
  });

  it('is shown for a missed item that is older than the last push', async () => {
    const {services, reconnectWithInbox, listShownIds} = await startApp();

    await services.pushGateway.receiveMessage(buildPushPayload(second));
    await reconnectWithInbox([second, first]);

    expect(listShownIds()).toEqual(['second', 'first']);
  });

  it('is not shown for what the inbox held at sign-in', async () => {
    const routes = {[INBOX_ROUTE]: buildInbox([first])};
    const {reconnectWithInbox, listShownIds} = await startApp({routes});

    await reconnectWithInbox([second, first]);

    expect(listShownIds()).toEqual(['second']);
  });

  it('is not shown for an item that was read on another device', async () => {
    const {reconnectWithInbox, listShownIds} = await startApp();

    await reconnectWithInbox([{...first, readAt: first.createdAt}]);

    expect(listShownIds()).toEqual([]);
  });

  it('is not shown without permission, while the inbox still gets the item', async () => {
    const services = {notifier: createFakeNotifier('denied')};
    const {reconnectWithInbox, listShownIds} = await startApp({path: '/notifications', services});

    await reconnectWithInbox([first]);

    expect(await screen.findByText(first.body)).toBeOnTheScreen();
    expect(listShownIds()).toEqual([]);
  });

  it('is removed when the session ends', async () => {
    const {services} = await startApp();

    await act(async () => services.socket.getConnection().onTokenRejected());

    expect(services.notifier.clearNotifications).toHaveBeenCalledTimes(1);
  });

  it('opens its event and is marked read when a tap launches the app', async () => {
    const pushGateway = createFakePushGateway();
    await pushGateway.openNotification(buildPushPayload(first));

    const {api} = await startApp({
      services: {pushGateway},
      routes: {'GET /events/event-1': buildEventDetail()},
    });

    expect(await screen.findByRole('heading', {name: 'Swingout clinic'})).toBeOnTheScreen();
    expect(api.getRequests('POST /notifications/first/read')).toHaveLength(1);
  });

  it('is shown for a push that arrives before the inbox has loaded', async () => {
    const {services, listShownIds} = await startApp({routes: {[INBOX_ROUTE]: pendingResponse}});

    await services.pushGateway.receiveMessage(buildPushPayload(first));

    expect(listShownIds()).toEqual(['first']);
  });
});

it('refreshes the event that a push is about', async () => {
  const {api, services, event} = await renderEventDetail();
  api.setResponse('GET /events/event-1', {...event, title: 'Balboa clinic'});

  await services.pushGateway.receiveMessage(buildPushPayload({kind: 'event_changed'}));

  expect(await screen.findByRole('heading', {name: 'Balboa clinic'})).toBeOnTheScreen();
});

describe('background fetch', () => {
  async function runBackgroundFetch(services) {
    const backgroundFetch = createFakeBackgroundFetch();
    scheduleInboxChecks(backgroundFetch, services);
    await backgroundFetch.runTask();
  }

  it('shows only what the closed app has not shown', async () => {
    const {api, services, listShownIds} = await startApp();
    await services.pushGateway.receiveMessage(buildPushPayload(first));
    screen.unmount();
    api.setResponse(INBOX_ROUTE, buildInbox([second, first]));

    await runBackgroundFetch(services);
    await runBackgroundFetch(services);

    expect(listShownIds()).toEqual(['first', 'second']);
  });

  it('sends no request for a guest', async () => {
    const {api, services} = await startApp({user: undefined});

    await runBackgroundFetch(services);

    expect(api.getRequests(INBOX_ROUTE)).toEqual([]);
  });
});
