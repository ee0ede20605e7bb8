import { fileDownloadSchema } from '../../http/file-download.ts';
import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { countRecipients, getComposeOptions } from './audience.ts';
import { listUnreadRecipients, remindUnreadRecipients, withdrawNotice } from './manage-notice.ts';
import { publishNotice } from './publish-notice.ts';
import { getNotice, listReceivedNotices, listSentNotices } from './queries.ts';
import { downloadAttachment, markNoticeRead } from './read-notice.ts';
import {
  attachmentParamsSchema,
  audienceSchema,
  composeOptionsSchema,
  noticeListQuerySchema,
  noticeSchema,
  publishNoticeSchema,
  receivedNoticeSchema,
  recipientCountSchema,
  sentNoticeSchema,
} from './schemas.ts';

const AUTHOR_ROLES = ['teacher', 'admin'] as const;

export const noticeRoutes = [
  defineRoute({
    operationId: 'listReceivedNotices',
    summary: 'List the notices addressed to the caller, newest first',
    method: 'get',
    path: '/notices',
    access: ALL_ROLES,
    query: noticeListQuerySchema,
    response: definePageSchema(receivedNoticeSchema),
    handler: (context, { query }) => listReceivedNotices(context, query),
  }),
  defineRoute({
    operationId: 'publishNotice',
    summary: 'Publish a notice to classes, grades or the school',
    method: 'post',
    path: '/notices',
    access: AUTHOR_ROLES,
    body: publishNoticeSchema,
    response: noticeSchema,
    status: 201,
    handler: (context, { body }) => publishNotice(context, body),
  }),
  defineRoute({
    operationId: 'listSentNotices',
    summary: 'List the notices that the caller published, newest first',
    method: 'get',
    path: '/notices/sent',
    access: AUTHOR_ROLES,
    query: noticeListQuerySchema,
    response: definePageSchema(sentNoticeSchema),
    handler: (context, { query }) => listSentNotices(context, query),
  }),
  defineRoute({
    operationId: 'getNoticeComposeOptions',
    summary: 'Get the classes and grades that the caller can address, and the limits of a notice',
    method: 'get',
    path: '/notices/compose-options',
    access: AUTHOR_ROLES,
    response: composeOptionsSchema,
    handler: getComposeOptions,
  }),
  defineRoute({
    operationId: 'countNoticeRecipients',
    summary: 'Count the users that a notice to an audience would reach',
    method: 'post',
    path: '/notices/recipient-count',
    access: AUTHOR_ROLES,
    body: audienceSchema,
    response: recipientCountSchema,
    handler: (context, { body }) => countRecipients(context, body),
  }),
  defineRoute({
    operationId: 'getNotice',
    summary: 'Get a notice that the caller received or published',
    method: 'get',
    path: '/notices/{id}',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: noticeSchema,
    handler: (context, { params }) => getNotice(context, params.id),
  }),
  defineRoute({
    operationId: 'markNoticeRead',
    summary: 'Mark a notice as read',
    method: 'post',
    path: '/notices/{id}/read',
    access: ALL_ROLES,
    params: idParamsSchema,
    handler: (context, { params }) => markNoticeRead(context, params.id),
  }),
  defineRoute({
    operationId: 'downloadNoticeAttachment',
    summary: 'Download an attachment of a notice',
    method: 'get',
    path: '/notices/{id}/attachments/{fileId}',
    access: ALL_ROLES,
    params: attachmentParamsSchema,
    response: fileDownloadSchema,
    handler: (context, { params }) => downloadAttachment(context, params.id, params.fileId),
  }),
  defineRoute({
    operationId: 'listUnreadNoticeRecipients',
    summary: "List the recipients who have not read the caller's notice",
    method: 'get',
    path: '/notices/{id}/unread-recipients',
    access: AUTHOR_ROLES,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: definePageSchema(userSummarySchema),
    handler: (context, { params, query }) => listUnreadRecipients(context, params.id, query),
  }),
  defineRoute({
    operationId: 'remindUnreadNoticeRecipients',
    summary: "Remind the recipients who have not read the caller's notice",
    method: 'post',
    path: '/notices/{id}/remind',
    access: AUTHOR_ROLES,
    params: idParamsSchema,
    response: recipientCountSchema,
    handler: (context, { params }) => remindUnreadRecipients(context, params.id),
  }),
  defineRoute({
    operationId: 'withdrawNotice',
    summary: "Withdraw the caller's notice",
    method: 'post',
    path: '/notices/{id}/withdraw',
    access: AUTHOR_ROLES,
    params: idParamsSchema,
    response: noticeSchema,
    handler: (context, { params }) => withdrawNotice(context, params.id),
  }),
];
