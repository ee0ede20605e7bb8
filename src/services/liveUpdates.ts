import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '../device/device';
import type { Schema } from '../types/api';
import type { TokenManager } from './api/tokenManager';
import { createInvalidationScheduler } from './query/invalidationScheduler';

const RETRY_DELAY_MS = 3000;

type NotificationHandler = (notification: Schema<'Notification'>) => void;

export interface LiveUpdates {
  /** Opens or closes the socket. */
  setEnabled(isEnabled: boolean): void;
  /** Each returns its unsubscribe function. */
  onNotification(handler: NotificationHandler): () => void;
  onConnect(handler: () => void): () => void;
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

  socket.on('changed', ({ topic }: Schema<'SocketEvents'>['changed'], delivery: Schema<'EventDelivery'>) =>
    invalidations.schedule(topic, delivery.spreadMs),
  );
  socket.on('notification', (_notification, delivery: Schema<'EventDelivery'>) =>
    invalidations.schedule('notifications', delivery.spreadMs),
  );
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
