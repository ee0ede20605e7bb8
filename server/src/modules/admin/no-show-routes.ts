import { z } from '@hono/zod-openapi';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getNoShowSummary, listCountedNoShows, waiveNoShow } from '../bookings/no-shows.ts';
import { noShowSchema, noShowSummarySchema } from '../bookings/schemas.ts';
import { getUserRow } from './user-changes.ts';

export const adminNoShowRoutes = [
  defineRoute({
    operationId: 'getNoShowsOfUser',
    summary: "List the no-shows that count towards a user's piano booking block",
    method: 'get',
    path: '/admin/users/{id}/no-shows',
    access: ['admin'],
    params: idParamsSchema,
    response: z.object({ summary: noShowSummarySchema, items: z.array(noShowSchema) }),
    handler: async (context, { params }) => {
      const user = await getUserRow(context, params.id);
      return {
        summary: await getNoShowSummary(context, user.id),
        items: await listCountedNoShows(context, user.id),
      };
    },
  }),
  defineRoute({
    operationId: 'waiveNoShow',
    summary: "Stop counting a booking's no-show",
    method: 'post',
    path: '/admin/bookings/{id}/waive-no-show',
    access: ['admin'],
    params: idParamsSchema,
    handler: (context, { params }) => waiveNoShow(context, params.id),
  }),
];
