import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { PERSISTED } from './query/queryClient';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

export function useHealthToday(): UseQueryResult<Schema<'HealthToday'>> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: ['health', 'today'],
    queryFn: () => getData(api.GET('/health/today')),
  });
}

export function useHealthHistory(): PagedQuery<Schema<'HealthCheckIn'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['health', 'history'],
    isPersisted: true,
    fetchPage: cursor => getData(api.GET('/health', { params: { query: { cursor } } })),
  });
}

export function useSubmitHealthCheckIn(): ApiMutation<
  RequestBody<'submitHealthCheckIn'>,
  Schema<'HealthCheckIn'>
> {
  const api = useApi();
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: body => getData(api.POST('/health', { body })),
    invalidates: ['health'],
    offlineMessage: t('health.offline'),
  });
}

export function useHealthOverview(date: string): UseQueryResult<Schema<'HealthOverview'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['health', 'overview', date],
    queryFn: () => getData(api.GET('/health/classes', { params: { query: { date } } })),
  });
}

export function useClassHealth(id: string, date: string): UseQueryResult<Schema<'ClassHealth'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['health', 'class', id, date],
    queryFn: () => getData(api.GET('/health/classes/{id}', { params: { path: { id }, query: { date } } })),
  });
}

export function useRemindClass(id: string): ApiMutation<void, { recipientCount: number }> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/health/classes/{id}/remind', { params: { path: { id } } })),
    invalidates: ['health'],
  });
}
