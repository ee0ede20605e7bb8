import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineTextSchema, idempotencyKeySchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

export const MAX_MESSAGE_LENGTH = 2000;

export const peerParamsSchema = z.object({ userId: idSchema });

export const contactListQuerySchema = pageQuerySchema.extend({ search: defineTextSchema(100, 0).optional() });
export type ContactListQuery = z.output<typeof contactListQuerySchema>;

export const sendMessageSchema = z
  .object({
    idempotencyKey: idempotencyKeySchema,
    recipientId: idSchema,
    text: defineTextSchema(MAX_MESSAGE_LENGTH),
  })
  .openapi('SendMessageRequest');
export type SendMessageRequest = z.output<typeof sendMessageSchema>;

export const markReadSchema = z.object({
  lastMessageId: idSchema.describe('The newest message on the screen. Later messages stay unread.'),
});

export const messageSchema = z
  .object({
    id: idSchema,
    clientId: z.string().describe('The idempotencyKey with which the message was sent.'),
    senderId: idSchema,
    text: z.string(),
    sentAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .openapi('Message');
export type Message = z.output<typeof messageSchema>;

export const threadSummarySchema = z
  .object({ peer: userSummarySchema, lastMessage: messageSchema, unreadCount: z.number().int() })
  .openapi('ThreadSummary');
export type ThreadSummary = z.output<typeof threadSummarySchema>;

export const threadSchema = z
  .object({
    peer: userSummarySchema,
    sharedClassNames: z.array(z.string()),
    canSend: z.boolean(),
    maxMessageLength: z.number().int(),
  })
  .openapi('Thread');
export type Thread = z.output<typeof threadSchema>;
