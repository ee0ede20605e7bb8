import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { useApi } from './runtime';

type AdminRoom = Schema<'AdminRoom'>;

export function useAdminRooms(): UseQueryResult<{ items: AdminRoom[]; maxCapacity: number }> {
  const api = useApi();
  return useQuery({ queryKey: ['rooms', 'admin'], queryFn: () => getData(api.GET('/rooms')) });
}

export function useAffectedRoomBookings(id: string): UseQueryResult<Schema<'AffectedBookings'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['rooms', 'affectedBookings', id],
    queryFn: () => getData(api.GET('/rooms/{id}/affected-bookings', { params: { path: { id } } })),
    gcTime: 0,
  });
}

/** Creates a room when `id` is undefined. */
export function useSaveRoom(id: string | undefined): ApiMutation<Schema<'RoomInput'>, AdminRoom> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body =>
      getData(id ? api.PUT('/rooms/{id}', { params: { path: { id } }, body }) : api.POST('/rooms', { body })),
    invalidates: ['bookings', 'admin'],
  });
}

export function useCloseRoom(id: string): ApiMutation<RequestBody<'closeRoom'>, AdminRoom> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.POST('/rooms/{id}/close', { params: { path: { id } }, body })),
    invalidates: ['bookings', 'approvals'],
  });
}

export function useOpenRoom(id: string): ApiMutation<void, AdminRoom> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/rooms/{id}/open', { params: { path: { id } } })),
    invalidates: ['rooms'],
  });
}
