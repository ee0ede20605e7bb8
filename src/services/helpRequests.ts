import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { PERSISTED } from './query/queryClient';
import { invalidateTopics } from './query/topics';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { useApi } from './runtime';

export type HelpRequest = Schema<'HelpRequest'>;

/** The form works before any response has arrived, so the app holds this limit of the API too. */
export const MAX_HELP_NOTE_LENGTH = 200;
const CURRENT_QUERY_KEY = ['helpRequests', 'current'];
const POSITION_TIMEOUT_MS = 15_000;

export function useCurrentHelpRequest(): UseQueryResult<HelpRequest | null> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: CURRENT_QUERY_KEY,
    queryFn: async () => (await getData(api.GET('/help-requests/current'))).helpRequest,
    staleTime: 0,
  });
}

export function useSendHelpRequest(): ApiMutation<RequestBody<'createHelpRequest'>, void> {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    async mutationFn(input, idempotencyKey) {
      // The screen shows "Sent" from this response, without depending on a second request.
      const helpRequest = await getData(api.POST('/help-requests', { body: { ...input, idempotencyKey } }));
      queryClient.setQueryData(CURRENT_QUERY_KEY, helpRequest);
    },
    invalidates: ['helpRequests'],
    offlineMessage: t('safety.help.notSentToast'),
  });
}

export function useUpdateHelpNote(id: string): ApiMutation<{ note: string }, HelpRequest> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.PATCH('/help-requests/{id}', { params: { path: { id } }, body })),
    invalidates: ['helpRequests'],
  });
}

export function useWithdrawHelpRequest(id: string): ApiMutation<void, HelpRequest> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST('/help-requests/{id}/withdraw', { params: { path: { id } } })),
    invalidates: ['helpRequests'],
  });
}

export type PositionStatus = 'locating' | 'attached' | 'denied' | 'unavailable';

/** Attaches the phone's position to a request that has none. The request itself never waits for it. */
export function usePositionAttachment({ id, hasPosition }: HelpRequest): {
  status: PositionStatus;
  retryAttachment(): void;
} {
  const api = useApi();
  const queryClient = useQueryClient();
  const { geolocation } = useDevice();
  const { mutate, data, isError } = useMutation({
    async mutationFn(): Promise<PositionStatus> {
      const result = await geolocation.getPosition(POSITION_TIMEOUT_MS);
      if (result.status !== 'located') return result.status === 'denied' ? 'denied' : 'unavailable';
      const body = { position: result.position };
      await getData(api.PATCH('/help-requests/{id}', { params: { path: { id } }, body }));
      void invalidateTopics(queryClient, ['helpRequests']);
      return 'attached';
    },
  });

  useEffect(() => {
    if (hasPosition) return undefined;
    mutate();
    // The user may return from Settings having granted the permission.
    const subscription = AppState.addEventListener('change', async appStatus => {
      if (appStatus === 'active' && (await geolocation.permission.getStatus()) === 'granted') mutate();
    });
    return () => subscription.remove();
  }, [hasPosition, geolocation, mutate]);

  const attemptStatus = isError ? 'unavailable' : (data ?? 'locating');
  return { status: hasPosition ? 'attached' : attemptStatus, retryAttachment: () => mutate() };
}
