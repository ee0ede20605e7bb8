import { fileDownloadSchema } from '../../http/file-download.ts';
import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, STAFF_ROLES } from '../users/tables.ts';
import { planApproval } from './approval-plan.ts';
import { createOaRequest } from './create-request.ts';
import { listLeavesToday } from './leaves-today.ts';
import { cancelLeave, endLeaveEarly, withdrawOaRequest } from './owner-actions.ts';
import { getOaRequest, listOwnOaRequests, readOaPhoto } from './requests.ts';
import {
  approvalPlanQuerySchema,
  approvalPlanSchema,
  createOaRequestSchema,
  oaRequestSchema,
  studentLeaveSchema,
} from './schemas.ts';

export const oaRoutes = [
  defineRoute({
    operationId: 'getOaApprovalPlan',
    summary: 'Show who would approve a request',
    method: 'get',
    path: '/oa/approval-plan',
    access: ALL_ROLES,
    query: approvalPlanQuerySchema,
    response: approvalPlanSchema,
    handler: async (context, { query }) => (await planApproval(context, query)).plan,
  }),
  defineRoute({
    operationId: 'listLeavesToday',
    summary: "List the caller's students who are on leave today",
    method: 'get',
    path: '/oa/leaves-today',
    access: STAFF_ROLES,
    query: pageQuerySchema,
    response: definePageSchema(studentLeaveSchema),
    handler: (context, { query }) => listLeavesToday(context, query),
  }),
  defineRoute({
    operationId: 'createOaRequest',
    summary: 'Send a leave, purchase or repair request',
    method: 'post',
    path: '/oa/requests',
    access: ALL_ROLES,
    body: createOaRequestSchema,
    response: oaRequestSchema,
    status: 201,
    handler: (context, { body }) => createOaRequest(context, body),
  }),
  defineRoute({
    operationId: 'listOaRequests',
    summary: 'List the requests that the caller made or filed',
    method: 'get',
    path: '/oa/requests',
    access: ALL_ROLES,
    query: pageQuerySchema,
    response: definePageSchema(oaRequestSchema),
    handler: (context, { query }) => listOwnOaRequests(context, query),
  }),
  defineRoute({
    operationId: 'getOaRequest',
    summary: 'Get a request with its approval trail',
    method: 'get',
    path: '/oa/requests/{id}',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: oaRequestSchema,
    handler: (context, { params }) => getOaRequest(context, params.id),
  }),
  defineRoute({
    operationId: 'getOaPhoto',
    summary: "Download a request's photo",
    method: 'get',
    path: '/oa/requests/{id}/photo',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: fileDownloadSchema,
    handler: (context, { params }) => readOaPhoto(context, params.id),
  }),
  defineRoute({
    operationId: 'withdrawOaRequest',
    summary: 'Withdraw a pending request',
    method: 'post',
    path: '/oa/requests/{id}/withdraw',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: oaRequestSchema,
    handler: (context, { params }) => withdrawOaRequest(context, params.id),
  }),
  defineRoute({
    operationId: 'cancelLeave',
    summary: 'Cancel approved leave before it starts',
    method: 'post',
    path: '/oa/requests/{id}/cancel',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: oaRequestSchema,
    handler: (context, { params }) => cancelLeave(context, params.id),
  }),
  defineRoute({
    operationId: 'endLeaveEarly',
    summary: 'End approved leave now',
    method: 'post',
    path: '/oa/requests/{id}/end',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: oaRequestSchema,
    handler: (context, { params }) => endLeaveEarly(context, params.id),
  }),
];
