import { z } from '@hono/zod-openapi';
import { NOTIFICATION_KINDS } from '../../contract/index.ts';
import { NOTIFICATION_CATEGORIES } from '../../contract/types.ts';
import { defineKeyEnum, idSchema, timestampSchema } from '../../http/schemas.ts';

export const notificationSchema = z
  .object({
    id: idSchema,
    kind: defineKeyEnum(NOTIFICATION_KINDS).openapi('NotificationKind'),
    category: z.enum(NOTIFICATION_CATEGORIES).openapi('NotificationCategory'),
    subjectId: idSchema.nullable(),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
    urgent: z.boolean().describe('An urgent notification cannot be muted.'),
    createdAt: timestampSchema,
  })
  .openapi('Notification');
export type Notification = z.output<typeof notificationSchema>;
