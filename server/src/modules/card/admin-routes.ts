import { z } from '@hono/zod-openapi';
import { fileDownloadSchema } from '../../http/file-download.ts';
import { definePageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { refundSpend, reverseTopUp, topUpCard } from './adjustments.ts';
import { exportMerchantTotals, listTransactionsOfUser } from './audited-views.ts';
import { replaceCardNumber } from './card-numbers.ts';
import { getCard } from './queries.ts';
import {
  cardNoSchema,
  cardSchema,
  cardTransactionSchema,
  merchantTotalsQuerySchema,
  refundRequestSchema,
  reversalRequestSchema,
  topUpRequestSchema,
  transactionListQuerySchema,
} from './schemas.ts';

const holderParamsSchema = z.object({ userId: idSchema });

export const cardAdminRoutes = [
  defineRoute({
    operationId: 'exportMerchantTotals',
    summary: "Export a month's daily totals by merchant as .xlsx",
    method: 'get',
    path: '/card/merchant-totals',
    access: ['admin'],
    query: merchantTotalsQuerySchema,
    response: fileDownloadSchema,
    handler: (context, { query }) => exportMerchantTotals(context, query),
  }),
  defineRoute({
    operationId: 'getCardOfUser',
    summary: "Get a user's card",
    method: 'get',
    path: '/cards/{userId}',
    access: ['admin'],
    params: holderParamsSchema,
    response: cardSchema,
    handler: (context, { params }) => getCard(context, params.userId),
  }),
  defineRoute({
    operationId: 'listCardTransactionsOfUser',
    summary: "List a month of a user's transactions; the view is audited",
    method: 'get',
    path: '/cards/{userId}/transactions',
    access: ['admin'],
    params: holderParamsSchema,
    query: transactionListQuerySchema,
    response: definePageSchema(cardTransactionSchema),
    handler: (context, { params, query }) => listTransactionsOfUser(context, params.userId, query),
  }),
  defineRoute({
    operationId: 'topUpCard',
    summary: 'Record a top-up',
    method: 'post',
    path: '/cards/{userId}/top-ups',
    access: ['admin'],
    params: holderParamsSchema,
    body: topUpRequestSchema,
    response: cardTransactionSchema,
    status: 201,
    handler: (context, { params, body }) => topUpCard(context, { ...body, userId: params.userId }),
  }),
  defineRoute({
    operationId: 'replaceCardNumber',
    summary: "Set or replace a card's number, keeping its balance and history",
    method: 'put',
    path: '/cards/{userId}/number',
    access: ['admin'],
    params: holderParamsSchema,
    body: z.object({ cardNo: cardNoSchema }),
    response: cardSchema,
    handler: (context, { params, body }) => replaceCardNumber(context, params.userId, body.cardNo),
  }),
  defineRoute({
    operationId: 'refundSpend',
    summary: 'Refund all or part of a spend',
    method: 'post',
    path: '/card/transactions/{id}/refunds',
    access: ['admin'],
    params: idParamsSchema,
    body: refundRequestSchema,
    response: cardTransactionSchema,
    status: 201,
    handler: (context, { params, body }) => refundSpend(context, { ...body, transactionId: params.id }),
  }),
  defineRoute({
    operationId: 'reverseTopUp',
    summary: 'Reverse a mistaken top-up',
    method: 'post',
    path: '/card/transactions/{id}/reversal',
    access: ['admin'],
    params: idParamsSchema,
    body: reversalRequestSchema,
    response: cardTransactionSchema,
    status: 201,
    handler: (context, { params, body }) => reverseTopUp(context, { ...body, transactionId: params.id }),
  }),
];
