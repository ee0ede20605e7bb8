import { z } from '@hono/zod-openapi';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { zoneInputSchema, zoneSchema } from './schemas.ts';
import { createZone, deleteZone, listZones, updateZone } from './zones.ts';

export const zoneRoutes = [
  defineRoute({
    operationId: 'listZones',
    summary: 'List all zones by name',
    method: 'get',
    path: '/zones',
    access: ['admin'],
    response: z.object({ items: z.array(zoneSchema) }),
    handler: async context => ({ items: await listZones(context) }),
  }),
  defineRoute({
    operationId: 'createZone',
    summary: 'Add a zone',
    method: 'post',
    path: '/zones',
    access: ['admin'],
    body: zoneInputSchema,
    response: zoneSchema,
    status: 201,
    handler: (context, { body }) => createZone(context, body),
  }),
  defineRoute({
    operationId: 'updateZone',
    summary: "Change a zone's name, building or restriction",
    method: 'put',
    path: '/zones/{id}',
    access: ['admin'],
    params: idParamsSchema,
    body: zoneInputSchema,
    response: zoneSchema,
    handler: (context, { params, body }) => updateZone(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteZone',
    summary: 'Delete a zone that nothing references',
    method: 'delete',
    path: '/zones/{id}',
    access: ['admin'],
    params: idParamsSchema,
    handler: (context, { params }) => deleteZone(context, params.id),
  }),
];
