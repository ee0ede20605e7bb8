import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '../types/api';
import { getData } from './api/errors';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

export interface UserFilter {
  search?: string;
  role?: Schema<'Role'>;
  classId?: string;
}

/** Active users: all of them for an administrator, their own students for a teacher. */
export function useUsers(filter: UserFilter): PagedQuery<Schema<'UserSummary'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['admin', 'activeUsers', filter],
    fetchPage: cursor => getData(api.GET('/users', { params: { query: { ...filter, cursor } } })),
  });
}

/** The user's own classes, or every class for an administrator. */
export function useClasses(): UseQueryResult<Schema<'ClassSummary'>[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'classes'],
    queryFn: async () => (await getData(api.GET('/classes'))).items,
  });
}
