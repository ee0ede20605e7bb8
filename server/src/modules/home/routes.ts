import { defineRoute } from '../../http/route.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { homeSchema } from './schemas.ts';
import { getHome } from './service.ts';

export const homeRoutes = [
  defineRoute({
    operationId: 'getHome',
    summary: "Get everything that the caller's Home screen and tab badges show",
    method: 'get',
    path: '/home',
    access: ALL_ROLES,
    response: homeSchema,
    handler: getHome,
  }),
];
