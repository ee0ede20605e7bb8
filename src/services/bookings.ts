import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { PERSISTED } from './query/queryClient';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

type Booking = Schema<'Booking'>;

export function useAvailability(
  kind: Schema<'RoomKind'>,
  date: string,
): UseQueryResult<Schema<'Availability'>> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: ['rooms', 'availability', kind, date],
    queryFn: () => getData(api.GET('/rooms/availability', { params: { query: { kind, date } } })),
  });
}

export function useBookings(period: 'upcoming' | 'past'): PagedQuery<Booking> {
  const api = useApi();
  return usePagedQuery({
    isPersisted: true,
    queryKey: ['bookings', 'list', period],
    fetchPage: cursor => getData(api.GET('/bookings', { params: { query: { period, cursor } } })),
  });
}

export function useBooking(id: string): UseQueryResult<Booking> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: ['bookings', 'detail', id],
    queryFn: () => getData(api.GET('/bookings/{id}', { params: { path: { id } } })),
  });
}

export function useCreateBooking(): ApiMutation<RequestBody<'createBooking'>, Booking> {
  const api = useApi();
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request, idempotencyKey) =>
      getData(api.POST('/bookings', { body: { ...request, idempotencyKey } })),
    invalidates: ['bookings'],
    offlineMessage: t('bookings.offline'),
  });
}

export function useCancelBooking(id: string): ApiMutation<void, Booking> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/bookings/{id}/cancel', { params: { path: { id } } })),
    invalidates: ['bookings'],
  });
}
