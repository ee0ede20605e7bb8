import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { selectIsOnline, useAppDispatch, useAppSelector } from '../store';
import { addOutgoingMessage, removeOutgoingMessage, type OutgoingMessage } from '../store/slices/draftsSlice';
import type { Schema } from '../types/api';
import { useFormatters } from '../utils/useFormatters';
import { getData } from './api/errors';
import { PERSISTED } from './query/queryClient';
import { invalidateTopics } from './query/topics';
import { useOnlineGuard } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

const SEND_MUTATION_KEY = ['messages', 'send'];

export function useThreads(): PagedQuery<Schema<'ThreadSummary'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['messages', 'threads'],
    isPersisted: true,
    fetchPage: cursor => getData(api.GET('/messages/threads', { params: { query: { cursor } } })),
  });
}

export function useContacts(search: string): PagedQuery<Schema<'UserSummary'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['messages', 'contacts', search],
    fetchPage: cursor => getData(api.GET('/messages/contacts', { params: { query: { cursor, search } } })),
  });
}

export function useThread(userId: string): UseQueryResult<Schema<'Thread'>> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: ['messages', 'thread', userId],
    queryFn: () => getData(api.GET('/messages/threads/{userId}', { params: { path: { userId } } })),
  });
}

export function useMessages(userId: string): PagedQuery<Schema<'Message'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['messages', 'history', userId],
    isPersisted: true,
    fetchPage: cursor =>
      getData(
        api.GET('/messages/threads/{userId}/messages', { params: { path: { userId }, query: { cursor } } }),
      ),
  });
}

/** Marks the messages from `userId` as read up to `lastMessageId`. Offline, it waits without a toast. */
export function useMessageReadReceipt(userId: string, lastMessageId: string | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useAppSelector(selectIsOnline);
  const { mutate } = useMutation({
    mutationFn: (body: { lastMessageId: string }) =>
      getData(api.POST('/messages/threads/{userId}/read', { params: { path: { userId } }, body })),
    onSuccess: () => invalidateTopics(queryClient, ['messages']),
  });
  useEffect(() => {
    if (lastMessageId && isOnline) mutate({ lastMessageId });
  }, [lastMessageId, isOnline, mutate]);
}

export interface Outbox {
  /** Newest first. A message that is not being sent has failed. */
  messages: (OutgoingMessage & { isSending: boolean })[];
  /** Why the most recent attempt failed. */
  error: Error | null;
  send(text: string): void;
  retry(clientId: string): void;
  remove(clientId: string): void;
}

/**
 * The messages to `recipientId` that `history` does not contain yet. It replaces `useApiMutation`, because several
 * messages can be pending at once and each keeps its client id, the idempotency key, across restarts.
 */
export function useOutbox(recipientId: string, history: Schema<'Message'>[] = []): Outbox {
  const api = useApi();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { getNow } = useFormatters();
  const checkOnline = useOnlineGuard(t('messages.offline'));
  const storedMessages = useAppSelector(state => state.drafts.outgoingMessages);

  const { mutate, error, reset } = useMutation({
    mutationKey: SEND_MUTATION_KEY,
    // Mutations that share a scope run in order.
    scope: { id: recipientId },
    mutationFn: ({ clientId, text }: OutgoingMessage) =>
      getData(api.POST('/messages', { body: { idempotencyKey: clientId, recipientId, text } })),
    // The mutation stays pending until the history has been refetched, so the bubble never disappears.
    onSuccess: async (_message, { clientId }) => {
      await invalidateTopics(queryClient, ['messages']);
      dispatch(removeOutgoingMessage(clientId));
    },
  });
  const sendingIds = useMutationState({
    filters: { mutationKey: SEND_MUTATION_KEY, status: 'pending' },
    select: mutation => (mutation.state.variables as OutgoingMessage).clientId,
  });

  // The history can contain a message whose response was lost.
  const isDelivered = ({ clientId }: OutgoingMessage): boolean =>
    history.some(message => message.clientId === clientId);
  const deliveredId = storedMessages.find(isDelivered)?.clientId;
  useEffect(() => {
    if (deliveredId) dispatch(removeOutgoingMessage(deliveredId));
  }, [deliveredId, dispatch]);

  const messages = storedMessages
    .filter(message => message.recipientId === recipientId && !isDelivered(message))
    .map(message => ({ ...message, isSending: sendingIds.includes(message.clientId) }));

  return {
    messages,
    error,
    send(text) {
      if (!checkOnline()) return;
      const message = { clientId: uuid.v4(), recipientId, text, createdAt: getNow() };
      dispatch(addOutgoingMessage(message));
      mutate(message);
    },
    retry(clientId) {
      const failedMessage = messages.find(message => message.clientId === clientId && !message.isSending);
      if (failedMessage && checkOnline()) mutate(failedMessage);
    },
    remove(clientId) {
      reset();
      dispatch(removeOutgoingMessage(clientId));
    },
  };
}
