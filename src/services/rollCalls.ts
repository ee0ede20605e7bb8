import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { runInBackground } from './notifications';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

export type RollCall = Schema<'RollCall'>;
export type ActiveRollCall = Schema<'ActiveRollCall'>;
export type RollCallEntry = Schema<'RollCallEntry'>;

export interface EntryFilter {
  status?: RollCallEntry['status'];
  className?: string;
  search?: string;
}

export function useRollCalls(): PagedQuery<RollCall> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['rollCalls', 'list'],
    fetchPage: cursor => getData(api.GET('/roll-calls', { params: { query: { cursor } } })),
  });
}

export function useActiveRollCalls(): UseQueryResult<ActiveRollCall[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['rollCalls', 'active'],
    queryFn: async () => (await getData(api.GET('/roll-calls/active'))).items,
    // A prompt must not wait for the cache to become stale when the app resumes.
    refetchOnWindowFocus: 'always',
  });
}

export function useRollCallOptions(): UseQueryResult<Schema<'RollCallOptions'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['rollCalls', 'options'],
    queryFn: () => getData(api.GET('/roll-calls/options')),
  });
}

export function useRollCallReport(id: string): UseQueryResult<Schema<'RollCallReport'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['rollCalls', 'report', id],
    queryFn: () => getData(api.GET('/roll-calls/{id}', { params: { path: { id } } })),
  });
}

export function useRollCallEntries(id: string, filter: EntryFilter): PagedQuery<RollCallEntry> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['rollCalls', 'entries', id, filter],
    fetchPage: cursor =>
      getData(
        api.GET('/roll-calls/{id}/entries', { params: { path: { id }, query: { ...filter, cursor } } }),
      ),
  });
}

export function useStartRollCall(): ApiMutation<RequestBody<'startRollCall'>, RollCall> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (input, idempotencyKey) =>
      getData(api.POST('/roll-calls', { body: { ...input, idempotencyKey } })),
    invalidates: ['rollCalls'],
  });
}

export function useEndRollCall(id: string): ApiMutation<void, RollCall> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/roll-calls/{id}/end', { params: { path: { id } } })),
    invalidates: ['rollCalls'],
  });
}

export type EntryMark = RequestBody<'markRollCallEntry'> & { userId: string };

export function useMarkEntry(id: string): ApiMutation<EntryMark, RollCallEntry> {
  const api = useApi();
  return useApiMutation({
    mutationFn: ({ userId, ...body }) =>
      getData(api.PUT('/roll-calls/{id}/entries/{userId}', { params: { path: { id, userId } }, body })),
    invalidates: ['rollCalls'],
  });
}

/** `onAccepted` runs even when the live update has already unmounted the prompt. */
export function useAnswerRollCall(
  id: string,
  answer: Schema<'RollCallAnswer'>,
  onAccepted: () => void,
): ApiMutation<void, void> {
  const api = useApi();
  return useApiMutation({
    async mutationFn() {
      await getData(api.POST('/roll-calls/{id}/answer', { params: { path: { id } }, body: { answer } }));
      onAccepted();
    },
    invalidates: ['rollCalls', 'helpRequests', 'notifications'],
  });
}

/** Covers a student who signed in after the roll call started, and so received no notification. */
export function useRollCallReceipt({ id, ownEntry }: ActiveRollCall): void {
  const api = useApi();
  const isReceived = ownEntry?.isReceived;
  useEffect(() => {
    if (!isReceived) runInBackground(api.POST('/roll-calls/{id}/receipt', { params: { path: { id } } }));
  }, [api, id, isReceived]);
}
