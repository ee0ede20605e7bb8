import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { useApi } from './runtime';

export function useChangePassword(): ApiMutation<RequestBody<'changePassword'>, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.PUT('/me/password', { body })),
    invalidates: ['account'],
  });
}

export function useDeviceSessions(): UseQueryResult<Schema<'DeviceSession'>[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['account', 'sessions'],
    queryFn: async () => (await getData(api.GET('/me/sessions'))).items,
  });
}

export function useRevokeDeviceSession(id: string): ApiMutation<void, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.DELETE('/me/sessions/{id}', { params: { path: { id } } })),
    invalidates: ['account'],
  });
}
