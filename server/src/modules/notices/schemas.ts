import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  defineNullable,
  defineTextSchema,
  idempotencyKeySchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { fileSummarySchema } from '../files/schemas.ts';

export const NOTICE_LIMITS = { maxTitleLength: 100, maxBodyLength: 5000, maxAttachmentCount: 5 } as const;

export const audienceSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('class'), classIds: z.array(idSchema).min(1).max(1000) }),
    z.object({ type: z.literal('grade'), grades: z.array(z.int32()).min(1).max(100) }),
    z.object({ type: z.literal('school') }),
  ])
  .openapi('NoticeAudience');
export type NoticeAudience = z.output<typeof audienceSchema>;

const audienceSummarySchema = z
  .object({
    type: z.enum(['class', 'grade', 'school']),
    names: z.array(z.string()).describe('Class names or grade numbers at the time of publication.'),
  })
  .openapi('NoticeAudienceSummary');
export type AudienceSummary = z.output<typeof audienceSummarySchema>;

export const recipientCountSchema = z.object({ recipientCount: z.number().int() });
export type RecipientCount = z.output<typeof recipientCountSchema>;

export const composeOptionsSchema = z
  .object({
    classes: z.array(z.object({ id: idSchema, name: z.string() })),
    grades: z.array(z.number().int()),
    maxTitleLength: z.number().int(),
    maxBodyLength: z.number().int(),
    maxAttachmentCount: z.number().int(),
    maxAttachmentBytes: z.number().int(),
  })
  .openapi('NoticeComposeOptions');
export type ComposeOptions = z.output<typeof composeOptionsSchema>;

export const publishNoticeSchema = z
  .object({
    idempotencyKey: idempotencyKeySchema,
    audience: audienceSchema,
    title: defineTextSchema(NOTICE_LIMITS.maxTitleLength),
    body: defineTextSchema(NOTICE_LIMITS.maxBodyLength),
    urgent: z.boolean().default(false),
    fileIds: z.array(idSchema).max(NOTICE_LIMITS.maxAttachmentCount).default([]),
  })
  .openapi('PublishNoticeRequest');
export type PublishNoticeRequest = z.output<typeof publishNoticeSchema>;

export const noticeListQuerySchema = pageQuerySchema.extend({ search: defineTextSchema(100, 0).optional() });
export type NoticeListQuery = z.output<typeof noticeListQuerySchema>;

export const attachmentParamsSchema = z.object({ id: idSchema, fileId: idSchema });

const noticeShape = {
  id: idSchema,
  title: z.string(),
  author: z.object({ id: idSchema, name: z.string() }),
  audience: audienceSummarySchema,
  urgent: z.boolean(),
  createdAt: timestampSchema,
};
const listItemShape = { ...noticeShape, excerpt: z.string(), attachmentCount: z.number().int() };
const readCountsShape = { recipientCount: z.number().int(), readCount: z.number().int() };

export const receivedNoticeSchema = z
  .object({ ...listItemShape, isRead: z.boolean() })
  .openapi('ReceivedNotice');
export type ReceivedNotice = z.output<typeof receivedNoticeSchema>;

export const sentNoticeSchema = z
  .object({ ...listItemShape, ...readCountsShape, withdrawnAt: timestampSchema.nullable() })
  .openapi('SentNotice');
export type SentNotice = z.output<typeof sentNoticeSchema>;

const deliverySchema = z
  .object({
    ...readCountsShape,
    remindedAt: timestampSchema.nullable(),
    canRemind: z.boolean(),
  })
  .openapi('NoticeDelivery');
export type NoticeDelivery = z.output<typeof deliverySchema>;

export const noticeSchema = z
  .object({
    ...noticeShape,
    body: z.string(),
    attachments: z.array(fileSummarySchema),
    isRead: z.boolean().describe('True for a caller who is not a recipient.'),
    withdrawnAt: timestampSchema.nullable(),
    canWithdraw: z.boolean(),
    delivery: defineNullable(deliverySchema).describe(
      'Present for the author, until the notice is withdrawn.',
    ),
  })
  .openapi('Notice');
export type Notice = z.output<typeof noticeSchema>;
