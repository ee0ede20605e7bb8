import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';
import type { UserFilter } from './users';

type UserDetail = Schema<'AdminUserDetail'>;

export function useAdminUsers(
  filter: UserFilter & { status?: Schema<'AccountStatus'> },
): PagedQuery<Schema<'AdminUser'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['admin', 'users', filter],
    fetchPage: cursor => getData(api.GET('/admin/users', { params: { query: { ...filter, cursor } } })),
  });
}

export function useAdminUser(id: string): UseQueryResult<UserDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'user', id],
    queryFn: () => getData(api.GET('/admin/users/{id}', { params: { path: { id } } })),
  });
}

/** Updates the user with `id`, or creates one without it. */
export function useSaveUser(id: string | undefined): ApiMutation<RequestBody<'createUser'>, UserDetail> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body =>
      getData(
        id
          ? api.PATCH('/admin/users/{id}', { params: { path: { id } }, body })
          : api.POST('/admin/users', { body }),
      ),
    invalidates: ['admin'],
  });
}

export function useUserAction(
  id: string,
  action: 'disable' | 'enable' | 'unlock',
): ApiMutation<void, UserDetail> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST(`/admin/users/{id}/${action}`, { params: { path: { id } } })),
    invalidates: ['admin'],
  });
}

export function useIssueActivationCode(id: string): ApiMutation<void, Schema<'ActivationCode'>> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/admin/users/{id}/activation-code', { params: { path: { id } } })),
    invalidates: ['admin'],
  });
}

export function usePasswordResetRequests(): PagedQuery<Schema<'PasswordResetRequest'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['admin', 'passwordResets'],
    fetchPage: cursor =>
      getData(api.GET('/admin/password-reset-requests', { params: { query: { cursor } } })),
  });
}

export function useDismissPasswordReset(id: string): ApiMutation<void, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () =>
      getData(api.DELETE('/admin/users/{id}/password-reset-request', { params: { path: { id } } })),
    invalidates: ['admin'],
  });
}

export function useNoShowsOfUser(
  id: string,
): UseQueryResult<{ summary: Schema<'NoShowSummary'>; items: Schema<'NoShow'>[] }> {
  const api = useApi();
  return useQuery({
    queryKey: ['bookings', 'noShowsOfUser', id],
    queryFn: () => getData(api.GET('/admin/users/{id}/no-shows', { params: { path: { id } } })),
  });
}

export function useWaiveNoShow(bookingId: string): ApiMutation<void, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () =>
      getData(api.POST('/admin/bookings/{id}/waive-no-show', { params: { path: { id: bookingId } } })),
    invalidates: ['bookings'],
  });
}
