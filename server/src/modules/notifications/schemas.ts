import { z } from '@hono/zod-openapi';
import { NOTIFICATION_KINDS } from '../../contract/index.ts';
import { NOTIFICATION_CATEGORIES } from '../../contract/types.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineKeyEnum, idSchema, timestampSchema } from '../../http/schemas.ts';

export const notificationSchema = z
  .object({
    id: idSchema,
    kind: defineKeyEnum(NOTIFICATION_KINDS).openapi('NotificationKind', {
      'x-definitions': NOTIFICATION_KINDS,
    }),
    category: z.enum(NOTIFICATION_CATEGORIES).openapi('NotificationCategory'),
    subjectId: idSchema.nullable(),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
    urgent: z.boolean().describe('An urgent notification cannot be muted.'),
    createdAt: timestampSchema,
  })
  .openapi('Notification');
export type Notification = z.output<typeof notificationSchema>;

export const inboxItemSchema = z
  .object({ ...notificationSchema.shape, readAt: timestampSchema.nullable() })
  .openapi('InboxItem');
export type InboxItem = z.output<typeof inboxItemSchema>;

export const inboxQuerySchema = pageQuerySchema.extend({ filter: z.enum(['all', 'unread']).default('all') });
export type InboxQuery = z.output<typeof inboxQuerySchema>;

export const unreadCountSchema = z.object({ unreadCount: z.number().int() });

export const pushRegistrationSchema = z.object({ token: idSchema.describe('The installation id.') });

export const pendingPushesSchema = z
  .object({ notifications: z.array(inboxItemSchema).describe('Oldest first.'), ...unreadCountSchema.shape })
  .openapi('PendingPushes');
export type PendingPushes = z.output<typeof pendingPushesSchema>;

export const sendPushSchema = z.object({ userId: idSchema, payload: z.object({ kind: z.literal('test') }) });
export type SendPushInput = z.output<typeof sendPushSchema>;
