import { and, eq, isNull, lte } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { executeIdempotently } from '../../db/idempotency.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/service.ts';
import { markSubjectNotificationsRead } from '../notifications/subjects.ts';
import { getUserSummary } from '../users/queries.ts';
import { isContact } from './contacts.ts';
import { messageColumns, orderUserIds } from './queries.ts';
import { messageSchema, type Message, type SendMessageRequest } from './schemas.ts';
import { messages, threads } from './tables.ts';

/** The row lock that this takes makes a thread's messages commit in the order of their `sequence`. */
async function upsertThread(context: UserContext, peerId: string): Promise<string> {
  const lastMessageAt = context.now;
  const rows = await context.db
    .insert(threads)
    .values({ ...orderUserIds(context.actor.id, peerId), schoolId: context.school.id, lastMessageAt })
    .onConflictDoUpdate({ target: [threads.firstUserId, threads.secondUserId], set: { lastMessageAt } })
    .returning({ id: threads.id });
  return getOnlyRow(rows).id;
}

async function findSentMessage(context: UserContext, clientId: string): Promise<Message | undefined> {
  const [message] = await context.db
    .select(messageColumns)
    .from(messages)
    .where(and(eq(messages.senderId, context.actor.id), eq(messages.clientId, clientId)));
  return message;
}

export function sendMessage(outerContext: UserContext, request: SendMessageRequest): Promise<Message> {
  return executeIdempotently(outerContext, request, messageSchema, async context => {
    // The app keeps a failed message for longer than the server keeps an idempotency key.
    const sentMessage = await findSentMessage(context, request.idempotencyKey);
    if (sentMessage) return sentMessage;

    const { actor } = context;
    const recipient = await getUserSummary(context, request.recipientId);
    if (!(await isContact(context, recipient.id))) {
      throw new ApiError(
        'CHAT_NOT_ALLOWED',
        'Caller and recipientId are not a student and a teacher of one class',
      );
    }

    const threadId = await upsertThread(context, recipient.id);
    const rows = await context.db
      .insert(messages)
      .values({
        schoolId: context.school.id,
        threadId,
        clientId: request.idempotencyKey,
        senderId: actor.id,
        recipientId: recipient.id,
        text: request.text,
        sentAt: context.now,
      })
      .returning(messageColumns);
    // The text is left out because it can mention the sender's health or location.
    await notifyUsers(context, [recipient.id], {
      kind: 'messageReceived',
      subjectId: actor.id,
      params: { senderName: actor.name },
    });
    publishChange(context, 'messages', { userIds: [actor.id, recipient.id] });
    return getOnlyRow(rows);
  });
}

/** Marks the messages from `peerId`, up to and including `lastMessageId`, as read. */
export function markMessagesRead(
  outerContext: UserContext,
  peerId: string,
  lastMessageId: string,
): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const { db, actor } = context;
    const receivedCondition = and(eq(messages.recipientId, actor.id), eq(messages.senderId, peerId));
    const { sequence } = requireRow(
      await db
        .select({ sequence: messages.sequence })
        .from(messages)
        .where(and(eq(messages.id, lastMessageId), receivedCondition)),
      'Message',
    );
    const updatedRows = await db
      .update(messages)
      .set({ readAt: context.now })
      .where(and(receivedCondition, isNull(messages.readAt), lte(messages.sequence, sequence)))
      .returning({ id: messages.id });
    if (updatedRows.length === 0) return;

    await markSubjectNotificationsRead(context, peerId, ['messageReceived']);
    publishChange(context, 'messages', { userIds: [actor.id, peerId] });
  });
}
