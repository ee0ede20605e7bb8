import { defineRoute } from '../../http/route.ts';
import { getAccount } from './account.ts';
import { accountSchema } from './schemas.ts';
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
];
