import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import type { PermissionStatus } from '../device/permission';
import type { Schema } from '../types/api';
import { useAccount } from './account';
import { ApiError, getData, NetworkError } from './api/errors';
import { createPushGateway } from './push/gateway';
import { invalidateTopics } from './query/topics';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi, useRuntime } from './runtime';

export type InboxFilter = 'all' | 'unread';

/** For a request that the user did not make and that a later event repeats. A failed request is expected. */
export function runInBackground(request: Promise<unknown>): void {
  request.catch(error => {
    if (!(error instanceof NetworkError || error instanceof ApiError))
      console.warn('Background request failed', error);
  });
}

/** Not persisted: a notification can be about another user's safety alert. */
export function useInbox(filter: InboxFilter): PagedQuery<Schema<'InboxItem'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['notifications', 'inbox', filter],
    fetchPage: cursor => getData(api.GET('/notifications', { params: { query: { filter, cursor } } })),
  });
}

/** Undefined until the server has answered. */
export function useUnreadNotificationCount(): number | undefined {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: () => getData(api.GET('/notifications/unread-count')),
  });
  return data?.unreadCount;
}

/** Opening a notification works offline too, so this write shows neither a toast nor a failure. */
export function useMarkNotificationRead(): (notificationId: string) => void {
  const { api, queryClient } = useRuntime();
  return useCallback(
    id => {
      const request = getData(api.POST('/notifications/{id}/read', { params: { path: { id } } }));
      runInBackground(request.then(() => invalidateTopics(queryClient, ['notifications'])));
    },
    [api, queryClient],
  );
}

export function useMarkAllNotificationsRead(): ApiMutation<void, unknown> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/notifications/read-all')),
    invalidates: ['notifications'],
  });
}

export function useSendTestNotification(): ApiMutation<void, void> {
  const runtime = useRuntime();
  const { user } = useAccount();
  return useApiMutation({
    mutationFn: () => createPushGateway(runtime).send(user.id, { kind: 'test' }),
    invalidates: ['notifications'],
  });
}

interface NotificationPermission {
  /** Undefined until it is known. */
  status: PermissionStatus | undefined;
  /** Shows the system dialog or, once that was refused, the app's page in Settings. */
  enableNotifications(): Promise<void>;
}

/** Reads the status again when the user returns from Settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications, links } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();
  useEffect(() => {
    const readStatus = (): void => void notifications.permission.getStatus().then(setStatus);
    readStatus();
    const subscription = AppState.addEventListener('change', readStatus);
    return () => subscription.remove();
  }, [notifications]);

  async function enableNotifications(): Promise<void> {
    if (status === 'undetermined') setStatus(await notifications.permission.request());
    else await links.openSettings();
  }
  return { status, enableNotifications };
}
