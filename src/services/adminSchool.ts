import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

/** Calendar dates, both inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function useUpdateSchool(): ApiMutation<RequestBody<'updateSchool'>, Schema<'School'>> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.PUT('/admin/school', { body })),
    invalidates: ['account', 'admin'],
  });
}

export function useClosures(): UseQueryResult<Schema<'Closure'>[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'closures'],
    queryFn: async () => (await getData(api.GET('/admin/closures'))).items,
  });
}

/** Never served from the cache, because the administrator confirms a cancellation on its basis. */
export function useClosurePreview({
  startDate,
  endDate,
}: DateRange): UseQueryResult<Schema<'AffectedBookings'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['bookings', 'closurePreview', startDate, endDate],
    queryFn: () =>
      getData(api.GET('/admin/closures/affected-bookings', { params: { query: { startDate, endDate } } })),
    gcTime: 0,
  });
}

export function useCreateClosure(): ApiMutation<RequestBody<'createClosure'>, Schema<'Closure'>> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.POST('/admin/closures', { body })),
    invalidates: ['admin', 'bookings'],
  });
}

export function useDeleteClosure(id: string): ApiMutation<void, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.DELETE('/admin/closures/{id}', { params: { path: { id } } })),
    invalidates: ['admin', 'rooms'],
  });
}

export function useAuditEntries(
  filter: Partial<DateRange> & { search: string; action?: Schema<'AuditAction'> },
): PagedQuery<Schema<'AuditEntry'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['admin', 'audit', filter],
    fetchPage: cursor =>
      getData(api.GET('/admin/audit-entries', { params: { query: { ...filter, cursor } } })),
  });
}
