import { definePageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { getAccount } from './account.ts';
import { listUsers } from './list-users.ts';
import { accountSchema, userListQuerySchema, userSummarySchema } from './schemas.ts';
import { ALL_ROLES } from './tables.ts';

export const userRoutes = [
  defineRoute({
    operationId: 'getAccount',
    summary: "Get the caller's profile and school",
    method: 'get',
    path: '/me',
    access: ALL_ROLES,
    response: accountSchema,
    handler: context => getAccount(context, context.actor.id),
  }),
  defineRoute({
    operationId: 'listUsers',
    summary: 'List active users by name: all for an administrator, their own students for a teacher',
    method: 'get',
    path: '/users',
    access: ['teacher', 'admin'],
    query: userListQuerySchema,
    response: definePageSchema(userSummarySchema),
    handler: (context, { query }) => listUsers(context, query),
  }),
];
