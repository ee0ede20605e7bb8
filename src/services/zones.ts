import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '../types/api';
import { getData } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { useApi } from './runtime';

type Zone = Schema<'Zone'>;

export function useZones(): UseQueryResult<Zone[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'zones'],
    queryFn: async () => (await getData(api.GET('/zones'))).items,
  });
}

/** Without `id`, adds a zone. */
export function useSaveZone(id?: string): ApiMutation<Schema<'ZoneInput'>, Zone> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body =>
      id
        ? getData(api.PUT('/zones/{id}', { params: { path: { id } }, body }))
        : getData(api.POST('/zones', { body })),
    invalidates: ['admin', 'terminals'],
  });
}

export function useDeleteZone(): ApiMutation<string, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: id => getData(api.DELETE('/zones/{id}', { params: { path: { id } } })),
    invalidates: ['admin'],
  });
}
