import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRateLimit } from '../../http/rate-limit.ts';
import { defineRoute } from '../../http/route.ts';
import { userSummarySchema } from '../users/schemas.ts';
import { listContacts } from './contacts.ts';
import { getThread, listMessages, listThreads } from './queries.ts';
import {
  contactListQuerySchema,
  markReadSchema,
  messageSchema,
  peerParamsSchema,
  sendMessageSchema,
  threadSchema,
  threadSummarySchema,
} from './schemas.ts';
import { markMessagesRead, sendMessage } from './service.ts';

const CHAT_ROLES = ['student', 'teacher'] as const;
const countMessage = defineRateLimit(60, 60);

export const messageRoutes = [
  defineRoute({
    operationId: 'sendMessage',
    summary: "Send a message to a student or teacher of one of the caller's classes",
    method: 'post',
    path: '/messages',
    access: CHAT_ROLES,
    body: sendMessageSchema,
    response: messageSchema,
    status: 201,
    handler: async (context, { body }) => {
      await countMessage(context.actor.id);
      return sendMessage(context, body);
    },
  }),
  defineRoute({
    operationId: 'listContacts',
    summary: 'List the users to whom the caller can send a message',
    method: 'get',
    path: '/messages/contacts',
    access: CHAT_ROLES,
    query: contactListQuerySchema,
    response: definePageSchema(userSummarySchema),
    handler: (context, { query }) => listContacts(context, query),
  }),
  defineRoute({
    operationId: 'listThreads',
    summary: "List the caller's threads, most recent first",
    method: 'get',
    path: '/messages/threads',
    access: CHAT_ROLES,
    query: pageQuerySchema,
    response: definePageSchema(threadSummarySchema),
    handler: (context, { query }) => listThreads(context, query),
  }),
  defineRoute({
    operationId: 'getThread',
    summary: "Get the caller's thread with a user",
    method: 'get',
    path: '/messages/threads/{userId}',
    access: CHAT_ROLES,
    params: peerParamsSchema,
    response: threadSchema,
    handler: (context, { params }) => getThread(context, params.userId),
  }),
  defineRoute({
    operationId: 'listMessages',
    summary: 'List the messages between the caller and a user, newest first',
    method: 'get',
    path: '/messages/threads/{userId}/messages',
    access: CHAT_ROLES,
    params: peerParamsSchema,
    query: pageQuerySchema,
    response: definePageSchema(messageSchema),
    handler: (context, { params, query }) => listMessages(context, params.userId, query),
  }),
  defineRoute({
    operationId: 'markMessagesRead',
    summary: 'Mark the messages received from a user as read',
    method: 'post',
    path: '/messages/threads/{userId}/read',
    access: CHAT_ROLES,
    params: peerParamsSchema,
    body: markReadSchema,
    handler: (context, { params, body }) => markMessagesRead(context, params.userId, body.lastMessageId),
  }),
];
