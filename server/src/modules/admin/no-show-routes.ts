import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getNoShowSummary, waiveNoShow } from '../bookings/no-shows.ts';
import { noShowSummarySchema } from '../bookings/schemas.ts';
import { getUserRow } from './user-changes.ts';

export const adminNoShowRoutes = [
  defineRoute({
    operationId: 'getNoShowsOfUser',
    summary: "List the no-shows that count towards a user's piano booking block",
    method: 'get',
    path: '/admin/users/{id}/no-shows',
    access: ['admin'],
    params: idParamsSchema,
    response: noShowSummarySchema,
    handler: async (context, { params }) => {
      const user = await getUserRow(context, params.id);
      return getNoShowSummary(context, user.id);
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
