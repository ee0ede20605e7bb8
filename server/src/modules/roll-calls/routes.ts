import { z } from '@hono/zod-openapi';
import { fileDownloadSchema } from '../../http/file-download.ts';
import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema, languageSchema } from '../../http/schemas.ts';
import { ALL_ROLES, STAFF_ROLES } from '../users/tables.ts';
import { answerRollCall, markEntry, recordReceipt } from './entries.ts';
import { exportRollCall } from './export.ts';
import { endRollCall, getRollCallOptions, startRollCall } from './lifecycle.ts';
import { listActiveRollCalls, listRollCalls } from './queries.ts';
import { getRollCallReport, listEntries } from './report.ts';
import {
  activeRollCallSchema,
  answerRollCallSchema,
  entryListQuerySchema,
  entryParamsSchema,
  markEntrySchema,
  rollCallEntrySchema,
  rollCallOptionsSchema,
  rollCallPageSchema,
  rollCallReportSchema,
  rollCallSchema,
  startRollCallSchema,
} from './schemas.ts';

export const rollCallRoutes = [
  defineRoute({
    operationId: 'startRollCall',
    summary: 'Start a roll call for the school or a dorm building',
    method: 'post',
    path: '/roll-calls',
    access: ['admin'],
    body: startRollCallSchema,
    response: rollCallSchema,
    status: 201,
    handler: (context, { body }) => startRollCall(context, body),
  }),
  defineRoute({
    operationId: 'listRollCalls',
    summary: "List the roll calls that include the caller's students, newest first",
    method: 'get',
    path: '/roll-calls',
    access: STAFF_ROLES,
    query: pageQuerySchema,
    response: rollCallPageSchema,
    handler: (context, { query }) => listRollCalls(context, query),
  }),
  defineRoute({
    operationId: 'listActiveRollCalls',
    summary: "List the caller's roll calls in progress, most urgent first",
    method: 'get',
    path: '/roll-calls/active',
    access: ALL_ROLES,
    response: z.object({ items: z.array(activeRollCallSchema) }),
    handler: async context => ({ items: await listActiveRollCalls(context) }),
  }),
  defineRoute({
    operationId: 'getRollCallOptions',
    summary: 'List the scopes of a new roll call with their student counts',
    method: 'get',
    path: '/roll-calls/options',
    access: ['admin'],
    response: rollCallOptionsSchema,
    handler: context => getRollCallOptions(context),
  }),
  defineRoute({
    operationId: 'getRollCallReport',
    summary: 'Get a roll call with its totals by class',
    method: 'get',
    path: '/roll-calls/{id}',
    access: STAFF_ROLES,
    params: idParamsSchema,
    response: rollCallReportSchema,
    handler: (context, { params }) => getRollCallReport(context, params.id),
  }),
  defineRoute({
    operationId: 'listRollCallEntries',
    summary: "List the caller's students in a roll call, by name",
    method: 'get',
    path: '/roll-calls/{id}/entries',
    access: STAFF_ROLES,
    params: idParamsSchema,
    query: entryListQuerySchema,
    response: definePageSchema(rollCallEntrySchema),
    handler: (context, { params, query }) => listEntries(context, params.id, query),
  }),
  defineRoute({
    operationId: 'markRollCallEntry',
    summary: "Mark one of the caller's students",
    method: 'put',
    path: '/roll-calls/{id}/entries/{userId}',
    access: STAFF_ROLES,
    params: entryParamsSchema,
    body: markEntrySchema,
    response: rollCallEntrySchema,
    handler: (context, { params, body }) => markEntry(context, params, body),
  }),
  defineRoute({
    operationId: 'recordRollCallReceipt',
    summary: 'Report that this phone received the prompt',
    method: 'post',
    path: '/roll-calls/{id}/receipt',
    access: ['student'],
    params: idParamsSchema,
    handler: (context, { params }) => recordReceipt(context, params.id),
  }),
  defineRoute({
    operationId: 'answerRollCall',
    summary: 'Answer the prompt',
    method: 'post',
    path: '/roll-calls/{id}/answer',
    access: ['student'],
    params: idParamsSchema,
    body: answerRollCallSchema,
    handler: (context, { params, body }) => answerRollCall(context, params.id, body.answer),
  }),
  defineRoute({
    operationId: 'endRollCall',
    summary: 'End a roll call and keep its report',
    method: 'post',
    path: '/roll-calls/{id}/end',
    access: ['admin'],
    params: idParamsSchema,
    response: rollCallSchema,
    handler: (context, { params }) => endRollCall(context, params.id),
  }),
  defineRoute({
    operationId: 'exportRollCall',
    summary: 'Download the report as .xlsx',
    method: 'get',
    path: '/roll-calls/{id}/export',
    access: STAFF_ROLES,
    params: idParamsSchema,
    query: z.object({ language: languageSchema }),
    response: fileDownloadSchema,
    handler: (context, { params, query }) => exportRollCall(context, params.id, query.language),
  }),
];
