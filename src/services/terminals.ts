import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '../types/api';
import { getData } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

export const TERMINAL_FILTERS = ['active', 'offline', 'retired'] as const;
export type TerminalFilter = (typeof TERMINAL_FILTERS)[number];

type TerminalDetail = Schema<'TerminalDetail'>;
type TerminalInput = Schema<'TerminalInput'>;
type TerminalCredentials = Schema<'TerminalCredentials'>;

export function useTerminals(filter: TerminalFilter, search: string): PagedQuery<Schema<'Terminal'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['terminals', 'list', filter, search],
    fetchPage: cursor => getData(api.GET('/terminals', { params: { query: { filter, search, cursor } } })),
  });
}

export function useTerminalCounts(): UseQueryResult<{ activeCount: number; onlineCount: number }> {
  const api = useApi();
  return useQuery({
    queryKey: ['terminals', 'counts'],
    queryFn: () => getData(api.GET('/terminals', { params: { query: { limit: 1 } } })),
  });
}

export function useTerminal(id: string): UseQueryResult<TerminalDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['terminals', 'detail', id],
    queryFn: () => getData(api.GET('/terminals/{id}', { params: { path: { id } } })),
  });
}

export function useTerminalOptions(): UseQueryResult<Schema<'TerminalOptions'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['terminals', 'options'],
    queryFn: () => getData(api.GET('/terminals/options')),
    staleTime: 0,
  });
}

export function useRegisterTerminal(): ApiMutation<TerminalInput, TerminalCredentials> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.POST('/terminals', { body })),
    invalidates: ['terminals'],
  });
}

export function useUpdateTerminal(id: string): ApiMutation<TerminalInput, TerminalDetail> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.PUT('/terminals/{id}', { params: { path: { id } }, body })),
    invalidates: ['terminals'],
  });
}

export function useRotateKey(id: string): ApiMutation<void, TerminalCredentials> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/terminals/{id}/rotate-key', { params: { path: { id } } })),
    invalidates: ['terminals'],
  });
}

export function useIssuePairingCode(id: string): ApiMutation<void, Schema<'TerminalPairingCode'>> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/terminals/{id}/pairing-code', { params: { path: { id } } })),
    invalidates: ['terminals'],
  });
}

export function useRetireTerminal(id: string): ApiMutation<void, TerminalDetail> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/terminals/{id}/retire', { params: { path: { id } } })),
    invalidates: ['terminals'],
  });
}
