import { definePageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { STAFF_ROLES } from '../users/tables.ts';
import { acknowledgeAlert, resolveAlert } from './respond.ts';
import { alertListQuerySchema, alertSchema, alertSummarySchema, resolveAlertSchema } from './schemas.ts';
import { getAlert, getAlertSummary, listAlerts } from './view.ts';

export const alertRoutes = [
  defineRoute({
    operationId: 'listAlerts',
    summary: "List the caller's safety alerts of one status",
    method: 'get',
    path: '/alerts',
    access: STAFF_ROLES,
    query: alertListQuerySchema,
    response: definePageSchema(alertSchema),
    handler: (context, { query }) => listAlerts(context, query),
  }),
  defineRoute({
    operationId: 'getAlertSummary',
    summary: "Count the caller's unresolved alerts",
    method: 'get',
    path: '/alerts/summary',
    access: STAFF_ROLES,
    response: alertSummarySchema,
    handler: context => getAlertSummary(context),
  }),
  defineRoute({
    operationId: 'getAlert',
    summary: 'Get a safety alert',
    method: 'get',
    path: '/alerts/{id}',
    access: STAFF_ROLES,
    params: idParamsSchema,
    response: alertSchema,
    handler: (context, { params }) => getAlert(context, params.id),
  }),
  defineRoute({
    operationId: 'acknowledgeAlert',
    summary: 'Acknowledge an alert',
    method: 'post',
    path: '/alerts/{id}/acknowledge',
    access: STAFF_ROLES,
    params: idParamsSchema,
    response: alertSchema,
    handler: (context, { params }) => acknowledgeAlert(context, params.id),
  }),
  defineRoute({
    operationId: 'resolveAlert',
    summary: 'Resolve an alert with a note',
    method: 'post',
    path: '/alerts/{id}/resolve',
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: resolveAlertSchema,
    response: alertSchema,
    handler: (context, { params, body }) => resolveAlert(context, params.id, body.note),
  }),
];
