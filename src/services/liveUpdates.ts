import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '../device/device';
import type { Schema } from '../types/api';
import type { TokenManager } from './api/tokenManager';
import { invalidateTopics, type Topic } from './query/topics';

const RETRY_DELAY_MS = 3000;
const COALESCE_DELAY_MS = 50;
/** A change to these can reach a whole school at once, so phones spread their refetches over an interval. */
const BROADCAST_TOPICS: Topic[] = ['notices', 'notifications', 'rooms'];
const BROADCAST_SPREAD_MS = 3000;

type NotificationHandler = (notification: Schema<'Notification'>) => void;

export interface LiveUpdates {
  /** Opens or closes the socket. */
  setEnabled(isEnabled: boolean): void;
  /** Each returns its unsubscribe function. */
  onNotification(handler: NotificationHandler): () => void;
  onConnect(handler: () => void): () => void;
}

function createInvalidationScheduler(queryClient: QueryClient) {
  const timers = new Map<Topic, ReturnType<typeof setTimeout>>();
  return {
    schedule(topic: Topic): void {
      if (timers.has(topic)) return;
      const delayMs = BROADCAST_TOPICS.includes(topic)
        ? Math.random() * BROADCAST_SPREAD_MS
        : COALESCE_DELAY_MS;
      const invalidateTopic = (): void => {
        timers.delete(topic);
        void invalidateTopics(queryClient, [topic]);
      };
      timers.set(topic, setTimeout(invalidateTopic, delayMs));
    },
    cancelAll(): void {
      timers.forEach(timer => clearTimeout(timer));
      timers.clear();
    },
  };
}

export function createLiveUpdates(
  device: Device,
  tokens: TokenManager,
  queryClient: QueryClient,
): LiveUpdates {
  const invalidations = createInvalidationScheduler(queryClient);
  let isEnabled = false;
  let hasConnected = false;
  let presentedToken: string | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = device.createSocket(device.apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: sendCredentials => {
      presentedToken = tokens.getAccessToken();
      sendCredentials({ accessToken: presentedToken });
    },
  });
  const openSocket = (): void => {
    if (isEnabled) socket.connect();
  };
  const scheduleRetry = (): void => {
    if (isEnabled) retryTimer = setTimeout(openSocket, RETRY_DELAY_MS);
  };

  socket.on('changed', ({ topic }: Schema<'SocketEvents'>['changed']) => invalidations.schedule(topic));
  socket.on('notification', () => invalidations.schedule('notifications'));
  socket.on('connect', () => {
    // Events are not replayed, so anything may have changed while the socket was closed.
    if (hasConnected) void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    hasConnected = true;
  });
  // socket.io reconnects by itself, except after the server closes or refuses the connection.
  socket.on('disconnect', reason => reason === 'io server disconnect' && openSocket());
  socket.on('connect_error', error => {
    if (error.message === 'UNAUTHENTICATED')
      tokens.refreshTokens(presentedToken).then(openSocket, scheduleRetry);
    else if (!socket.active) scheduleRetry();
  });

  return {
    setEnabled(nextIsEnabled) {
      if (nextIsEnabled === isEnabled) return;
      isEnabled = nextIsEnabled;
      if (retryTimer) clearTimeout(retryTimer);
      invalidations.cancelAll();
      if (isEnabled) socket.connect();
      else socket.disconnect();
    },
    onNotification(handler) {
      socket.on('notification', handler);
      return () => socket.off('notification', handler);
    },
    onConnect(handler) {
      socket.on('connect', handler);
      return () => socket.off('connect', handler);
    },
  };
}
