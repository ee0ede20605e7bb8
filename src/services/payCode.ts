import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '../types/api';
import { useFormatters } from '../utils/useFormatters';
import type { ApiClient } from './api/client';
import { getData, getErrorCode } from './api/errors';
import { useApi } from './runtime';

/** The replaced code stays valid for this long, so that a scan during the renewal succeeds. */
export const RENEWAL_MARGIN_SECONDS = 15;
/** A `card` socket event normally reports a payment first. */
const POLL_INTERVAL_MS = 3000;

export interface PayCodeState {
  payCode: Schema<'PayCode'>;
  receipt: Schema<'CardTransaction'> | null;
}

async function fetchUsage(api: ApiClient, id: string) {
  try {
    return await getData(api.GET('/card/pay-codes/{id}', { params: { path: { id } } }));
  } catch (error) {
    // The server deletes a code an hour after it expires.
    if (getErrorCode(error) === 'NOT_FOUND') return { isUsable: false, transaction: null };
    throw error;
  }
}

/** Checks the current code before replacing it, so that a renewal never hides a payment. */
async function fetchNextState(
  api: ApiClient,
  state: PayCodeState | undefined,
  now: number,
): Promise<PayCodeState> {
  if (state?.receipt) return state;
  if (state) {
    const { isUsable, transaction } = await fetchUsage(api, state.payCode.id);
    if (transaction) return { ...state, receipt: transaction };
    const renewsAt = Date.parse(state.payCode.expiresAt) - RENEWAL_MARGIN_SECONDS * 1000;
    if (isUsable && now < renewsAt) return state;
  }
  return { payCode: await getData(api.POST('/card/pay-codes')), receipt: null };
}

/** A code that renews itself until it is used. It is discarded when the caller unmounts. */
export function usePayCode(): UseQueryResult<PayCodeState> {
  const api = useApi();
  const { getNow } = useFormatters();
  return useQuery<PayCodeState>({
    queryKey: ['card', 'payCode'],
    queryFn: ({ client, queryKey }) => fetchNextState(api, client.getQueryData(queryKey), getNow()),
    // Without a code the failure and its retry button stay on screen.
    refetchInterval: ({ state: { data } }) => (data && !data.receipt ? POLL_INTERVAL_MS : false),
    staleTime: 0,
    gcTime: 0,
  });
}
