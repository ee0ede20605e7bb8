import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  defineNullable,
  defineTextSchema,
  idempotencyKeySchema,
  idSchema,
  languageSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';
import { MAX_AMOUNT_CENTS } from './rules.ts';
import { CARD_STATUSES, TRANSACTION_KINDS } from './tables.ts';

/** Upper-cased, because readers report hexadecimal numbers in either case. */
export const cardNoSchema = defineTextSchema(32).toUpperCase();
export const amountCentsSchema = z.number().int().min(1).max(MAX_AMOUNT_CENTS);
export const cardStatusSchema = z.enum(CARD_STATUSES).openapi('CardStatus');
const monthSchema = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/)
  .describe("YYYY-MM in the school's timezone.");
const noteSchema = defineTextSchema(200);

export const cardSchema = z
  .object({
    holder: userSummarySchema,
    cardNoSuffix: z.string().nullable().describe('The last 4 characters. Null without a physical card.'),
    balanceCents: z.number().int(),
    isBalanceLow: z.boolean(),
    status: cardStatusSchema,
    currentMonth: monthSchema,
    monthlySpend: z
      .array(z.object({ month: monthSchema, spendCents: z.number().int() }).openapi('MonthlySpend'))
      .describe('Ascending and without gaps, from the first transaction and for 6 months at least.'),
    maxAmountCents: z.number().int(),
  })
  .openapi('Card');
export type Card = z.output<typeof cardSchema>;

export const cardTransactionSchema = z
  .object({
    id: idSchema,
    kind: z.enum(TRANSACTION_KINDS).openapi('CardTransactionKind'),
    amountCents: z.number().int().describe('Negative for a spend or a reversal.'),
    balanceAfterCents: z.number().int(),
    merchant: z.string().nullable(),
    note: z.string().nullable(),
    at: timestampSchema,
    correctedCents: z.number().int().describe('How much of the amount was refunded or reversed.'),
    correctableCents: z.number().int().describe('How much an administrator can still refund or reverse.'),
  })
  .openapi('CardTransaction');
export type CardTransaction = z.output<typeof cardTransactionSchema>;

export const transactionListQuerySchema = pageQuerySchema.extend({ month: monthSchema.optional() });
export type TransactionListQuery = z.output<typeof transactionListQuerySchema>;

export const topUpRequestSchema = z.object({
  idempotencyKey: idempotencyKeySchema,
  amountCents: amountCentsSchema,
  note: noteSchema.optional(),
});
export type TopUpRequest = z.output<typeof topUpRequestSchema>;

export const refundRequestSchema = topUpRequestSchema.extend({ note: noteSchema });
export type RefundRequest = z.output<typeof refundRequestSchema>;

export const reversalRequestSchema = refundRequestSchema.omit({ amountCents: true });
export type ReversalRequest = z.output<typeof reversalRequestSchema>;

export const merchantTotalsQuerySchema = z.object({
  month: monthSchema,
  language: languageSchema.default('en'),
});
export type MerchantTotalsQuery = z.output<typeof merchantTotalsQuerySchema>;

export const payCodeSchema = z
  .object({
    id: idSchema,
    code: z.string().describe('The content of the QR code.'),
    lifetimeSeconds: z.number().int(),
    expiresAt: timestampSchema,
  })
  .openapi('PayCode');
export type PayCode = z.output<typeof payCodeSchema>;

export const payCodeUsageSchema = z.object({
  isUsable: z.boolean().describe('False once the code is used, expired or void.'),
  transaction: defineNullable(cardTransactionSchema).describe('Null until the code is used.'),
});
export type PayCodeUsage = z.output<typeof payCodeUsageSchema>;

/** What a payer presents at a terminal. */
export type PaymentCredential = { cardNo: string } | { payCode: string };
