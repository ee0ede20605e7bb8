import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { PERSISTED } from './query/queryClient';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useRefetchAt } from './query/useRefetchAt';
import { useApi } from './runtime';

export interface RosterScope {
  /** Tonight when omitted. */
  date?: string;
  buildingId?: string;
  classId?: string;
}
export type RosterFilter = 'all' | 'needsAttention';

export interface RosterRow {
  room: Schema<'DormRosterRoom'>;
  entry: Schema<'DormRosterEntry'>;
}

export interface RosterData {
  night: Schema<'DormRoster'> | undefined;
  rows: RosterRow[];
}

export function useResidence(): UseQueryResult<Schema<'DormResidence'>> {
  const api = useApi();
  const query = useQuery({
    ...PERSISTED,
    queryKey: ['dorm', 'residence'],
    queryFn: () => getData(api.GET('/dorm/residence')),
  });
  const tonight = query.data?.tonight;
  useRefetchAt(query, tonight ? [tonight.opensAt, tonight.closesAt] : []);
  return query;
}

export function useOwnDormChecks(): PagedQuery<Schema<'DormOwnCheck'>> {
  const api = useApi();
  return usePagedQuery({
    isPersisted: true,
    queryKey: ['dorm', 'checks'],
    fetchPage: cursor => getData(api.GET('/dorm/checks', { params: { query: { cursor } } })),
  });
}

export function useDormReminders(enabled: boolean): UseQueryResult<Schema<'DormReminders'>> {
  const api = useApi();
  return useQuery({
    enabled,
    queryKey: ['dorm', 'reminders'],
    queryFn: () => getData(api.GET('/dorm/reminders')),
  });
}

export function useDormBuildings(): UseQueryResult<Schema<'DormBuildingList'>> {
  const api = useApi();
  return useQuery({ queryKey: ['dorm', 'buildings'], queryFn: () => getData(api.GET('/dorm/buildings')) });
}

function flattenRoster({ pages }: InfiniteData<Schema<'DormRoster'>>): RosterData {
  const rooms = pages.flatMap(page => page.items);
  return { night: pages[0], rows: rooms.flatMap(room => room.entries.map(entry => ({ room, entry }))) };
}

export function useRoster(
  scope: RosterScope,
  filter: RosterFilter,
  search: string,
): UseInfiniteQueryResult<RosterData> {
  const api = useApi();
  const scopeKey = JSON.stringify(scope);
  const rosterQuery = useInfiniteQuery({
    queryKey: ['dorm', 'roster', scopeKey, filter, search],
    queryFn: ({ pageParam }) => {
      const query = { ...scope, filter, search, cursor: pageParam || undefined };
      return getData(api.GET('/dorm/roster', { params: { query } }));
    },
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: flattenRoster,
    // The totals stay while a search or filter loads, but another building's or night's never do.
    placeholderData: (data, previousQuery) => (previousQuery?.queryKey[2] === scopeKey ? data : undefined),
  });
  const night = rosterQuery.data?.night;
  useRefetchAt(rosterQuery, night ? [night.markingOpensAt, night.opensAt, night.closesAt] : []);
  return rosterQuery;
}

export function useMarkResidents(): ApiMutation<RequestBody<'markDormResidents'>, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.POST('/dorm/marks', { body })),
    invalidates: ['dorm'],
  });
}
