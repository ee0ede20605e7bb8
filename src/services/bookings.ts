import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RequestBody, Schema } from '../types/api';
import { useAccount } from './account';
import { getData } from './api/errors';
import { PERSISTED } from './query/queryClient';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

type Booking = Schema<'Booking'>;

/** With `keepsPreviousDate`, the last date's data stays as a placeholder while `date` loads. */
export function useAvailability(
  kind: Schema<'RoomKind'>,
  date: string,
  { keepsPreviousDate = false } = {},
): UseQueryResult<Schema<'Availability'>> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: ['rooms', 'availability', kind, date],
    placeholderData: keepsPreviousDate ? keepPreviousData : undefined,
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

export function useDayBookings(kind: Schema<'RoomKind'>, date: string): PagedQuery<Booking> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['bookings', 'schedule', kind, date],
    fetchPage: cursor =>
      getData(api.GET('/bookings/schedule', { params: { query: { kind, date, cursor } } })),
  });
}

export function useNoShowSummary(): UseQueryResult<Schema<'NoShowSummary'>> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: ['bookings', 'noShows'],
    queryFn: () => getData(api.GET('/bookings/no-shows')),
  });
}

export function useBooking(id: string): UseQueryResult<Booking> {
  const api = useApi();
  // Staff open other users' bookings, which must stay in memory.
  const isStudent = useAccount().user.role === 'student';
  return useQuery({
    ...(isStudent && PERSISTED),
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

export function useEndBooking(id: string): ApiMutation<void, Booking> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/bookings/{id}/end', { params: { path: { id } } })),
    invalidates: ['bookings'],
  });
}

export function useManualCheckIn(id: string): ApiMutation<void, Booking> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/bookings/{id}/check-in', { params: { path: { id } } })),
    invalidates: ['bookings'],
  });
}
