import { z } from '@hono/zod-openapi';
import { definePageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { listAuditEntries } from '../audit/queries.ts';
import { auditEntrySchema, auditQuerySchema } from '../audit/schemas.ts';
import { listBookingsOnDates } from '../bookings/bulk-cancel.ts';
import { affectedBookingsSchema } from '../bookings/schemas.ts';
import { assertValidClosureRange, listUpcomingClosures } from '../schools/closures.ts';
import {
  closureRequestSchema,
  closureSchema,
  dateRangeSchema,
  schoolSchema,
  schoolUpdateSchema,
} from '../schools/schemas.ts';
import { updateSchool } from '../schools/service.ts';
import { createClosure, deleteClosure } from './closures.ts';

export const adminSchoolRoutes = [
  defineRoute({
    operationId: 'updateSchool',
    summary: "Change the school's name and emergency phone number",
    method: 'put',
    path: '/admin/school',
    access: ['admin'],
    body: schoolUpdateSchema,
    response: schoolSchema,
    handler: (context, { body }) => updateSchool(context, body),
  }),
  defineRoute({
    operationId: 'listClosures',
    summary: 'List the closures that have not ended',
    method: 'get',
    path: '/admin/closures',
    access: ['admin'],
    response: z.object({ items: z.array(closureSchema) }),
    handler: async context => ({ items: await listUpcomingClosures(context) }),
  }),
  defineRoute({
    operationId: 'previewClosure',
    summary: 'List the bookings that closing a date range would cancel',
    method: 'get',
    path: '/admin/closures/affected-bookings',
    access: ['admin'],
    query: dateRangeSchema,
    response: affectedBookingsSchema,
    handler: (context, { query }) => {
      assertValidClosureRange(context, query);
      return listBookingsOnDates(context, query);
    },
  }),
  defineRoute({
    operationId: 'createClosure',
    summary: 'Close a date range, cancel its bookings and notify their holders',
    method: 'post',
    path: '/admin/closures',
    access: ['admin'],
    body: closureRequestSchema,
    response: closureSchema,
    status: 201,
    handler: (context, { body }) => createClosure(context, body),
  }),
  defineRoute({
    operationId: 'deleteClosure',
    summary: "Reopen a closure's dates from today on",
    method: 'delete',
    path: '/admin/closures/{id}',
    access: ['admin'],
    params: idParamsSchema,
    handler: (context, { params }) => deleteClosure(context, params.id),
  }),
  defineRoute({
    operationId: 'listAuditEntries',
    summary: 'List administrative changes and location lookups, newest first',
    method: 'get',
    path: '/admin/audit-entries',
    access: ['admin'],
    query: auditQuerySchema,
    response: definePageSchema(auditEntrySchema),
    handler: (context, { query }) => listAuditEntries(context, query),
  }),
];
