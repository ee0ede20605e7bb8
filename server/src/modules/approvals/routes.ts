import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { STAFF_ROLES } from '../users/tables.ts';
import { approveBatch, decideApproval } from './decisions.ts';
import { getApprovalSummary, listApprovalHistory, listPendingApprovals } from './queries.ts';
import {
  approvalBatchResultSchema,
  approvalBatchSchema,
  approvalDecisionSchema,
  approvalHistoryEntrySchema,
  approvalListQuerySchema,
  approvalSchema,
  approvalOverviewSchema,
  MAX_BATCH_SIZE,
} from './schemas.ts';

export const approvalRoutes = [
  defineRoute({
    operationId: 'listApprovals',
    summary: 'List the lab bookings and OA requests that the caller can decide',
    method: 'get',
    path: '/approvals',
    access: STAFF_ROLES,
    query: approvalListQuerySchema,
    response: definePageSchema(approvalSchema),
    handler: (context, { query }) => listPendingApprovals(context, query),
  }),
  defineRoute({
    operationId: 'getApprovalSummary',
    summary: "Count the caller's pending approvals",
    method: 'get',
    path: '/approvals/summary',
    access: STAFF_ROLES,
    response: approvalOverviewSchema,
    handler: async context => ({ ...(await getApprovalSummary(context)), maxBatchSize: MAX_BATCH_SIZE }),
  }),
  defineRoute({
    operationId: 'listApprovalHistory',
    summary: "List the caller's decisions",
    method: 'get',
    path: '/approvals/history',
    access: STAFF_ROLES,
    query: pageQuerySchema,
    response: definePageSchema(approvalHistoryEntrySchema),
    handler: (context, { query }) => listApprovalHistory(context, query),
  }),
  defineRoute({
    operationId: 'decideApproval',
    summary: 'Approve a lab booking or OA request, or reject it with a comment',
    method: 'post',
    path: '/approvals/decision',
    access: STAFF_ROLES,
    body: approvalDecisionSchema,
    handler: (context, { body }) => decideApproval(context, body),
  }),
  defineRoute({
    operationId: 'approveBatch',
    summary: 'Approve several items and report those that were refused',
    method: 'post',
    path: '/approvals/batch',
    access: STAFF_ROLES,
    body: approvalBatchSchema,
    response: approvalBatchResultSchema,
    handler: (context, { body }) => approveBatch(context, body),
  }),
];
