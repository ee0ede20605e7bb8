import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { Schema } from '../types/api';
import { getData } from './api/errors';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

/**
 * The server logs every lookup, so one is sent once per mount. A static query ignores focus, reconnection
 * and invalidation, and a key from `useId` with `gcTime: 0` keeps the result from outliving its screen.
 */
function useSingleLookup<Result>(sendLookup: () => Promise<Result>): UseQueryResult<Result> {
  return useQuery({ queryKey: ['lookup', useId()], queryFn: sendLookup, staleTime: 'static', gcTime: 0 });
}

export function useLookup(body: Schema<'LookupRequest'>): UseQueryResult<Schema<'LookupResult'>> {
  const api = useApi();
  return useSingleLookup(() => getData(api.POST('/locate/lookups', { body })));
}

export function useOwnLocation(): UseQueryResult<Schema<'OwnLocation'>> {
  const api = useApi();
  return useSingleLookup(() => getData(api.POST('/locate/own-lookups')));
}

export function useLocatableStudents(search: string): PagedQuery<Schema<'UserSummary'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['locate', 'students', search],
    fetchPage: cursor => getData(api.GET('/locate/students', { params: { query: { search, cursor } } })),
  });
}

export function useLocateLookups(): PagedQuery<Schema<'LocateLookup'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['locate', 'lookups'],
    fetchPage: cursor => getData(api.GET('/me/locate-lookups', { params: { query: { cursor } } })),
  });
}
