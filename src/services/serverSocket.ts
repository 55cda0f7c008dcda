import type {SocketClientMessage, SocketServerMessage} from '../api/schema';
import {API_BASE_PATH} from '../api/urls';
import {createEmitter} from './emitter';
import type {ServerSocket} from './types';

const CLOSE_CODE_UNAUTHENTICATED = 4401;
const MAX_WATCHED_EVENT_COUNT = 50;
const READY_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The jitter keeps clients from reconnecting together after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

function sendMessage(webSocket: WebSocket, message: SocketClientMessage) {
  webSocket.send(JSON.stringify(message));
}

export function createServerSocket(
  serverUrl: string,
  openWebSocket = (url: string) => new WebSocket(url),
): ServerSocket {
  const url = `${serverUrl.replace(/^http/, 'ws')}${API_BASE_PATH}/socket`;
  const messages = createEmitter<SocketServerMessage>();
  // An id appears once for each screen that watches it.
  const watchedEventIds: string[] = [];
  let webSocket: WebSocket | undefined;
  let isReady = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout>;

  function sendSubscription() {
    if (webSocket && isReady) {
      const eventIds = [...new Set(watchedEventIds.slice(-MAX_WATCHED_EVENT_COUNT))];
      sendMessage(webSocket, {type: 'subscribe', eventIds});
    }
  }

  function disconnect() {
    clearTimeout(timer);
    if (webSocket) {
      webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
      webSocket.close();
    }
    webSocket = undefined;
    isReady = false;
  }

  function openConnection(token: string | null, onTokenRejected: () => void) {
    function scheduleRetry() {
      disconnect();
      timer = setTimeout(
        () => openConnection(token, onTokenRejected),
        getRetryDelayMs(failureCount),
      );
      failureCount += 1;
    }

    const connection = openWebSocket(url);
    webSocket = connection;
    timer = setTimeout(scheduleRetry, READY_TIMEOUT_MS);

    connection.onopen = () => sendMessage(connection, {type: 'hello', token: token ?? undefined});
    connection.onmessage = ({data}) => {
      const message: SocketServerMessage = JSON.parse(data);
      if (message.type === 'ready') {
        clearTimeout(timer);
        isReady = true;
        failureCount = 0;
        sendSubscription();
      }
      messages.emit(message);
    };
    connection.onclose = ({code}) => {
      if (code === CLOSE_CODE_UNAUTHENTICATED) {
        disconnect();
        onTokenRejected();
      } else {
        scheduleRetry();
      }
    };
  }

  return {
    connect(token, onTokenRejected) {
      disconnect();
      failureCount = 0;
      openConnection(token, onTokenRejected);
      return disconnect;
    },
    watchEvent(eventId) {
      watchedEventIds.push(eventId);
      sendSubscription();
      return () => {
        watchedEventIds.splice(watchedEventIds.lastIndexOf(eventId), 1);
        sendSubscription();
      };
    },
    onMessage: messages.subscribe,
  };
}
