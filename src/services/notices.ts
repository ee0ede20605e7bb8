import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { selectIsOnline, useAppSelector } from '../store';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { PERSISTED } from './query/queryClient';
import { invalidateTopics } from './query/topics';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

export function useReceivedNotices(search: string): PagedQuery<Schema<'ReceivedNotice'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['notices', 'received', search],
    isPersisted: search === '',
    fetchPage: cursor => getData(api.GET('/notices', { params: { query: { cursor, search } } })),
  });
}

export function useSentNotices(search: string): PagedQuery<Schema<'SentNotice'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['notices', 'sent', search],
    isPersisted: search === '',
    fetchPage: cursor => getData(api.GET('/notices/sent', { params: { query: { cursor, search } } })),
  });
}

export function useNotice(id: string): UseQueryResult<Schema<'Notice'>> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: ['notices', 'detail', id],
    queryFn: () => getData(api.GET('/notices/{id}', { params: { path: { id } } })),
  });
}

/** Marks an open notice as read. The user did not ask for this write, so offline it waits without a toast. */
export function useNoticeReadReceipt(notice: Schema<'Notice'> | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useAppSelector(selectIsOnline);
  const { mutate } = useMutation({
    mutationFn: (id: string) => getData(api.POST('/notices/{id}/read', { params: { path: { id } } })),
    onSuccess: () => invalidateTopics(queryClient, ['notices']),
  });
  const unreadNoticeId = notice?.isRead === false ? notice.id : undefined;
  useEffect(() => {
    if (unreadNoticeId && isOnline) mutate(unreadNoticeId);
  }, [unreadNoticeId, isOnline, mutate]);
}

export function useUnreadRecipients(id: string): PagedQuery<Schema<'UserSummary'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['notices', 'unreadRecipients', id],
    fetchPage: cursor =>
      getData(api.GET('/notices/{id}/unread-recipients', { params: { path: { id }, query: { cursor } } })),
  });
}

export function useComposeOptions(): UseQueryResult<Schema<'NoticeComposeOptions'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['notices', 'composeOptions'],
    queryFn: () => getData(api.GET('/notices/compose-options')),
  });
}

export function useCountRecipients(): ApiMutation<Schema<'NoticeAudience'>, { recipientCount: number }> {
  const api = useApi();
  return useApiMutation({ mutationFn: body => getData(api.POST('/notices/recipient-count', { body })) });
}

export function usePublishNotice(): ApiMutation<RequestBody<'publishNotice'>, Schema<'Notice'>> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (notice, idempotencyKey) =>
      getData(api.POST('/notices', { body: { ...notice, idempotencyKey } })),
    invalidates: ['notices'],
  });
}

export function useRemindUnreadRecipients(id: string): ApiMutation<void, { recipientCount: number }> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/notices/{id}/remind', { params: { path: { id } } })),
    invalidates: ['notices'],
  });
}

export function useWithdrawNotice(id: string): ApiMutation<void, Schema<'Notice'>> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/notices/{id}/withdraw', { params: { path: { id } } })),
    invalidates: ['notices'],
  });
}
