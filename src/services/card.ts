import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { PERSISTED } from './query/queryClient';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

type Card = Schema<'Card'>;
type CardTransaction = Schema<'CardTransaction'>;

const OWN_CARD_KEY = ['card', 'own'];

export function useOwnCard(): UseQueryResult<Card> {
  const api = useApi();
  return useQuery({ ...PERSISTED, queryKey: OWN_CARD_KEY, queryFn: () => getData(api.GET('/card')) });
}

export function useCardOfUser(userId: string): UseQueryResult<Card> {
  const api = useApi();
  return useQuery({
    queryKey: ['card', 'user', userId],
    queryFn: () => getData(api.GET('/cards/{userId}', { params: { path: { userId } } })),
  });
}

/** Without `userId`, the user's own transactions, which are the only ones kept for offline launches. */
export function useCardTransactions(month: string, userId?: string): PagedQuery<CardTransaction> {
  const api = useApi();
  return usePagedQuery({
    isPersisted: !userId,
    queryKey: ['card', 'transactions', userId ?? 'own', month],
    fetchPage: cursor => {
      const query = { month, cursor };
      return userId
        ? getData(api.GET('/cards/{userId}/transactions', { params: { path: { userId }, query } }))
        : getData(api.GET('/card/transactions', { params: { query } }));
    },
  });
}

/** Shows the response at once, so that the new status does not wait for a refetch. */
function useOwnCardSetter(): (card: Card) => void {
  const queryClient = useQueryClient();
  return card => void queryClient.setQueryData(OWN_CARD_KEY, card);
}

export function useFreezeCard(): ApiMutation<void, void> {
  const api = useApi();
  const { t } = useTranslation();
  const setOwnCard = useOwnCardSetter();
  return useApiMutation({
    mutationFn: async () => setOwnCard(await getData(api.POST('/card/freeze'))),
    invalidates: ['card'],
    offlineMessage: t('card.freezeOffline'),
  });
}

export function useUnfreezeCard(): ApiMutation<Schema<'IdentityProof'>, void> {
  const api = useApi();
  const setOwnCard = useOwnCardSetter();
  return useApiMutation({
    mutationFn: async body => setOwnCard(await getData(api.POST('/card/unfreeze', { body }))),
    invalidates: ['card'],
  });
}

export function useTopUpCard(userId: string): ApiMutation<RequestBody<'topUpCard'>, CardTransaction> {
  const api = useApi();
  const params = { path: { userId } };
  return useApiMutation({
    mutationFn: (request, idempotencyKey) =>
      getData(api.POST('/cards/{userId}/top-ups', { params, body: { ...request, idempotencyKey } })),
    invalidates: ['card'],
  });
}

/** Refunds `amountCents` of a spend, or reverses a whole top-up. */
export function useCorrectTransaction({
  id,
  kind,
}: CardTransaction): ApiMutation<RequestBody<'refundSpend'>, CardTransaction> {
  const api = useApi();
  const params = { path: { id } };
  return useApiMutation({
    mutationFn: ({ amountCents, note }, idempotencyKey) =>
      kind === 'spend'
        ? getData(
            api.POST('/card/transactions/{id}/refunds', {
              params,
              body: { amountCents, note, idempotencyKey },
            }),
          )
        : getData(api.POST('/card/transactions/{id}/reversal', { params, body: { note, idempotencyKey } })),
    invalidates: ['card'],
  });
}

export function useReplaceCardNumber(userId: string): ApiMutation<RequestBody<'replaceCardNumber'>, Card> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.PUT('/cards/{userId}/number', { params: { path: { userId } }, body })),
    invalidates: ['card'],
  });
}
