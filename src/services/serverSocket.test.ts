import {createServerSocket} from './serverSocket';

function createFakeWebSocket(url) {
  const webSocket = {
    url,
    sentMessages: [],
    send: data => webSocket.sentMessages.push(JSON.parse(data)),
    close: jest.fn(() => webSocket.onclose?.({code: 1000})),
    acceptConnection() {
      webSocket.onopen();
      webSocket.onmessage({data: '{"type": "ready"}'});
    },
  };
  return webSocket;
}

function connectSocket(token = 'session-token') {
  const webSockets = [];
  const socket = createServerSocket('https://korak.test', url => {
    webSockets.push(createFakeWebSocket(url));
    return webSockets.at(-1);
  });
  const onTokenRejected = jest.fn();
  return {socket, webSockets, onTokenRejected, disconnect: socket.connect(token, onTokenRejected)};
}

/** Drops the newest connection, and returns the milliseconds until the next attempt. */
function measureRetryDelay(webSockets) {
  const closedAt = Date.now();
  webSockets.at(-1).onclose({code: 1006});
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

it('sends the token in the first message, not in the URL', () => {
  const {webSockets} = connectSocket();

  webSockets[0].acceptConnection();

  expect(webSockets[0].url).toBe('wss://korak.test/api/v1/socket');
  expect(webSockets[0].sentMessages[0]).toEqual({type: 'hello', token: 'session-token'});
});

it('subscribes to the watched events again after reconnecting', () => {
  const {socket, webSockets} = connectSocket();
  socket.watchEvent('event-1');

  measureRetryDelay(webSockets);
  webSockets[1].acceptConnection();

  expect(webSockets[1].sentMessages.at(-1)).toEqual({type: 'subscribe', eventIds: ['event-1']});
});

it('keeps an event subscribed while another screen watches it', () => {
  const {socket, webSockets} = connectSocket();
  webSockets[0].acceptConnection();
  socket.watchEvent('event-1');
  const stopWatching = socket.watchEvent('event-1');

  stopWatching();

  expect(webSockets[0].sentMessages.at(-1).eventIds).toEqual(['event-1']);
});

it('backs off from 1 to at most 30 seconds', () => {
  const {webSockets} = connectSocket();

  const delays = Array.from({length: 10}, () => measureRetryDelay(webSockets));

  expect(delays[0]).toBeLessThanOrEqual(1_000);
  expect(delays[9]).toBeGreaterThanOrEqual(15_000);
  expect(delays[9]).toBeLessThanOrEqual(30_000);
});

it('resets the backoff after a successful connection', () => {
  const {webSockets} = connectSocket();
  Array.from({length: 5}, () => measureRetryDelay(webSockets));

  webSockets.at(-1).acceptConnection();

  expect(measureRetryDelay(webSockets)).toBeLessThanOrEqual(1_000);
});

it('replaces a connection that is not ready in time', () => {
  const {webSockets} = connectSocket();

  jest.advanceTimersByTime(16_000);

  expect(webSockets[0].close).toHaveBeenCalled();
  expect(webSockets).toHaveLength(2);
});

it('reports close code 4401 and does not retry', () => {
  const {webSockets, onTokenRejected} = connectSocket();

  webSockets[0].onclose({code: 4401});
  jest.advanceTimersByTime(60_000);

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
  expect(webSockets).toHaveLength(1);
});

it('does not reconnect after it is disconnected', () => {
  const {webSockets, disconnect} = connectSocket();

  disconnect();
  jest.advanceTimersByTime(60_000);

  expect(webSockets).toHaveLength(1);
});
