import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

export type Alert = Schema<'Alert'>;

export function useAlerts(status: Alert['status']): PagedQuery<Alert> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['alerts', 'list', status],
    fetchPage: cursor => getData(api.GET('/alerts', { params: { query: { status, cursor } } })),
  });
}

export function useAlertSummary(): UseQueryResult<Schema<'AlertSummary'>> {
  const api = useApi();
  return useQuery({ queryKey: ['alerts', 'summary'], queryFn: () => getData(api.GET('/alerts/summary')) });
}

export function useAlert(id: string): UseQueryResult<Alert> {
  const api = useApi();
  return useQuery({
    queryKey: ['alerts', 'detail', id],
    queryFn: () => getData(api.GET('/alerts/{id}', { params: { path: { id } } })),
  });
}

export function useAcknowledgeAlert(id: string): ApiMutation<void, Alert> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/alerts/{id}/acknowledge', { params: { path: { id } } })),
    invalidates: ['alerts', 'notifications'],
  });
}

export function useResolveAlert(id: string): ApiMutation<RequestBody<'resolveAlert'>, Alert> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.POST('/alerts/{id}/resolve', { params: { path: { id } }, body })),
    invalidates: ['alerts', 'notifications'],
  });
}
