import { definePageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { listInbox, markAllNotificationsRead, markNotificationRead } from './inbox.ts';
import { listPendingPushes, registerInstallation, sendPush } from './push.ts';
import { countUnreadNotifications } from './queries.ts';
import {
  inboxItemSchema,
  inboxQuerySchema,
  pendingPushesSchema,
  pushRegistrationSchema,
  sendPushSchema,
  unreadCountSchema,
} from './schemas.ts';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: "List the caller's notifications, newest first",
    method: 'get',
    path: '/notifications',
    access: ALL_ROLES,
    query: inboxQuerySchema,
    response: definePageSchema(inboxItemSchema),
    handler: (context, { query }) => listInbox(context, query),
  }),
  defineRoute({
    operationId: 'countUnreadNotifications',
    summary: "Count the caller's unread notifications",
    method: 'get',
    path: '/notifications/unread-count',
    access: ALL_ROLES,
    response: unreadCountSchema,
    handler: async context => ({ unreadCount: await countUnreadNotifications(context) }),
  }),
  defineRoute({
    operationId: 'markAllNotificationsRead',
    summary: "Mark all of the caller's notifications as read",
    method: 'post',
    path: '/notifications/read-all',
    access: ALL_ROLES,
    handler: context => markAllNotificationsRead(context),
  }),
  defineRoute({
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    method: 'post',
    path: '/notifications/{id}/read',
    access: ALL_ROLES,
    params: idParamsSchema,
    handler: (context, { params }) => markNotificationRead(context, params.id),
  }),
  defineRoute({
    operationId: 'registerInstallation',
    summary: "Register the installation that presents this session's notifications",
    method: 'put',
    path: '/push/registration',
    access: ALL_ROLES,
    body: pushRegistrationSchema,
    handler: (context, { body }) => registerInstallation(context, body.token),
  }),
  defineRoute({
    operationId: 'listPendingPushes',
    summary: 'List the notifications that this installation may have missed',
    method: 'get',
    path: '/push/pending',
    access: ALL_ROLES,
    response: pendingPushesSchema,
    handler: context => listPendingPushes(context),
  }),
  defineRoute({
    operationId: 'sendPush',
    summary: 'Send a test notification to oneself',
    method: 'post',
    path: '/push/send',
    access: ALL_ROLES,
    body: sendPushSchema,
    handler: (context, { body }) => sendPush(context, body),
  }),
];
