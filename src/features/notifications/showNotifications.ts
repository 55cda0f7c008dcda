import type {Notification, PushPayload} from '../../api/schema';
import {i18n} from '../../i18n';
import type {Notifier} from '../../services/types';
import type {AppThunk} from '../../state/rootReducer';
import {selectCurrentUser} from '../../state/sessionSlice';
import {getAccountCacheKey, readCachedValue, writeCachedValue} from '../../utils/cache';

// More than the one inbox page that a catch-up reads.
const MAX_REMEMBERED_COUNT = 100;

type History = {
  /** The newest sequence in the inbox when this device first read it. */
  baselineSequence?: number;
  shownSequences: number[];
};

// A push and the inbox refetch that it causes arrive together, so they share the history in turns.
let queue = Promise.resolve();

/** Shows what `selectPayloads` returns, except what is in the history, which it may change. */
function showOnce(selectPayloads: (history: History) => PushPayload[]): AppThunk {
  return (_dispatch, getState, {cache, notifier}) => {
    const user = selectCurrentUser(getState());
    if (!user) {
      return queue;
    }
    const cacheKey = getAccountCacheKey(`notificationHistory:${user.id}`);

    async function showNewPayloads() {
      const history = (await readCachedValue<History>(cache, cacheKey)) ?? {shownSequences: []};
      const payloads = selectPayloads(history).filter(
        ({sequence}) => !history.shownSequences.includes(sequence),
      );
      const sequences = [...history.shownSequences, ...payloads.map(({sequence}) => sequence)];
      history.shownSequences = sequences.slice(-MAX_REMEMBERED_COUNT);
      await writeCachedValue(cache, cacheKey, history);
      await showIfPermitted(notifier, payloads);
    }

    queue = queue.then(showNewPayloads).catch(error => {
      console.warn('Failed to show a notification', error);
    });
    return queue;
  };
}

async function showIfPermitted(notifier: Notifier, payloads: PushPayload[]) {
  if (payloads.length > 0 && (await notifier.getPermission()) === 'granted') {
    for (const payload of payloads) {
      await notifier.showNotification(payload);
    }
  }
}

function convertToPayload(item: Notification): PushPayload {
  const {id, sequence, kind, eventId, schoolId, title, isLastMinute} = item;
  const body = isLastMinute ? `${i18n.t('notifications:lastMinute')} · ${item.body}` : item.body;
  return {notificationId: id, sequence, kind, eventId, schoolId, title, body};
}

export function showPush(payload: PushPayload): AppThunk {
  return showOnce(() => [payload]);
}

/** Shows the unread `items` (newest first) that arrived after sign-in and that no push delivered. */
export function showMissedNotifications(items: Notification[]): AppThunk {
  return showOnce(history => {
    const baselineSequence = history.baselineSequence ?? items[0]?.sequence ?? 0;
    history.baselineSequence = baselineSequence;
    return items
      .filter(item => !item.readAt && item.sequence > baselineSequence)
      .map(convertToPayload)
      .reverse();
  });
}
