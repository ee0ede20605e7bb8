import type { KeyValueStorage } from '../../device/storage';
import type { Schema } from '../../types/api';
import type { Runtime } from '../runtime';
import { getNotificationText } from './content';

type Notification = Schema<'Notification'>;

const HISTORY_KEY = 'presentedNotifications';
const MAX_HISTORY_LENGTH = 500;

interface PresentationHistory {
  /** Oldest first. */
  ids: string[];
  /** Catch-up ignores notifications from before this ISO timestamp. */
  caughtUpFrom: string;
}

/** The socket, a resume and a background task can deliver one notification at once, so they take turns. */
let queueTail: Promise<unknown> = Promise.resolve();

function updateHistory(
  storage: KeyValueStorage,
  operation: (history: PresentationHistory) => Promise<PresentationHistory>,
): Promise<void> {
  const result = queueTail.then(async () => {
    const stored = await storage.getItem(HISTORY_KEY);
    const history = await operation(stored ? JSON.parse(stored) : { ids: [], caughtUpFrom: '' });
    await storage.setItem(HISTORY_KEY, JSON.stringify(history));
  });
  // The caller receives a failure through `result`; the queue continues.
  queueTail = result.catch(() => null);
  return result;
}

/** The notifications of one chat share an id, so that the newest replaces the others in the notification tray. */
function getDisplayId({ id, kind, subjectId }: Notification): string {
  return kind === 'messageReceived' ? `chat:${subjectId}` : id;
}

/** Returns false when the phone failed to display it, so that the next catch-up tries again. */
async function displayNotification({ device, store }: Runtime, notification: Notification): Promise<boolean> {
  const { session, preferences } = store.getState();
  const isMuted = !notification.urgent && preferences.mutedCategories.includes(notification.category);
  if (isMuted || !session.account) return true;
  const { status } = await device.notifications.display({
    id: getDisplayId(notification),
    channelId: notification.category,
    ...getNotificationText(notification),
    data: { notification: JSON.stringify(notification) },
  });
  return status !== 'failed';
}

/** Displays the notifications that are not in `presentedIds`, and returns the updated ids. */
async function displayNew(
  runtime: Runtime,
  notifications: Notification[],
  presentedIds: string[],
): Promise<string[]> {
  const ids = new Set(presentedIds);
  for (const notification of notifications) {
    // Deleting and adding moves a repeated id to the end, where trimming keeps it.
    const wasPresented = ids.delete(notification.id);
    if (wasPresented || (await displayNotification(runtime, notification))) ids.add(notification.id);
  }
  return [...ids].slice(-MAX_HISTORY_LENGTH);
}

/** Displays a notification from the socket, unless this installation has already presented it. */
export function presentNotification(runtime: Runtime, notification: Notification): Promise<void> {
  return updateHistory(runtime.device.keyValueStorage, async history => ({
    ...history,
    ids: await displayNew(runtime, [notification], history.ids),
  }));
}

/**
 * Displays the result of a catch-up, oldest first. The server sends only the newest unread notifications;
 * `caughtUpFrom` keeps older ones from appearing later, as the user reads the newer ones.
 */
export function presentMissedNotifications(runtime: Runtime, notifications: Notification[]): Promise<void> {
  return updateHistory(runtime.device.keyValueStorage, async ({ ids, caughtUpFrom }) => {
    const missed = notifications.filter(({ createdAt }) => createdAt >= caughtUpFrom);
    return {
      ids: await displayNew(runtime, missed, ids),
      caughtUpFrom: missed[0]?.createdAt ?? caughtUpFrom,
    };
  });
}
