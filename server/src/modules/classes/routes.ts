import { z } from '@hono/zod-openapi';
import { defineRoute } from '../../http/route.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { listClasses } from './list-classes.ts';
import { classSummarySchema } from './schemas.ts';

export const classRoutes = [
  defineRoute({
    operationId: 'listClasses',
    summary: "List the caller's classes, or every class for an administrator",
    method: 'get',
    path: '/classes',
    access: ALL_ROLES,
    response: z.object({ items: z.array(classSummarySchema) }),
    handler: async context => ({ items: await listClasses(context) }),
  }),
];
