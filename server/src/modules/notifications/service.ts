import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { NOTIFICATION_KINDS, type NotificationKind } from '../../contract/index.ts';
import type { NotificationDefinition } from '../../contract/types.ts';
import { channels } from '../../realtime/events.ts';
import type { Notification } from './schemas.ts';
import { notificationRecipients, notifications } from './tables.ts';

export interface NotificationInput {
  kind: NotificationKind;
  /** The record that a tap opens. */
  subjectId?: string;
  /** Values for the translated text. They can appear on a lock screen: no health value and no location. */
  params?: Notification['params'];
  /** Defaults to true for the `safety` category. */
  urgent?: boolean;
}

/** Stores one notification for `userIds` and delivers it. Call it in the transaction of the change. */
export async function notifyUsers(
  context: SchoolContext,
  userIds: string[],
  input: NotificationInput,
): Promise<void> {
  const { category, requiredParams = [] }: NotificationDefinition = NOTIFICATION_KINDS[input.kind];
  const { kind, subjectId = null, params = {}, urgent = category === 'safety' } = input;
  const missingParam = requiredParams.find(name => params[name] === undefined);
  if (missingParam) throw new Error(`Notification kind ${kind} requires params.${missingParam}`);

  const recipientIds = [...new Set(userIds)];
  if (recipientIds.length === 0) return;

  const notification = { id: randomUUID(), kind, subjectId, params, urgent, createdAt: context.now };

  await context.db.insert(notifications).values({ ...notification, schoolId: context.school.id });
  await context.db.execute(sql`
    insert into ${notificationRecipients} (school_id, notification_id, user_id, created_at)
    select ${context.school.id}, ${notification.id}, unnest(${sql.param(recipientIds)}::uuid[]), ${context.now}`);
  context.events.publish(recipientIds.map(channels.user), 'notification', { ...notification, category });
}
