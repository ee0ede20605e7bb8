import { fileDownloadSchema } from '../../http/file-download.ts';
import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { getClassHealth, getHealthOverview, remindPendingStudents } from './dashboard.ts';
import { exportHealth } from './export.ts';
import { getHealthToday, listOwnCheckIns } from './queries.ts';
import {
  checkInSchema,
  classHealthSchema,
  dateQuerySchema,
  exportQuerySchema,
  healthOverviewSchema,
  healthTodaySchema,
  reminderResultSchema,
  submitCheckInSchema,
} from './schemas.ts';
import { submitCheckIn } from './submit-check-in.ts';

const DASHBOARD_ROLES = ['teacher', 'admin'] as const;

export const healthRoutes = [
  defineRoute({
    operationId: 'submitHealthCheckIn',
    summary: "Create or edit the caller's check-in for today",
    method: 'post',
    path: '/health',
    access: ALL_ROLES,
    body: submitCheckInSchema,
    response: checkInSchema,
    handler: (context, { body }) => submitCheckIn(context, body),
  }),
  defineRoute({
    operationId: 'listHealthCheckIns',
    summary: "List the caller's check-ins, newest first",
    method: 'get',
    path: '/health',
    access: ALL_ROLES,
    query: pageQuerySchema,
    response: definePageSchema(checkInSchema),
    handler: (context, { query }) => listOwnCheckIns(context, query),
  }),
  defineRoute({
    operationId: 'getHealthToday',
    summary: "Get the caller's check-in for today and the rules of the form",
    method: 'get',
    path: '/health/today',
    access: ALL_ROLES,
    response: healthTodaySchema,
    handler: getHealthToday,
  }),
  defineRoute({
    operationId: 'getHealthOverview',
    summary: "Count the check-ins of each of the caller's classes on a date",
    method: 'get',
    path: '/health/classes',
    access: DASHBOARD_ROLES,
    query: dateQuerySchema,
    response: healthOverviewSchema,
    handler: (context, { query }) => getHealthOverview(context, query.date),
  }),
  defineRoute({
    operationId: 'getClassHealth',
    summary: "List a class's students with their check-ins on a date",
    method: 'get',
    path: '/health/classes/{id}',
    access: DASHBOARD_ROLES,
    params: idParamsSchema,
    query: dateQuerySchema,
    response: classHealthSchema,
    handler: (context, { params, query }) => getClassHealth(context, params.id, query.date),
  }),
  defineRoute({
    operationId: 'remindClassHealth',
    summary: 'Remind the students of a class who have not checked in and are not on leave',
    method: 'post',
    path: '/health/classes/{id}/remind',
    access: DASHBOARD_ROLES,
    params: idParamsSchema,
    response: reminderResultSchema,
    handler: (context, { params }) => remindPendingStudents(context, params.id),
  }),
  defineRoute({
    operationId: 'exportHealth',
    summary: 'Export the check-ins of a date as a spreadsheet',
    method: 'get',
    path: '/health/export',
    access: DASHBOARD_ROLES,
    query: exportQuerySchema,
    response: fileDownloadSchema,
    handler: (context, { query }) => exportHealth(context, query),
  }),
];
