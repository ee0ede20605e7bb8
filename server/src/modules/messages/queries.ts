import { and, desc, eq, lt, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import {
  buildPage,
  buildTimeCursorCondition,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { getUserSummary, userSummaryColumns } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import { isContact } from './contacts.ts';
import { MAX_MESSAGE_LENGTH, type Message, type Thread, type ThreadSummary } from './schemas.ts';
import { messages, threads } from './tables.ts';

export const messageColumns = {
  id: messages.id,
  clientId: messages.clientId,
  senderId: messages.senderId,
  text: messages.text,
  sentAt: messages.sentAt,
  readAt: messages.readAt,
};

export function orderUserIds(userId: string, peerId: string): { firstUserId: string; secondUserId: string } {
  return userId < peerId
    ? { firstUserId: userId, secondUserId: peerId }
    : { firstUserId: peerId, secondUserId: userId };
}

async function findThreadId(context: UserContext, peerId: string): Promise<string | undefined> {
  const { firstUserId, secondUserId } = orderUserIds(context.actor.id, peerId);
  const [thread] = await context.db
    .select({ id: threads.id })
    .from(threads)
    .where(and(eq(threads.firstUserId, firstUserId), eq(threads.secondUserId, secondUserId)));
  return thread?.id;
}

/** A thread is visible if it has messages or if the caller may send the first one. */
export async function getThread(context: UserContext, peerId: string): Promise<Thread> {
  const peer = await getUserSummary(context, peerId);
  const canSend = await isContact(context, peerId);
  if (!canSend && !(await findThreadId(context, peerId))) {
    throw new ApiError('CHAT_NOT_ALLOWED', 'Caller and userId are not a student and a teacher of one class');
  }
  const caller = await getUserSummary(context, context.actor.id);
  const sharedClassNames = peer.classNames.filter(name => caller.classNames.includes(name));
  return { peer, sharedClassNames, canSend, maxMessageLength: MAX_MESSAGE_LENGTH };
}

export async function listMessages(
  context: UserContext,
  peerId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  const threadId = await findThreadId(context, peerId);
  if (!threadId) {
    await getThread(context, peerId);
    return { items: [], nextCursor: null };
  }

  const [cursorSequence] = query.cursor ? decodeCursor(query.cursor, z.tuple([z.int()])) : [];
  const rows = await context.db
    .select({ message: messageColumns, sequence: messages.sequence })
    .from(messages)
    .where(
      and(
        eq(messages.threadId, threadId),
        cursorSequence === undefined ? undefined : lt(messages.sequence, cursorSequence),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(query.limit + 1);
  const { items, nextCursor } = buildPage(rows, query.limit, row => [row.sequence]);
  return { items: items.map(row => row.message), nextCursor };
}

export async function listThreads(context: UserContext, query: PageQuery): Promise<Page<ThreadSummary>> {
  const userId = context.actor.id;
  const peerId = sql`case when ${threads.firstUserId} = ${userId} then ${threads.secondUserId} else ${threads.firstUserId} end`;
  const lastSequence = sql`(select max(sequence) from messages latest where latest.thread_id = ${threads.id})`;
  const rows = await context.db
    .select({
      threadId: threads.id,
      lastMessageAt: threads.lastMessageAt,
      peer: userSummaryColumns,
      lastMessage: messageColumns,
      unreadCount: sql<number>`(
        select count(*)::int from messages unread
        where unread.recipient_id = ${userId} and unread.sender_id = ${users.id} and unread.read_at is null)`,
    })
    .from(threads)
    .innerJoin(users, eq(users.id, peerId))
    .innerJoin(messages, and(eq(messages.threadId, threads.id), eq(messages.sequence, lastSequence)))
    .where(
      and(
        or(eq(threads.firstUserId, userId), eq(threads.secondUserId, userId)),
        buildTimeCursorCondition(query.cursor, threads.lastMessageAt, threads.id, 'desc'),
      ),
    )
    .orderBy(desc(threads.lastMessageAt), desc(threads.id))
    .limit(query.limit + 1);
  const { items, nextCursor } = buildPage(rows, query.limit, row => [row.lastMessageAt, row.threadId]);
  return {
    items: items.map(({ peer, lastMessage, unreadCount }) => ({ peer, lastMessage, unreadCount })),
    nextCursor,
  };
}
