import { definePageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { confirmIdentity, identityProofSchema } from '../auth/identity.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { freezeCardOfUser, unfreezeCardOfUser } from './freeze.ts';
import { createPayCode, getPayCodeUsage } from './pay-codes.ts';
import { getCard } from './queries.ts';
import {
  cardSchema,
  cardTransactionSchema,
  payCodeSchema,
  payCodeUsageSchema,
  transactionListQuerySchema,
} from './schemas.ts';
import { listTransactions } from './transactions.ts';

export const cardRoutes = [
  defineRoute({
    operationId: 'getCard',
    summary: "Get the caller's card with its monthly spend",
    method: 'get',
    path: '/card',
    access: ALL_ROLES,
    response: cardSchema,
    handler: context => getCard(context, context.actor.id),
  }),
  defineRoute({
    operationId: 'listCardTransactions',
    summary: "List a month of the caller's transactions, by default the current month",
    method: 'get',
    path: '/card/transactions',
    access: ALL_ROLES,
    query: transactionListQuerySchema,
    response: definePageSchema(cardTransactionSchema),
    handler: (context, { query }) => listTransactions(context, context.actor.id, query),
  }),
  defineRoute({
    operationId: 'freezeCard',
    summary: "Freeze the caller's card",
    method: 'post',
    path: '/card/freeze',
    access: ALL_ROLES,
    response: cardSchema,
    async handler(context) {
      await freezeCardOfUser(context, context.actor.id);
      return getCard(context, context.actor.id);
    },
  }),
  defineRoute({
    operationId: 'unfreezeCard',
    summary: "Unfreeze the caller's card with a password or a biometric signature",
    method: 'post',
    path: '/card/unfreeze',
    access: ALL_ROLES,
    body: identityProofSchema,
    response: cardSchema,
    async handler(context, { body }) {
      await confirmIdentity(context, body);
      await unfreezeCardOfUser(context, context.actor.id);
      return getCard(context, context.actor.id);
    },
  }),
  defineRoute({
    operationId: 'createPayCode',
    summary: 'Create a single-use pay code',
    method: 'post',
    path: '/card/pay-codes',
    access: ALL_ROLES,
    response: payCodeSchema,
    status: 201,
    handler: context => createPayCode(context),
  }),
  defineRoute({
    operationId: 'getPayCodeUsage',
    summary: 'Get the spend that consumed a pay code',
    method: 'get',
    path: '/card/pay-codes/{id}',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: payCodeUsageSchema,
    handler: (context, { params }) => getPayCodeUsage(context, params.id),
  }),
];
